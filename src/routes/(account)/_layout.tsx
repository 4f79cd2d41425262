export { AccountNavigator as default } from '@/screens/navigation/account-navigator';

/** A deep link opens above the tabs, so Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };
