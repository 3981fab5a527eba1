export { AccountNotSetUpScreen as default } from '@/features/auth/AccountNotSetUpScreen';
