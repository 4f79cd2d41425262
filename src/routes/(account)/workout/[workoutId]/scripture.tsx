export { WorkoutScriptureScreen as default } from '@/screens/workout-scripture';
