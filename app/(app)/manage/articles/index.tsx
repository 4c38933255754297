export { ManagedArticleListScreen as default } from '@/features/articles/ManagedArticleListScreen';
