import { z } from 'zod';

import type { StoredFormat, TypedStorage } from './typed-storage';

const MAX_RESOLVED_ID_COUNT = 100;

/** The names of the audio files that the watch has been sent and still keeps. */
export const watchVerseAudioFormat: StoredFormat<string[]> = {
    name: 'watchVerseAudio',
    version: 1,
    schema: z.array(z.string()),
};

const resolvedWatchWorkoutsFormat: StoredFormat<string[]> = {
    name: 'resolvedWatchWorkouts',
    version: 1,
    schema: z.array(z.string()),
};

/** By workout id: the user id of a claim that has started and is not resolved yet. */
export const watchClaimFormat: StoredFormat<string> = {
    name: 'watchClaim',
    version: 1,
    schema: z.string(),
};

/** The workouts without a user id that any account has claimed or discarded, newest first. */
export function listResolvedWorkoutIds(deviceStorage: TypedStorage): string[] {
    return deviceStorage.tryReadValue(resolvedWatchWorkoutsFormat) ?? [];
}

export function addResolvedWorkoutId(deviceStorage: TypedStorage, workoutId: string): void {
    const ids = [workoutId, ...listResolvedWorkoutIds(deviceStorage)];
    deviceStorage.writeValue(resolvedWatchWorkoutsFormat, ids.slice(0, MAX_RESOLVED_ID_COUNT));
    deviceStorage.removeValue(watchClaimFormat, workoutId);
}
