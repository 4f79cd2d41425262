export { TabNavigator as default } from '@/screens/navigation/tab-navigator';
