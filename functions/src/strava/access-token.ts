import type { FunctionDependencies } from '../dependencies';
import { exchangeRefreshToken } from './api/oauth';
import { hasErrorReason } from './api/request';
import { getTokensRef, unlinkAthlete } from './connection';
import { updateTokensExclusively } from './token-lease';

const MIN_REMAINING_VALIDITY_MS = 5 * 60_000;

/**
 * Resolves to the successor of `staleAccessToken`, or to `null` if the user has no access.
 * Unlinks the athlete if Strava refuses the refresh token.
 */
export async function refreshAccessToken(
    dependencies: FunctionDependencies,
    userId: string,
    staleAccessToken: string,
): Promise<string | null> {
    const { firestore, getStravaSettings } = dependencies;
    let refreshToken: string | undefined;
    try {
        const tokens = await updateTokensExclusively(dependencies, userId, async (storedTokens) => {
            if (storedTokens.accessToken !== staleAccessToken) return storedTokens;
            refreshToken = storedTokens.refreshToken;
            return exchangeRefreshToken(getStravaSettings(), refreshToken);
        });
        return tokens?.accessToken ?? null;
    } catch (error) {
        if (!hasErrorReason(error, 'invalidRefreshToken')) throw error;
        await unlinkAthlete(firestore, userId, { stravaRevoked: true, refreshToken });
        return null;
    }
}

/** Refreshes an expired or refused access token once. Resolves to `null` if the user has no access. */
export async function sendAuthorizedRequest<Result>(
    dependencies: FunctionDependencies,
    userId: string,
    sendRequest: (accessToken: string) => Promise<Result>,
): Promise<Result | null> {
    const tokens = await getTokensRef(dependencies.firestore, userId).get();
    if (!tokens.exists) return null;

    if (tokens.get('expiresAt') - dependencies.getNowMs() > MIN_REMAINING_VALIDITY_MS) {
        try {
            return await sendRequest(tokens.get('accessToken'));
        } catch (error) {
            if (!hasErrorReason(error, 'invalidAccessToken')) throw error;
        }
    }
    const accessToken = await refreshAccessToken(dependencies, userId, tokens.get('accessToken'));
    return accessToken === null ? null : sendRequest(accessToken);
}
