import type { FirebaseError } from 'firebase-admin/app';
import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import { disconnectStrava } from '../strava/authorization';
import { getTokensRef } from '../strava/connection';
import type { AccountDeletionTask } from '../tasks/task';
import { deleteUserData } from './delete-user-data';
import { getDeletionMarkerRef, isDeletedUser } from './marker';

const MAX_SIGN_IN_AGE_SEC = 5 * 60;
/** Covers ID tokens, task retries, and calls that name the user in other users' outboxes. */
const MARKER_LIFETIME_MS = 30 * 24 * 60 * 60_000;
/** Longer than the timeout of any function that started before the marker existed. */
const FINAL_PASS_DELAY_SEC = 10 * 60;
/** About 3 hours at the backoff of the task queue. */
const MAX_REVOCATION_RETRY_COUNT = 11;

/** Refuses the user's further writes, calls and sign-ins. */
async function closeAccount(
    { firestore, auth, getNowMs }: FunctionDependencies,
    userId: string,
): Promise<void> {
    const expiresAt = Timestamp.fromMillis(getNowMs() + MARKER_LIFETIME_MS);
    await getDeletionMarkerRef(firestore, userId).set(addDocumentMetadata({ expiresAt }));
    await auth.deleteUser(userId).catch((error: FirebaseError) => {
        if (error.code !== 'auth/user-not-found') throw error;
    });
}

/** Resolves when the account is closed; a task deletes its data. A repeated call succeeds. */
export async function deleteAccount(
    dependencies: FunctionDependencies,
    userId: string,
    authTimeSec: number,
): Promise<void> {
    const { firestore, getNowMs, enqueueTask } = dependencies;
    if (await isDeletedUser(firestore, userId)) return;

    const isRecentSignIn = getNowMs() / 1000 - authTimeSec <= MAX_SIGN_IN_AGE_SEC;
    if (!isRecentSignIn) {
        throw new HttpsError(
            'failed-precondition',
            `auth_time ${authTimeSec} must be within the last ${MAX_SIGN_IN_AGE_SEC} s`,
        );
    }

    // In this order, an interruption cannot leave a closed account without a task.
    await enqueueTask({ type: 'deleteAccount', userId, isFinalPass: false });
    await closeAccount(dependencies, userId);
}

/** Idempotent. The final pass deletes what functions that were already running wrote later. */
export async function runAccountDeletion(
    dependencies: FunctionDependencies,
    task: AccountDeletionTask,
    retryCount: number,
): Promise<void> {
    const { firestore, enqueueTask } = dependencies;
    await closeAccount(dependencies, task.userId);
    await deleteUserData(firestore, task.userId);

    try {
        await disconnectStrava(dependencies, task.userId);
    } catch (error) {
        if (retryCount < MAX_REVOCATION_RETRY_COUNT) throw error;
        logError(`Deleting unrevoked Strava tokens at retryCount ${retryCount}`, error);
        await getTokensRef(firestore, task.userId).delete();
    }

    if (task.isFinalPass) return;
    await enqueueTask({ ...task, isFinalPass: true }, { delaySec: FINAL_PASS_DELAY_SEC });
}
