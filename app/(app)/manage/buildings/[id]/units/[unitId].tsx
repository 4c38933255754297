export { UnitDetailScreen as default } from '@/features/buildings/units/UnitDetailScreen';
