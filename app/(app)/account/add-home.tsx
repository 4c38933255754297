export { AddHomeScreen as default } from '@/features/account/AddHomeScreen';
