export { WorkoutSummaryScreen as default } from '@/screens/workout-summary';
