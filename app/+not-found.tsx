export { NotFoundScreen as default } from '@/bootstrap/navigation/NotFoundScreen';
