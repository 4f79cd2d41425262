import {
    AppleAuthenticationButton,
    AppleAuthenticationButtonStyle,
    AppleAuthenticationButtonType,
    AppleAuthenticationScope,
    signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import type { AppleAuthService, AppleCredential, AppleSignInButtonProps } from '.';

function SignInButton({ height, onPress }: AppleSignInButtonProps): ReactElement {
    return (
        <AppleAuthenticationButton
            buttonType={AppleAuthenticationButtonType.CONTINUE}
            buttonStyle={AppleAuthenticationButtonStyle.WHITE}
            cornerRadius={height / 2}
            style={{ width: '100%', height }}
            onPress={onPress}
        />
    );
}

function isCancellation(error: unknown): boolean {
    return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestCredential(): Promise<AppleCredential | null> {
    const rawNonce = randomUUID();
    try {
        const { identityToken, authorizationCode, fullName } = await signInAsync({
            requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
            nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
        });
        if (identityToken === null) throw new Error('signInAsync returned no identityToken');

        const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
        return {
            identityToken,
            rawNonce,
            authorizationCode,
            fullName: nameParts.join(' ') || null,
        };
    } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
    }
}

export function createAppleAuthAdapter(): AppleAuthService {
    return { SignInButton, requestCredential };
}
