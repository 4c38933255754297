export { AdviceScreen as default } from '@/features/articles/AdviceScreen';
