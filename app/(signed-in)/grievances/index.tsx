export { GrievanceListScreen as default } from '@/features/grievances/screens/GrievanceListScreen';
