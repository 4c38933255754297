export { MemberDetailScreen as default } from '@/features/buildings/members/MemberDetailScreen';
