export { EditNoticeScreen as default } from '@/features/notices/EditNoticeScreen';
