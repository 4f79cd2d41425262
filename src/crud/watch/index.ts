export { createWatchAccount } from './create-watch-account';
export { claimWatchWorkout, discardWatchWorkout, importWatchWorkouts } from './import-workouts';
export { consumePendingVerse } from './pending-verse';
export { removeAccountWatchFiles } from './received-files';
export { createWatchStore } from './watch-store';
