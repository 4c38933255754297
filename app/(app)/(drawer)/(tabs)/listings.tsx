export { ListingListScreen as default } from '@/features/listings/ListingListScreen';
