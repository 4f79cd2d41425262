export { PlanSetupScreen as default } from '@/screens/plan/setup';
