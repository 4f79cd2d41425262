import type { ComponentType } from 'react';

export interface AppleCredential {
    identityToken: string;
    /** The value whose SHA-256 digest is the `nonce` claim of `identityToken`. */
    rawNonce: string;
    /** Lets Firebase Auth revoke the app's authorisation. */
    authorizationCode: string | null;
    /** Apple sends the name only at the first authorisation. */
    fullName: string | null;
}

export interface AppleSignInButtonProps {
    height: number;
    onPress(): void;
}

export interface AppleAuthService {
    /** The system's white, pill-shaped "Continue with Apple" button. */
    SignInButton: ComponentType<AppleSignInButtonProps>;
    /** Resolves to `null` if the user cancels. */
    requestCredential(): Promise<AppleCredential | null>;
}
