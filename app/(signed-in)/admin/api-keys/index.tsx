export { ApiKeyListScreen as default } from '@/features/admin/records/ApiKeyScreens';
