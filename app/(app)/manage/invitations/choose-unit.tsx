export { UnitPickerScreen as default } from '@/features/buildings/invitations/UnitPickerScreen';
