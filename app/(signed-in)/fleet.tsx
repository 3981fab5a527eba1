export { FleetBoardScreen as default } from '@/features/fleet/screens/FleetBoardScreen';
