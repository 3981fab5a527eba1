export { ChecklistFormScreen as default } from '@/features/admin/records/ChecklistScreens';
