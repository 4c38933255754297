export { BlockedMembersScreen as default } from '@/features/chat/BlockedMembersScreen';
