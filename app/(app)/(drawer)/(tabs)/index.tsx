export { HomeScreen as default } from '@/features/notices/HomeScreen';
