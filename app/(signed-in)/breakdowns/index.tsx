export { BreakdownListScreen as default } from '@/features/fleet/screens/BreakdownListScreen';
