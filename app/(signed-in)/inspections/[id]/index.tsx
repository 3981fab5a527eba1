export { InspectionDetailScreen as default } from '@/features/inspections/screens/InspectionDetailScreen';
