export { FindingsScreen as default } from '@/features/inspections/screens/FindingsScreen';
