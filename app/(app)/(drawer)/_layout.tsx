export { DrawerLayout as default } from '@/features/navigation/DrawerLayout';
