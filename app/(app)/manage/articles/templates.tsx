export { ArticleTemplatesScreen as default } from '@/features/articles/ArticleTemplatesScreen';
