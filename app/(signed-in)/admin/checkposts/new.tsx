export { CheckpostFormScreen as default } from '@/features/admin/records/CheckpostScreens';
