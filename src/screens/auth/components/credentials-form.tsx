import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { ApiErrorBanner } from '@/components/feedback/api-error-banner';
import { TextField } from '@/components/forms/text-field';

import { type Credentials, MIN_PASSWORD_LENGTH } from '../schemas';
import { EmailField } from './email-field';

interface CredentialsFormProps {
    form: UseFormReturn<Credentials>;
    submitLabel: string;
    isNewAccount?: boolean;
    onSubmit(credentials: Credentials): Promise<void>;
}

export function CredentialsForm({
    form,
    submitLabel,
    isNewAccount = false,
    onSubmit,
}: CredentialsFormProps): ReactElement {
    const { t } = useTranslation();
    const [isPasswordVisible, setIsPasswordVisible] = useState(false);
    const request = useMutation({ mutationFn: onSubmit });
    const submitForm = form.handleSubmit((credentials) => {
        if (!request.isPending) request.mutate(credentials);
    });

    return (
        <>
            <EmailField
                control={form.control}
                name="email"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <TextField
                control={form.control}
                name="password"
                label={t('auth.password')}
                hint={
                    isNewAccount
                        ? t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })
                        : undefined
                }
                secureTextEntry={!isPasswordVisible}
                autoComplete={isNewAccount ? 'new-password' : 'current-password'}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={() => submitForm()}
                accessory={
                    <IconButton
                        icon={isPasswordVisible ? EyeOff : Eye}
                        label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
                        onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                    />
                }
            />
            <ApiErrorBanner error={request.error} onRetry={submitForm} />
            <Button label={submitLabel} isLoading={request.isPending} onPress={submitForm} />
        </>
    );
}
