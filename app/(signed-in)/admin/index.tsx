export { AdminHubScreen as default } from '@/features/admin/hub/AdminHubScreen';
