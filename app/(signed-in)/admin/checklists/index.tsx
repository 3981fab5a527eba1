export { ChecklistListScreen as default } from '@/features/admin/records/ChecklistScreens';
