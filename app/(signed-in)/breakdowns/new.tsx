export { ReportBreakdownScreen as default } from '@/features/fleet/screens/ReportBreakdownScreen';
