export { BuildingPickerScreen as default } from '@/features/buildings/BuildingPickerScreen';
