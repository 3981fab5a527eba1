export { NewInspectionScreen as default } from '@/features/inspections/screens/NewInspectionScreen';
