export { OfficeComparisonScreen as default } from '@/features/dashboard/screens/OfficeComparisonScreen';
