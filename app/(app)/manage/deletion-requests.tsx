export { DeletionRequestListScreen as default } from '@/features/privacy/DeletionRequestListScreen';
