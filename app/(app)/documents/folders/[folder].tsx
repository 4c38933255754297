export { FolderScreen as default } from '@/features/documents/FolderScreen';
