export { EditListingScreen as default } from '@/features/listings/EditListingScreen';
