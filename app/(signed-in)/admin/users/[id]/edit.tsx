export { UserFormScreen as default } from '@/features/admin/users/UserFormScreen';
