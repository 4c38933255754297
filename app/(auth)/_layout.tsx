export { AuthLayout as default } from '@/features/navigation/AuthLayout';

export const unstable_settings = { anchor: 'welcome' };
