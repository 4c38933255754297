export { BuildingFormScreen as default } from '@/features/buildings/form/BuildingFormScreen';
