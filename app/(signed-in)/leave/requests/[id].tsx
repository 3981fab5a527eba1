export { LeaveDetailScreen as default } from '@/features/leave/screens/LeaveDetailScreen';
