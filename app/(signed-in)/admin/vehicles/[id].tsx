export { VehicleFormScreen as default } from '@/features/admin/records/VehicleScreens';
