export { VerificationScreen as default } from '@/features/etp/screens/VerificationScreen';
