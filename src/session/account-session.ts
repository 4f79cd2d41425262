import { AccountApi, type AuthUser, type FirebaseClient } from '@/api';
import type { AccountContext } from '@/crud/account-context';
import { getPlanWorkout } from '@/crud/plan';
import { createDefaultSettings, getSettings } from '@/crud/settings';
import { hasSavedWorkout, saveWorkout } from '@/crud/workout';
import { type HeartRateMonitor, Recorder } from '@/recording';
import type { Services } from '@/services';
import { readDevicePreferences } from '@/storage/device-preferences';
import { openAccountStorage, type TypedStorage } from '@/storage/typed-storage';
import { startAccountSync } from '@/sync';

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
}

export function openAccountSession(
    user: AuthUser,
    { services, client, deviceStorage, heartRateMonitor }: SessionDependencies,
): AccountSession {
    const storage = openAccountStorage(services.keyValue, user.userId);
    const sync = startAccountSync({ api: new AccountApi(client, user.userId), storage }, services);
    const account: AccountContext = { ...user, ...sync.context, services };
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

    return {
        ...account,
        recorder,
        restartListeners: sync.restartListeners,
        dispose() {
            recorder.dispose();
            sync.dispose();
        },
    };
}
