import { inMemoryPersistence } from 'firebase/auth';

import { ApiError } from '@/api';
import { createProfile } from '@/crud/profile';
import { listLatestWorkouts, saveWorkout, updateWorkout } from '@/crud/workout';
import { type AccountSession, type AppRuntime, createAppRuntime } from '@/session';

import { disposeRuntime } from '../dispose-runtime';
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
import { listCommunityDocuments, type SeededAccount, type SeededAccounts } from './community';
import { listHistoryDocuments, type SeedDocument, uploadDocuments } from './documents';
import { createHistory } from './history';
import { createPlanHistory } from './plan-history';

interface NewAccount extends SeededAccount {
    loginKey: TestLoginKey;
    documents: SeedDocument[];
}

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

/** Resolves to `null` if the account exists. */
async function createAccount(
    loginKey: TestLoginKey,
    settings: EmulatorSettings,
): Promise<NewAccount | null> {
    const services = createFakeServices();
    services.health.writePermission = 'unavailable';
    services.clock.setWallTime(Date.now());
    services.clock.setUtcOffset(0 - new Date().getTimezoneOffset());
    const firebase = { ...settings, authPersistence: inMemoryPersistence };
    const runtime = createAppRuntime({ services, firebase });

    try {
        const session = await signUpAccount(runtime, loginKey);
        if (!session) return null;

        // Offline, so that the workouts stay in the outbox for listHistoryDocuments.
        services.network.setOnline(false);
        const planHistory = createPlanHistory(loginKey, session.userId, services.clock);
        const workouts = planHistory?.workouts ?? createHistory(loginKey, services.clock);
        for (const { recording, patch } of workouts) {
            saveWorkout(session, recording);
            updateWorkout(session, recording.id, patch);
        }
        return {
            loginKey,
            userId: session.userId,
            sharedWorkouts: listLatestWorkouts(session, workouts.length).filter(
                ({ visibility }) => visibility === 'followers',
            ),
            documents: listHistoryDocuments(session, planHistory),
        };
    } finally {
        await disposeRuntime(runtime);
    }
}

/** Creates the test logins, with workouts that the app's own code builds. Existing ones are kept. */
export async function seedEmulators(ports: EmulatorPorts): Promise<void> {
    console.log('Seeding the test logins...');
    const settings = createEmulatorSettings({ host: LOOPBACK_HOST, ...ports });
    const results = await Promise.all(
        TEST_LOGIN_KEYS.map((loginKey) => createAccount(loginKey, settings)),
    );
    const newAccounts = results.filter((account) => account !== null);
    const documents = newAccounts.flatMap((account) => account.documents);

    // The community would change accounts that already exist.
    if (newAccounts.length === TEST_LOGIN_KEYS.length) {
        const entries = newAccounts.map((account): [TestLoginKey, SeededAccount] => [
            account.loginKey,
            account,
        ]);
        documents.push(
            ...listCommunityDocuments(Object.fromEntries(entries) as SeededAccounts, Date.now()),
        );
    }
    await uploadDocuments(documents, settings);
}
