export { deleteWorkout } from './delete-workout';
export { getReadableWorkout, getWorkout } from './get-workout';
export { listLatestWorkouts } from './list-latest-workouts';
export { type DateRange, listWorkoutSummaries } from './list-workout-summaries';
export { loadTrack } from './load-track';
export { type FinishedRecording, hasSavedWorkout, saveWorkout } from './save-workout';
export { updateWorkout } from './update-workout';
export { exportAllWorkouts, type ExportProgress, exportWorkout } from './export-workouts';
