export { LeaveBalancesScreen as default } from '@/features/admin/users/LeaveBalancesScreen';
