import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { FunctionDependencies } from '../dependencies';
import type { StravaTokens } from './api/oauth';
import { getTokensRef } from './connection';

/** Longer than the timeout of a request to Strava. */
const LEASE_DURATION_MS = 30_000;
const LEASE_POLL_INTERVAL_MS = 250;

/** Waits for an earlier lease to end. Resolves to `null` if the user has no tokens. */
async function acquireLease(
    { firestore, getNowMs }: FunctionDependencies,
    userId: string,
    leaseId: string,
): Promise<StravaTokens | null> {
    while (true) {
        const result = await firestore.runTransaction(async (transaction) => {
            const snapshot = await transaction.get(getTokensRef(firestore, userId));
            if (!snapshot.exists) return null;
            if (getNowMs() < (snapshot.get('lease.expiresAt') ?? 0)) return 'leased';

            const lease = { id: leaseId, expiresAt: getNowMs() + LEASE_DURATION_MS };
            transaction.update(snapshot.ref, { lease });
            const { accessToken, refreshToken, expiresAt } = snapshot.data() as StravaTokens;
            return { accessToken, refreshToken, expiresAt };
        });
        if (result !== 'leased') return result;
        await setTimeout(LEASE_POLL_INTERVAL_MS);
    }
}

/** Does nothing if the document was deleted, replaced or leased again. */
function releaseLease(
    { firestore }: FunctionDependencies,
    userId: string,
    leaseId: string,
    tokens: StravaTokens,
): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(getTokensRef(firestore, userId));
        if (snapshot.get('lease.id') !== leaseId) return;
        transaction.update(snapshot.ref, { ...tokens, lease: null });
    });
}

/**
 * Stores and resolves to the result of `updateTokens`, or `null` if the user has no tokens. Calls
 * for one `userId` are serialised across instances, because a refresh invalidates the previous
 * refresh token. A transaction alone would repeat the request to Strava when it is retried.
 */
export async function updateTokensExclusively(
    dependencies: FunctionDependencies,
    userId: string,
    updateTokens: (tokens: StravaTokens) => Promise<StravaTokens>,
): Promise<StravaTokens | null> {
    const leaseId = randomUUID();
    let tokens = await acquireLease(dependencies, userId, leaseId);
    if (!tokens) return null;

    try {
        tokens = await updateTokens(tokens);
        return tokens;
    } finally {
        await releaseLease(dependencies, userId, leaseId, tokens);
    }
}
