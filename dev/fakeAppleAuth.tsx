import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type {
    AppleAuthService,
    AppleCredential,
    AppleSignInButtonProps,
} from '@/services/apple-auth';

async function computeSha256Hex(text: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
    );
}

function FakeSignInButton({ height, onPress }: AppleSignInButtonProps): ReactElement {
    return (
        <Pressable
            role="button"
            onPress={onPress}
            style={({ pressed }) => [
                styles.button,
                { height, borderRadius: height / 2 },
                pressed && styles.pressed,
            ]}
        >
            <Text allowFontScaling={false} style={styles.label}>
                Continue with Apple
            </Text>
        </Pressable>
    );
}

/** Uses Web Crypto, so it runs in a browser and in Jest but not in Hermes. */
export class FakeAppleAuth implements AppleAuthService {
    readonly SignInButton = FakeSignInButton;
    userId = 'apple-user';
    email = 'apple-user@privaterelay.example.com';
    fullName: string | null = 'Sample Athlete';
    /** While true, the user cancels each request. */
    shouldCancel = false;

    async requestCredential(): Promise<AppleCredential | null> {
        if (this.shouldCancel) return null;

        const rawNonce = crypto.randomUUID();
        // The Auth emulator accepts the claims as JSON instead of a signed JWT.
        const identityToken = JSON.stringify({
            sub: this.userId,
            email: this.email,
            email_verified: true,
            nonce: await computeSha256Hex(rawNonce),
        });
        const authorizationCode = crypto.randomUUID();
        return { identityToken, rawNonce, authorizationCode, fullName: this.fullName };
    }
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#FFFFFF' },
    pressed: { opacity: 0.8 },
    label: { fontFamily: 'Inter_600SemiBold', fontSize: 17, color: '#000000' },
});
