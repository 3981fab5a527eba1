export { ApprovalsScreen as default } from '@/features/leave/screens/ApprovalsScreen';
