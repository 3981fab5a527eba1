export { TabNavigator as default } from '@/bootstrap/navigation/TabNavigator';
