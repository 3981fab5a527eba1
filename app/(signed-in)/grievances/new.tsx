export { NewGrievanceScreen as default } from '@/features/grievances/screens/NewGrievanceScreen';
