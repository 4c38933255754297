export { NewInvitationScreen as default } from '@/features/buildings/invitations/NewInvitationScreen';
