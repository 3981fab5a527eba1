export { VerifyScreen as default } from '@/features/etp/screens/VerifyScreen';
