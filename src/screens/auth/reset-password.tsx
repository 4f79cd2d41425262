import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ApiErrorBanner } from '@/components/feedback/api-error-banner';
import { StateMessage } from '@/components/feedback/state-message';
import { FormHeading, FormScreen } from '@/components/layout/form-screen';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { navigateBack } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/use-runtime';

import { EmailField } from './components/email-field';
import { resetPasswordSchema } from './schemas';

export function ResetPasswordScreen(): ReactElement {
    const { t } = useTranslation();
    const { auth } = useRuntime();
    const params = useLocalSearchParams<{ email?: string }>();
    const form = useForm({
        resolver: zodResolver(resetPasswordSchema),
        defaultValues: { email: params.email ?? '' },
    });
    const request = useMutation({ mutationFn: (email: string) => auth.sendPasswordReset(email) });
    const submitForm = form.handleSubmit(({ email }) => request.mutate(email));

    if (request.isSuccess) {
        return (
            <Screen
                header={<StackHeader />}
                footer={<Button label={t('auth.reset.backToSignIn')} onPress={navigateBack} />}
            >
                <StateMessage
                    icon={MailCheck}
                    title={t('auth.reset.sentTitle')}
                    message={t('auth.reset.sentMessage', { email: request.variables })}
                />
            </Screen>
        );
    }

    return (
        <FormScreen header={<StackHeader />}>
            <FormHeading title={t('auth.reset.title')} description={t('auth.reset.description')} />
            <EmailField
                control={form.control}
                name="email"
                enterKeyHint="send"
                onSubmitEditing={() => submitForm()}
            />
            <ApiErrorBanner error={request.error} onRetry={submitForm} />
            <Button
                label={t('auth.reset.submit')}
                isLoading={request.isPending}
                onPress={submitForm}
            />
        </FormScreen>
    );
}
