import { AccountApi, type AuthUser, type FirebaseClient, type MediaStoreFactory } from '@/api';
import type { AccountContext } from '@/crud/account-context';
import { getPlanWorkout } from '@/crud/plan';
import { createDefaultSettings, getSettings } from '@/crud/settings';
import { createWatchStore } from '@/crud/watch';
import { hasSavedWorkout, saveWorkout } from '@/crud/workout';
import { type HeartRateMonitor, Recorder } from '@/recording';
import type { Services } from '@/services';
import { TaskRunner } from '@/services/task-runner';
import { readDevicePreferences } from '@/storage/device-preferences';
import { openAccountStorage, type TypedStorage } from '@/storage/typed-storage';
import { startAccountSync } from '@/sync';

import { startHealthSync } from './health-sync';
import { startWatchImport } from './watch-import';

/** Everything that exists only while one account is signed in. */
export interface AccountSession extends AccountContext {
    recorder: Recorder;
    restartListeners(): void;
    /** Called by the runtime. It removes no stored value. */
    dispose(): void;
}

interface SessionDependencies {
    services: Services;
    client: FirebaseClient;
    deviceStorage: TypedStorage;
    heartRateMonitor: HeartRateMonitor;
    createMediaStore: MediaStoreFactory;
}

export function openAccountSession(
    user: AuthUser,
    { services, client, deviceStorage, heartRateMonitor, createMediaStore }: SessionDependencies,
): AccountSession {
    const storage = openAccountStorage(services.keyValue, user.userId);
    const api = new AccountApi(client, user.userId);
    const sync = startAccountSync({ api, storage }, services, createMediaStore);
    const account: AccountContext = {
        ...user,
        ...sync.context,
        services,
        deviceStorage,
        healthRunner: new TaskRunner('writeHealthBacklog'),
        watchStore: createWatchStore(),
    };
    const recorder = new Recorder({
        services,
        storage,
        heartRateMonitor,
        getPlanSegments: (planWorkoutId) =>
            getPlanWorkout(account, planWorkoutId)?.planWorkout.segments ?? null,
        getCuePreferences: () => ({
            ...readDevicePreferences(deviceStorage),
            units: (getSettings(account) ?? createDefaultSettings()).units,
        }),
        hasSavedWorkout: (workoutId) => hasSavedWorkout(account, workoutId),
        saveWorkout: (recording) => saveWorkout(account, recording),
    });
    const stopHealthSync = startHealthSync(account);
    const stopWatchImport = services.watch && startWatchImport(account, services.watch);

    return {
        ...account,
        recorder,
        restartListeners: sync.restartListeners,
        dispose() {
            stopWatchImport?.();
            stopHealthSync();
            recorder.dispose();
            sync.dispose();
        },
    };
}
