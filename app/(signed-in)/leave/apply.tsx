export { ApplyLeaveScreen as default } from '@/features/leave/screens/ApplyLeaveScreen';
