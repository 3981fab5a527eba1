export { RootNavigator as default } from '@/bootstrap/navigation/RootNavigator';
export { RenderErrorScreen as ErrorBoundary } from '@/bootstrap/RecoveryScreen';
