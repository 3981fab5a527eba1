export { HolidayFormScreen as default } from '@/features/admin/records/HolidayScreens';
