export { BuildingDetailScreen as default } from '@/features/buildings/BuildingDetailScreen';
