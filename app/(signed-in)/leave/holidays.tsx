export { HolidaysScreen as default } from '@/features/leave/screens/HolidaysScreen';
