// The requests to Firebase Auth's REST API that the SDK does not offer.
import { z } from 'zod';

import { ApiError } from './api-error';
import type { FirebaseSettings } from './firebase-client';

export const APPLE_PROVIDER_ID = 'apple.com';

const LOOKUP_ENDPOINT = 'identitytoolkit.googleapis.com/v1/accounts:lookup';
const REVOCATION_ENDPOINT = 'identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const REFRESH_ENDPOINT = 'securetoken.googleapis.com/v1/token';
const TRANSIENT_STATUSES = [429, 500, 502, 503, 504];

const errorResponseSchema = z.object({ error: z.object({ message: z.string() }) });
const identityClaimsSchema = z.object({ aud: z.string() });

export interface AuthTokens {
    userId: string;
    idToken: string;
    refreshToken: string;
}

/** Resolves to the server's error message, or to `null` on success. Rejects if a retry can help. */
async function postRequest(
    { options, emulators }: FirebaseSettings,
    endpoint: string,
    body: Record<string, string>,
    headers: Record<string, string> = {},
): Promise<string | null> {
    const prefix = emulators ? `http://${emulators.host}:${emulators.authPort}/` : 'https://';
    const response = await fetch(`${prefix}${endpoint}?key=${options.apiKey}`, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
    }).catch((cause: unknown) => {
        throw new ApiError('offline', `endpoint ${endpoint} is unreachable`, { cause });
    });
    if (response.ok) return null;
    if (TRANSIENT_STATUSES.includes(response.status)) {
        throw new ApiError('unknown', `endpoint ${endpoint} returned status ${response.status}`);
    }
    return errorResponseSchema.parse(await response.json()).error.message;
}

/** The SDK reports a deleted user and a changed password alike, as `auth/user-token-expired`. */
export async function isUserDeleted(
    settings: FirebaseSettings,
    { idToken, refreshToken }: AuthTokens,
): Promise<boolean> {
    const lookupError = await postRequest(settings, LOOKUP_ENDPOINT, { idToken });
    if (lookupError === null) return false;
    if (lookupError === 'USER_NOT_FOUND') return true;

    // idToken expires after an hour, and refreshToken does not.
    const body = { grant_type: 'refresh_token', refresh_token: refreshToken };
    return (await postRequest(settings, REFRESH_ENDPOINT, body)) === 'USER_NOT_FOUND';
}

/** The `aud` claim of a native sign-in is the app's bundle id. `null` if it is unreadable. */
export function parseBundleId(identityToken: string): string | null {
    try {
        const payloadBase64 = identityToken.split('.')[1].replaceAll('-', '+').replaceAll('_', '/');
        return identityClaimsSchema.parse(JSON.parse(atob(payloadBase64))).aud;
    } catch {
        return null;
    }
}

/** The SDK's `revokeAccessToken` cannot send the authorization code of a native sign-in. */
export async function revokeAppleToken(
    settings: FirebaseSettings,
    idToken: string,
    authorizationCode: string,
    bundleId: string | null,
): Promise<void> {
    const body = {
        providerId: APPLE_PROVIDER_ID,
        tokenType: 'CODE',
        token: authorizationCode,
        idToken,
    };
    // Without the header, Firebase redeems the code for the Services ID, which Apple refuses.
    const headers = bundleId ? { 'X-Ios-Bundle-Identifier': bundleId } : undefined;
    const errorMessage = await postRequest(settings, REVOCATION_ENDPOINT, body, headers);
    // A permanent error, as from a project without Apple's key, must not prevent a deletion.
    if (errorMessage !== null) console.warn(`accounts:revokeToken failed: ${errorMessage}`);
}
