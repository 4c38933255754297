export { UploadDocumentsScreen as default } from '@/features/documents/UploadDocumentsScreen';
