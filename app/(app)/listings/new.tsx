export { NewListingScreen as default } from '@/features/listings/NewListingScreen';
