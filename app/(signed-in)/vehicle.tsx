export { MyVehicleScreen as default } from '@/features/fleet/screens/MyVehicleScreen';
