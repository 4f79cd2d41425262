export { RemindersScreen as default } from '@/screens/settings/reminders';
