export { PlanTabScreen as default } from '@/screens/plan';
