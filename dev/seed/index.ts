import { inMemoryPersistence } from 'firebase/auth';

import { ApiError } from '@/api';
import { createProfile } from '@/crud/profile';
import { saveWorkout, updateWorkout } from '@/crud/workout';
import { type AccountSession, type AppRuntime, createAppRuntime } from '@/session';

import {
    createEmulatorSettings,
    type EmulatorPorts,
    type EmulatorSettings,
    LOOPBACK_HOST,
} from '../emulator-settings';
import { createFakeServices } from '../fake-services';
import { TEST_LOGIN_KEYS, TEST_LOGINS, TEST_PASSWORD, type TestLoginKey } from '../test-logins';
import { waitForState } from '../wait-for-state';
import { SEED_ACCOUNTS } from './accounts';
import { createHistory } from './history';
import { createPlanHistory } from './plan-history';
import { uploadHistory } from './upload-history';

/** Resolves when the profile is uploaded, or to `null` if the account exists. */
async function signUpAccount(
    runtime: AppRuntime,
    loginKey: TestLoginKey,
): Promise<AccountSession | null> {
    const { email, displayName } = TEST_LOGINS[loginKey];
    try {
        await runtime.auth.signUpWithEmail(email, TEST_PASSWORD);
    } catch (error) {
        if (error instanceof ApiError && error.code === 'emailInUse') return null;
        throw error;
    }

    const session = await waitForState(runtime.store, (state) => state.session);
    createProfile(session, { displayName, units: SEED_ACCOUNTS[loginKey].units });
    await waitForState(session.syncStore, ({ pendingCount }) => pendingCount === 0);
    if (session.syncStore.getState().refusedEntries.length > 0) {
        throw new Error(`The rules refused the profile of ${email}`);
    }
    return session;
}

async function seedAccount(loginKey: TestLoginKey, settings: EmulatorSettings): Promise<void> {
    const services = createFakeServices();
    services.clock.setWallTime(Date.now());
    services.clock.setUtcOffset(0 - new Date().getTimezoneOffset());
    const firebase = { ...settings, authPersistence: inMemoryPersistence };
    const runtime = createAppRuntime({ services, firebase });

    try {
        const session = await signUpAccount(runtime, loginKey);
        if (!session) return;

        // Offline, so that the workouts stay in the outbox for uploadHistory.
        services.network.setOnline(false);
        const planHistory = createPlanHistory(loginKey, session.userId, services.clock);
        const workouts = planHistory?.workouts ?? createHistory(loginKey, services.clock);
        for (const { recording, patch } of workouts) {
            saveWorkout(session, recording);
            updateWorkout(session, recording.id, patch);
        }
        await uploadHistory(session, planHistory, settings);
    } finally {
        await runtime.dispose();
    }
}

/** Creates the test logins, with workouts that the app's own code builds. Existing ones are kept. */
export async function seedEmulators(ports: EmulatorPorts): Promise<void> {
    console.log('Seeding the test logins...');
    const settings = createEmulatorSettings({ host: LOOPBACK_HOST, ...ports });
    await Promise.all(TEST_LOGIN_KEYS.map((loginKey) => seedAccount(loginKey, settings)));
}
