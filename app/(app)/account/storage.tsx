export { StorageScreen as default } from '@/features/documents/StorageScreen';
