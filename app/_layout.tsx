export { RootLayout as default } from '@/root/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
