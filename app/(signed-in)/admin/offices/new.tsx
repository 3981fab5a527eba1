export { OfficeFormScreen as default } from '@/features/admin/records/OfficeScreens';
