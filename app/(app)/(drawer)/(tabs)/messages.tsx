export { ConversationListScreen as default } from '@/features/chat/ConversationListScreen';
