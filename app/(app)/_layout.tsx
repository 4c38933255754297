export { AppLayout as default } from '@/features/navigation/AppLayout';

export const unstable_settings = { anchor: '(drawer)' };
