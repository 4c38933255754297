export { NewArticleScreen as default } from '@/features/articles/editor/NewArticleScreen';
