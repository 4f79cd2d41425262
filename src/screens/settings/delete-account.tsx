import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api';
import { Button } from '@/components/buttons/button';
import { ApiErrorBanner } from '@/components/feedback/api-error-banner';
import { Banner } from '@/components/feedback/banner';
import { TextField } from '@/components/forms/text-field';
import { FormHeading, FormScreen } from '@/components/layout/form-screen';
import { StackHeader } from '@/components/layout/headers';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { Text } from '@/components/primitives/text';
import { useRuntime } from '@/hooks/use-runtime';
import { showToast } from '@/stores/toast';

import { signInSchema } from '../auth/schemas';

const passwordSchema = signInSchema.pick({ password: true });

function isPasswordError(error: Error | null): boolean {
    return error instanceof ApiError && error.code === 'invalidCredentials';
}

export function DeleteAccountScreen(): ReactElement {
    const { t } = useTranslation();
    const runtime = useRuntime();
    const usesApple = runtime.getSignInMethod() === 'apple';
    const form = useForm({
        resolver: zodResolver(passwordSchema),
        defaultValues: { password: '' },
    });
    const [isConfirming, setIsConfirming] = useState(false);
    const deletion = useMutation({
        mutationFn: () => runtime.deleteAccount(usesApple ? undefined : form.getValues('password')),
        onSuccess: (outcome) =>
            outcome === 'deleted' && showToast(t('connections.deletion.complete')),
        onError: (error) =>
            isPasswordError(error) &&
            form.setError('password', { message: t('connections.deletion.wrongPassword') }),
    });

    function requestConfirmation(): void {
        setIsConfirming(true);
    }

    return (
        <FormScreen header={<StackHeader />}>
            <FormHeading
                title={t('connections.deletion.heading')}
                description={t('connections.deletion.description')}
            />
            <Banner icon={Info} message={t('connections.deletion.subscription')} />
            {usesApple ? (
                <Text color="textMuted">{t('connections.deletion.appleHint')}</Text>
            ) : (
                <TextField
                    control={form.control}
                    name="password"
                    label={t('auth.password')}
                    secureTextEntry
                    autoComplete="current-password"
                    autoCapitalize="none"
                />
            )}
            {(usesApple || !isPasswordError(deletion.error)) && (
                <ApiErrorBanner error={deletion.error} onRetry={deletion.mutate} />
            )}
            <Button
                label={t('connections.deletion.submit')}
                variant="destructive"
                isLoading={deletion.isPending}
                onPress={usesApple ? requestConfirmation : form.handleSubmit(requestConfirmation)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title={t('connections.deletion.confirmTitle')}
                    message={t('connections.deletion.confirmMessage')}
                    confirmLabel={t('connections.deletion.confirm')}
                    isDestructive
                    onConfirm={deletion.mutate}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </FormScreen>
    );
}
