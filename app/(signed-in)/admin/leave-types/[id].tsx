export { LeaveTypeFormScreen as default } from '@/features/admin/records/LeaveTypeScreens';
