export { InvitationListScreen as default } from '@/features/buildings/invitations/InvitationListScreen';
