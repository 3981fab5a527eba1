export { GrievanceDetailScreen as default } from '@/features/grievances/screens/GrievanceDetailScreen';
