export { CheckpostListScreen as default } from '@/features/admin/records/CheckpostScreens';
