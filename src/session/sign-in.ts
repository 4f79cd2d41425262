import { z } from 'zod';

import type { AuthApi } from '@/api';
import type { StoredFormat, TypedStorage } from '@/storage/typed-storage';

/** The device cannot store the account, so the user stays signed out. */
export class SignInStorageError extends Error {
    constructor(cause: unknown) {
        super('deviceStorage rejected a write during the sign-in', { cause });
        this.name = 'SignInStorageError';
    }
}

const writeProbeFormat: StoredFormat<true> = {
    name: 'writeProbe',
    version: 1,
    schema: z.literal(true),
};

function assertWritable(deviceStorage: TypedStorage): void {
    try {
        deviceStorage.writeValue(writeProbeFormat, true);
        deviceStorage.removeValue(writeProbeFormat);
    } catch (error) {
        throw new SignInStorageError(error);
    }
}

/**
 * Wraps `auth` so that a sign-in on a full disk rejects with `SignInStorageError`.
 * `getSessionError` returns the error from opening the last reported user's session, if any.
 */
export function createSignInApi(
    auth: AuthApi,
    deviceStorage: TypedStorage,
    getSessionError: () => SignInStorageError | null,
): AuthApi {
    async function signIn(sendRequest: () => Promise<void>): Promise<void> {
        // Before the request, because a repeated sign-up would fail with emailInUse.
        assertWritable(deviceStorage);
        await sendRequest();
        // Firebase Auth reports the user before it resolves the request.
        const error = getSessionError();
        if (error) throw error;
    }

    return {
        signUpWithEmail: (email, password) => signIn(() => auth.signUpWithEmail(email, password)),
        signInWithEmail: (email, password) => signIn(() => auth.signInWithEmail(email, password)),
        signInWithApple: (credential) => signIn(() => auth.signInWithApple(credential)),
        sendPasswordReset: (email) => auth.sendPasswordReset(email),
    };
}
