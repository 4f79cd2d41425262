import { randomBytes } from 'node:crypto';

import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { CallableRequest, StravaAuthorizationOutcome } from '@/domain/schema';

import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import { createAuthorizationUrl, exchangeCode, revokeToken, UPLOAD_SCOPE } from './api/oauth';
import { StravaError } from './api/request';
import { linkAthlete, unlinkAthlete } from './connection';
import { updateTokensExclusively } from './token-lease';

const STATE_BYTE_COUNT = 32;
const STATE_LIFETIME_MS = 15 * 60_000;

export function getStateRef(firestore: Firestore, userId: string): DocumentReference {
    return firestore.doc(`stravaStates/${userId}`);
}

function rethrowAsUnavailable(error: unknown): never {
    throw error instanceof StravaError ? new HttpsError('unavailable', error.message) : error;
}

function consumeState(
    { firestore, getNowMs }: FunctionDependencies,
    userId: string,
    state: string | null,
): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(getStateRef(firestore, userId));
        if (snapshot.get('state') !== state || snapshot.get('expiresAt').toMillis() <= getNowMs()) {
            throw new HttpsError('permission-denied', 'state is unknown, used or expired');
        }
        transaction.delete(snapshot.ref);
    });
}

/** Invalidates the `state` of the user's previous authorization. */
export async function startStravaAuthorization(
    { firestore, getNowMs, getStravaSettings }: FunctionDependencies,
    userId: string,
): Promise<{ authorizationUrl: string }> {
    const state = randomBytes(STATE_BYTE_COUNT).toString('base64url');
    const expiresAt = Timestamp.fromMillis(getNowMs() + STATE_LIFETIME_MS);
    await getStateRef(firestore, userId).set(addDocumentMetadata({ state, expiresAt }));
    return { authorizationUrl: createAuthorizationUrl(getStravaSettings(), state) };
}

export async function completeStravaAuthorization(
    dependencies: FunctionDependencies,
    userId: string,
    { redirectUrl }: CallableRequest<'completeStravaAuthorization'>,
): Promise<{ outcome: StravaAuthorizationOutcome }> {
    const { firestore, getStravaSettings } = dependencies;
    const query = new URL(redirectUrl).searchParams;
    await consumeState(dependencies, userId, query.get('state'));

    const code = query.get('code');
    if (!code) return { outcome: 'denied' };
    if (!query.get('scope')?.split(/[ ,]/).includes(UPLOAD_SCOPE)) {
        return { outcome: 'scopeMissing' };
    }

    const grant = await exchangeCode(getStravaSettings(), code).catch(rethrowAsUnavailable);
    await linkAthlete(firestore, userId, grant);
    return { outcome: 'linked' };
}

/** Keeps the tokens if the revocation fails, so that it can be repeated. */
export async function disconnectStrava(
    dependencies: FunctionDependencies,
    userId: string,
): Promise<void> {
    await updateTokensExclusively(dependencies, userId, async (tokens) => {
        await revokeToken(dependencies.getStravaSettings(), tokens.refreshToken);
        return tokens;
    }).catch(rethrowAsUnavailable);
    await unlinkAthlete(dependencies.firestore, userId, { stravaRevoked: false });
}
