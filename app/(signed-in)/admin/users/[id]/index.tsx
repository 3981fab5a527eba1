export { UserDetailScreen as default } from '@/features/admin/users/UserDetailScreen';
