export { BuildingListScreen as default } from '@/features/buildings/BuildingListScreen';
