export { OfficeListScreen as default } from '@/features/admin/records/OfficeScreens';
