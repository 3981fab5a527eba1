export { ReviewScreen as default } from '@/features/etp/screens/ReviewScreen';
