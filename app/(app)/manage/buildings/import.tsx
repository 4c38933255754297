export { ImportScreen as default } from '@/features/buildings/import/ImportScreen';
