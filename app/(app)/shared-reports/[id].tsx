export { SharedReportScreen as default } from '@/features/reports/SharedReportScreen';
