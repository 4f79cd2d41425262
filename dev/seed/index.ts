import { inMemoryPersistence } from 'firebase/auth';

import { ApiError } from '@/api';
import { createProfile } from '@/crud/profile';
import { saveWorkout, updateWorkout } from '@/crud/workout';
import { type AccountSession, type AppRuntime, createAppRuntime } from '@/session';

import { createEmulatorSettings, type EmulatorPorts, LOOPBACK_HOST } from '../emulator-settings';
import { createFakeServices } from '../fake-services';
import { TEST_LOGIN_KEYS, TEST_LOGINS, TEST_PASSWORD, type TestLoginKey } from '../test-logins';
import { waitForState } from '../wait-for-state';
import { SEED_ACCOUNTS } from './accounts';
import { createHistory } from './history';

function createSeedRuntime(ports: EmulatorPorts): AppRuntime {
    const services = createFakeServices();
    services.clock.setWallTime(Date.now());
    services.clock.setUtcOffset(0 - new Date().getTimezoneOffset());

    const firebase = createEmulatorSettings({ host: LOOPBACK_HOST, ...ports });
    return createAppRuntime({
        services,
        firebase: { ...firebase, authPersistence: inMemoryPersistence },
    });
}

async function openSession({ auth, store }: AppRuntime, email: string): Promise<AccountSession> {
    try {
        await auth.signUpWithEmail(email, TEST_PASSWORD);
    } catch (error) {
        if (!(error instanceof ApiError && error.code === 'emailInUse')) throw error;
        await auth.signInWithEmail(email, TEST_PASSWORD);
    }
    return waitForState(store, ({ session }) => session);
}

async function waitUntilUploaded({ email, syncStore }: AccountSession): Promise<void> {
    await waitForState(
        syncStore,
        ({ pendingCount, refusedEntries }) => pendingCount === 0 || refusedEntries.length > 0,
    );

    const { refusedEntries } = syncStore.getState();
    if (refusedEntries.length > 0) {
        throw new Error(
            `The rules refused seed data of ${email}: ${JSON.stringify(refusedEntries)}`,
        );
    }
}

async function seedAccount(loginKey: TestLoginKey, ports: EmulatorPorts): Promise<number> {
    const { email, displayName } = TEST_LOGINS[loginKey];
    const runtime = createSeedRuntime(ports);
    try {
        const session = await openSession(runtime, email);
        const history = createHistory(loginKey, runtime.services.clock);

        createProfile(session, { displayName, units: SEED_ACCOUNTS[loginKey].units });
        for (const { recording, patch } of history) {
            saveWorkout(session, recording);
            updateWorkout(session, recording.id, patch);
        }
        await waitUntilUploaded(session);
        return history.length;
    } finally {
        await runtime.dispose();
    }
}

/**
 * Creates the test logins and their workouts as the app does, through its outbox and under the
 * rules. A repeated call adds only the workouts that are missing.
 */
export async function seedEmulators(ports: EmulatorPorts): Promise<void> {
    const workoutCounts = await Promise.all(TEST_LOGIN_KEYS.map((key) => seedAccount(key, ports)));
    const workoutCount = workoutCounts.reduce((sum, count) => sum + count);
    console.log(`Seeded ${TEST_LOGIN_KEYS.length} accounts with ${workoutCount} workouts.`);
}
