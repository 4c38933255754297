export { EditArticleScreen as default } from '@/features/articles/editor/EditArticleScreen';
