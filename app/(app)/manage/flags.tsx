export { FlagQueueScreen as default } from '@/features/moderation/FlagQueueScreen';
