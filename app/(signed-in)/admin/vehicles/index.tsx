export { VehicleListScreen as default } from '@/features/admin/records/VehicleScreens';
