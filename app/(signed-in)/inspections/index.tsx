export { InspectionListScreen as default } from '@/features/inspections/screens/InspectionListScreen';
