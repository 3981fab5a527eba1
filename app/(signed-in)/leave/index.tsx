export { LeaveHomeScreen as default } from '@/features/leave/screens/LeaveHomeScreen';
