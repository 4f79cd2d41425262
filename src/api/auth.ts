import {
    type Auth,
    type AuthCredential,
    createUserWithEmailAndPassword,
    EmailAuthProvider,
    OAuthProvider,
    onAuthStateChanged,
    onIdTokenChanged,
    reauthenticateWithCredential,
    sendPasswordResetEmail,
    signInWithCredential,
    signInWithEmailAndPassword,
    signOut,
    type User,
} from 'firebase/auth';

import type { AppleCredential } from '@/services/apple-auth';
import type { Unsubscribe } from '@/services/listeners';

import { ApiError } from './api-error';
import {
    APPLE_PROVIDER_ID,
    type AuthTokens,
    isUserDeleted,
    parseBundleId,
    revokeAppleToken,
} from './auth-rest';
import type { FirebaseClient } from './firebase-client';

const AUTH_TIMEOUT_MS = 15_000;

/** Each method rejects with `ApiError`. A sign-in can still succeed after a `timeout`. */
export interface AuthApi {
    signUpWithEmail(email: string, password: string): Promise<void>;
    signInWithEmail(email: string, password: string): Promise<void>;
    signInWithApple(credential: AppleCredential): Promise<void>;
    sendPasswordReset(email: string): Promise<void>;
}

export interface AuthUser {
    userId: string;
    email: string | null;
    /** The name from Sign in with Apple. */
    suggestedDisplayName: string | null;
    isAppleUser?: boolean;
}

function createAppleCredential({ identityToken, rawNonce }: AppleCredential): AuthCredential {
    return new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken: identityToken, rawNonce });
}

async function getTokens(user: User): Promise<AuthTokens> {
    return { userId: user.uid, idToken: await user.getIdToken(), refreshToken: user.refreshToken };
}

export class AuthClient implements AuthApi {
    /** Apple sends the name only once, so it is kept for a retry of a failed sign-in. */
    private appleFullName: string | null = null;

    constructor(private readonly client: FirebaseClient) {}

    signUpWithEmail(email: string, password: string): Promise<void> {
        return this.sendRequest((auth) => createUserWithEmailAndPassword(auth, email, password));
    }

    signInWithEmail(email: string, password: string): Promise<void> {
        return this.sendRequest((auth) => signInWithEmailAndPassword(auth, email, password));
    }

    signInWithApple(credential: AppleCredential): Promise<void> {
        this.appleFullName = credential.fullName ?? this.appleFullName;
        return this.sendRequest((auth) =>
            signInWithCredential(auth, createAppleCredential(credential)),
        );
    }

    /** Also resolves for an unknown `email`, so the result does not reveal who has an account. */
    sendPasswordReset(email: string): Promise<void> {
        return this.sendRequest((auth) =>
            sendPasswordResetEmail(auth, email).catch((error: { code?: string }) => {
                if (error.code !== 'auth/user-not-found') throw error;
            }),
        );
    }

    reauthenticateWithPassword(password: string): Promise<AuthTokens> {
        return this.reauthenticateUser(({ email }) =>
            EmailAuthProvider.credential(email ?? '', password),
        );
    }

    /** Rejects with `invalidCredentials` for another Apple ID. */
    reauthenticateWithApple(credential: AppleCredential): Promise<AuthTokens> {
        return this.reauthenticateUser(() => createAppleCredential(credential));
    }

    async revokeAppleToken(
        { idToken }: AuthTokens,
        { authorizationCode, identityToken }: AppleCredential,
    ): Promise<void> {
        if (authorizationCode === null) return;
        const bundleId = parseBundleId(identityToken);
        await this.sendRequest(() =>
            revokeAppleToken(this.client.settings, idToken, authorizationCode, bundleId),
        );
    }

    /** Does not need a signed-in user. */
    isUserDeleted(tokens: AuthTokens): Promise<boolean> {
        return this.client.sendRequest(AUTH_TIMEOUT_MS, () =>
            isUserDeleted(this.client.settings, tokens),
        );
    }

    signOut(): Promise<void> {
        this.appleFullName = null;
        return signOut(this.client.auth);
    }

    /** The first call reports the persisted user, and can wait for a network request. */
    watchUser(listener: (user: AuthUser | null) => void): Unsubscribe {
        return onAuthStateChanged(this.client.auth, (user) =>
            listener(user && this.toAuthUser(user)),
        );
    }

    /** Reports the tokens at launch, at sign-in and after each refresh. */
    watchTokens(listener: (tokens: AuthTokens) => void): Unsubscribe {
        async function reportTokens(user: User): Promise<void> {
            // An expired token cannot be refreshed offline. The next refresh is reported instead.
            const tokens = await getTokens(user).catch(() => null);
            if (tokens) listener(tokens);
        }

        return onIdTokenChanged(this.client.auth, (user) => {
            if (!user) return;
            reportTokens(user).catch((error: unknown) =>
                console.warn('reportTokens failed', error),
            );
        });
    }

    private reauthenticateUser(
        createCredential: (user: User) => AuthCredential,
    ): Promise<AuthTokens> {
        return this.client.sendRequest(AUTH_TIMEOUT_MS, async () => {
            await this.client.auth.authStateReady();
            const user = this.client.auth.currentUser;
            if (!user) throw new ApiError('unknown', 'Firebase Auth has no currentUser');
            await reauthenticateWithCredential(user, createCredential(user));
            return getTokens(user);
        });
    }

    private toAuthUser({ uid, email, displayName, providerData }: User): AuthUser {
        const isAppleUser = providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID);
        const suggestedDisplayName = isAppleUser ? (this.appleFullName ?? displayName) : null;
        return { userId: uid, email, suggestedDisplayName, isAppleUser };
    }

    private sendRequest(request: (auth: Auth) => Promise<unknown>): Promise<void> {
        return this.client.sendRequest(AUTH_TIMEOUT_MS, async () => {
            await this.client.auth.authStateReady();
            await request(this.client.auth);
        });
    }
}
