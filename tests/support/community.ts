import { randomUUID } from 'node:crypto';

import { acceptFollowRequest, requestFollow } from '@/crud/community';
import { createProfile } from '@/crud/profile';
import { saveWorkout, updateWorkout } from '@/crud/workout';
import type { WorkoutPatch } from '@/domain/schema';
import { type AccountSession, type AppRuntime, createAppRuntime } from '@/session';

import { disposeRuntime } from '../../dev/dispose-runtime';
import { createFakeServices, type FakeServices } from '../../dev/fake-services';
import { TEST_PASSWORD } from '../../dev/test-logins';
import { waitForState } from '../../dev/wait-for-state';
import { getEmulatorSettings } from './emulators';
import { createRecording } from './workouts';

export interface Friend {
    session: AccountSession;
    runtime: AppRuntime;
    services: FakeServices;
}

const runtimes: AppRuntime[] = [];

afterEach(() => Promise.all(runtimes.splice(0).map(disposeRuntime)));

/** Resolves when the server has acknowledged every write of `session`. Rejects after a refusal. */
export async function waitForUpload({ syncStore, userId }: AccountSession) {
    await waitForState(syncStore, ({ pendingCount }) => pendingCount === 0);
    if (syncStore.getState().refusedEntries.length > 0) {
        throw new Error(`The server refused a write of userId ${userId}`);
    }
}

/** An onboarded account on its own device, without UI. It is disposed after the test. */
export async function createFriend(displayName: string): Promise<Friend> {
    const services = createFakeServices();
    const runtime = createAppRuntime({ services, firebase: getEmulatorSettings() });
    runtimes.push(runtime);
    await runtime.auth.signUpWithEmail(`${randomUUID()}@example.com`, TEST_PASSWORD);
    const session = await waitForState(runtime.store, (state) => state.session);

    createProfile(session, { displayName, units: 'mi' });
    await waitForUpload(session);
    return { session, runtime, services };
}

/** Saves a run of 1,800 m in 600 s, and resolves to its id when it is uploaded. */
export async function shareWorkout({ session }: Pick<Friend, 'session'>, patch: WorkoutPatch = {}) {
    const recording = createRecording();
    saveWorkout(session, recording);
    updateWorkout(session, recording.id, { visibility: 'followers', ...patch });
    await waitForUpload(session);
    return recording.id;
}

/** Resolves when the follow is accepted. A trigger fills the follower's feed afterwards. */
export async function establishFollow(
    followerSession: AccountSession,
    followeeSession: AccountSession,
) {
    requestFollow(followerSession, followeeSession.userId);
    await waitForUpload(followerSession);
    acceptFollowRequest(followeeSession, followerSession.userId);
    await waitForUpload(followeeSession);
}
