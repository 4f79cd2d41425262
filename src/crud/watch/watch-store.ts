import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Workout } from '@/domain/schema';

/** A workout that the watch recorded while it had no account. */
export interface UnclaimedWorkout extends Pick<
    Workout,
    'type' | 'startedAt' | 'utcOffsetMin' | 'durationSec' | 'distanceM'
> {
    workoutId: string;
}

export interface WatchState {
    /** Newest first. */
    unclaimedWorkouts: UnclaimedWorkout[];
}

export function createWatchStore(): StoreApi<WatchState> {
    return createStore<WatchState>(() => ({ unclaimedWorkouts: [] }));
}
