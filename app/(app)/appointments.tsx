export { AppointmentListScreen as default } from '@/features/notices/AppointmentListScreen';
