export { FollowUpScreen as default } from '@/features/reports/FollowUpScreen';
