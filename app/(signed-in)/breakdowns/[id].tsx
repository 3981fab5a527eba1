export { BreakdownDetailScreen as default } from '@/features/fleet/screens/BreakdownDetailScreen';
