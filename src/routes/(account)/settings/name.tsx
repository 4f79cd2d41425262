export { DisplayNameScreen as default } from '@/screens/settings/display-name';
