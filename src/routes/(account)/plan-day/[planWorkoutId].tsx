export { PlanDayScreen as default } from '@/screens/plan/day';
