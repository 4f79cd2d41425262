import { zodResolver } from '@hookform/resolvers/zod';
import { type Href, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { FormHeading, FormScreen } from '@/components/layout/form-screen';
import { StackHeader } from '@/components/layout/headers';
import { Column } from '@/components/primitives/stack';
import { useRuntime } from '@/hooks/use-runtime';

import { CredentialsForm } from './components/credentials-form';
import { signInSchema } from './schemas';

export function SignInScreen(): ReactElement {
    const { t } = useTranslation();
    const { auth } = useRuntime();
    const params = useLocalSearchParams<{ email?: string }>();
    const form = useForm({
        resolver: zodResolver(signInSchema),
        defaultValues: { email: params.email ?? '', password: '' },
    });

    function createHrefWithEmail(pathname: string): Href {
        return { pathname, params: { email: form.getValues('email') } };
    }

    return (
        <FormScreen header={<StackHeader />}>
            <FormHeading
                title={t('auth.signIn.title')}
                description={t('auth.signIn.description')}
            />
            <CredentialsForm
                form={form}
                submitLabel={t('auth.signIn.submit')}
                onSubmit={({ email, password }) => auth.signInWithEmail(email, password)}
            />
            <Column>
                <Button
                    label={t('auth.signIn.forgotPassword')}
                    variant="plain"
                    isCompact
                    onPress={() => router.navigate(createHrefWithEmail('/reset-password'))}
                />
                <Button
                    label={t('auth.signIn.switch')}
                    variant="plain"
                    isCompact
                    onPress={() => router.replace(createHrefWithEmail('/sign-up'))}
                />
            </Column>
        </FormScreen>
    );
}
