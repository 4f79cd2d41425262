import { createStore, type StoreApi } from 'zustand/vanilla';

import {
    initialDownloadFormat,
    initialPlanDownloadFormat,
    profileFormat,
    settingsFormat,
} from '@/storage/formats';
import type { TypedStorage } from '@/storage/typed-storage';

/** `loaded`: profile and settings are both local. `missing`: the server confirmed one absent. */
export type ProfileStatus = 'loading' | 'missing' | 'loaded';

export interface RefusedEntry {
    id: string;
    workoutId: string | null;
    isDismissible: boolean;
}

export interface OutboxState {
    /** The workouts of the entries in `pendingCount`. */
    pendingWorkoutIds: string[];
    /** The number of outbox entries that are neither refused nor in an uncounted queue. */
    pendingCount: number;
    refusedEntries: RefusedEntry[];
}

export interface SyncState extends OutboxState {
    profileStatus: ProfileStatus;
    /** The server lacks a profile that this device has, as after the account's deletion. */
    isProfileRemoved: boolean;
    /** The first download of workouts on this device is complete. */
    hasLoadedWorkouts: boolean;
    /** The first download of the entitlement and the plans on this device is complete. */
    hasLoadedPlans: boolean;
}

export function hasLocalProfile(storage: TypedStorage): boolean {
    return (
        storage.tryReadValue(profileFormat) !== null &&
        storage.tryReadValue(settingsFormat) !== null
    );
}

export function createSyncStore(storage: TypedStorage): StoreApi<SyncState> {
    return createStore<SyncState>(() => ({
        profileStatus: hasLocalProfile(storage) ? 'loaded' : 'loading',
        isProfileRemoved: false,
        hasLoadedWorkouts: storage.hasValue(initialDownloadFormat),
        hasLoadedPlans: storage.hasValue(initialPlanDownloadFormat),
        pendingWorkoutIds: [],
        pendingCount: 0,
        refusedEntries: [],
    }));
}
