export { NoticeScreen as default } from '@/features/notices/NoticeScreen';
