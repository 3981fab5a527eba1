export { ApiKeyFormScreen as default } from '@/features/admin/records/ApiKeyScreens';
