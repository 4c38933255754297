export { StaffAssignmentScreen as default } from '@/features/buildings/members/StaffAssignmentScreen';
