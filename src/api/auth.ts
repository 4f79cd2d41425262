import {
    type Auth,
    createUserWithEmailAndPassword,
    OAuthProvider,
    onAuthStateChanged,
    sendPasswordResetEmail,
    signInWithCredential,
    signInWithEmailAndPassword,
    signOut,
    type User,
} from 'firebase/auth';

import type { AppleCredential } from '@/services/apple-auth';
import type { Unsubscribe } from '@/services/subscription';

import type { FirebaseClient } from './firebase-client';

const AUTH_TIMEOUT_MS = 15_000;
const APPLE_PROVIDER_ID = 'apple.com';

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

    signInWithApple({ identityToken, rawNonce, fullName }: AppleCredential): Promise<void> {
        this.appleFullName = fullName ?? this.appleFullName;
        const provider = new OAuthProvider(APPLE_PROVIDER_ID);
        return this.sendRequest((auth) =>
            signInWithCredential(auth, provider.credential({ idToken: identityToken, rawNonce })),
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

    private toAuthUser({ uid, email, displayName, providerData }: User): AuthUser {
        const isAppleUser = providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID);
        const suggestedDisplayName = isAppleUser ? (this.appleFullName ?? displayName) : null;
        return { userId: uid, email, suggestedDisplayName };
    }

    private sendRequest(request: (auth: Auth) => Promise<unknown>): Promise<void> {
        return this.client.sendRequest(AUTH_TIMEOUT_MS, async () => {
            await this.client.auth.authStateReady();
            await request(this.client.auth);
        });
    }
}
