export { TodayScreen as default } from '@/screens/home';
