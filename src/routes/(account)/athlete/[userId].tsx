export { ProfileScreen as default } from '@/screens/people/profile';
