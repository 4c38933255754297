export { ContactsScreen as default } from '@/features/buildings/ContactsScreen';
