import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { FormHeading, FormScreen } from '@/components/layout/form-screen';
import { StackHeader } from '@/components/layout/headers';
import { useRuntime } from '@/hooks/use-runtime';

import { CredentialsForm } from './components/credentials-form';
import { signUpSchema } from './schemas';

export function SignUpScreen(): ReactElement {
    const { t } = useTranslation();
    const { auth } = useRuntime();
    const params = useLocalSearchParams<{ email?: string }>();
    const form = useForm({
        resolver: zodResolver(signUpSchema),
        defaultValues: { email: params.email ?? '', password: '' },
    });

    return (
        <FormScreen header={<StackHeader />}>
            <FormHeading
                title={t('auth.signUp.title')}
                description={t('auth.signUp.description')}
            />
            <CredentialsForm
                form={form}
                submitLabel={t('auth.signUp.submit')}
                isNewAccount
                onSubmit={({ email, password }) => auth.signUpWithEmail(email, password)}
            />
            <Button
                label={t('auth.signUp.switch')}
                variant="secondary"
                onPress={() =>
                    router.replace({
                        pathname: '/sign-in',
                        params: { email: form.getValues('email') },
                    })
                }
            />
        </FormScreen>
    );
}
