export { LeaveTypeListScreen as default } from '@/features/admin/records/LeaveTypeScreens';
