export { JoinLinkScreen as default } from '@/features/auth/JoinLinkScreen';
