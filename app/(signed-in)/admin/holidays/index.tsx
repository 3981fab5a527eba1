export { HolidayListScreen as default } from '@/features/admin/records/HolidayScreens';
