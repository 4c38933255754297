export { MemberListScreen as default } from '@/features/buildings/members/MemberListScreen';
