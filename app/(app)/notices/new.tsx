export { NewNoticeScreen as default } from '@/features/notices/NewNoticeScreen';
