export { ImportsScreen as default } from '@/features/admin/imports/ImportsScreen';
