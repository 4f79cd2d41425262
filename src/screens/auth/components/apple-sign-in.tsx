import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { ApiErrorBanner } from '@/components/feedback/api-error-banner';
import { useRuntime } from '@/hooks/use-runtime';
import type { AppleAuthService } from '@/services/apple-auth';

export function AppleSignIn({ appleAuth }: { appleAuth: AppleAuthService }): ReactElement {
    const { t } = useTranslation();
    const { theme } = useUnistyles();
    const { auth } = useRuntime();
    const {
        mutate: signIn,
        isPending,
        error,
    } = useMutation({
        mutationFn: async () => {
            const credential = await appleAuth.requestCredential();
            if (credential) await auth.signInWithApple(credential);
        },
    });

    return (
        <>
            <ApiErrorBanner error={error} onRetry={signIn} />
            {isPending ? (
                <Button label={t('auth.welcome.signingIn')} isLoading onPress={signIn} />
            ) : (
                <appleAuth.SignInButton height={theme.size.button} onPress={() => signIn()} />
            )}
        </>
    );
}
