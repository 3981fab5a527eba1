export { SignedInNavigator as default } from '@/bootstrap/navigation/SignedInNavigator';

// A screen that a link opens has Home behind it.
export const unstable_settings = { anchor: '(tabs)' };
