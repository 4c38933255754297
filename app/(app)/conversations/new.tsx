export { NewMessageScreen as default } from '@/features/chat/NewMessageScreen';
