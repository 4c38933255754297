export { DocumentSearchScreen as default } from '@/features/documents/DocumentSearchScreen';
