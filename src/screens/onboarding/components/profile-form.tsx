import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/buttons/button';
import { DisplayNameField, displayNameInputSchema } from '@/components/forms/display-name-field';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { FormHeading, FormScreen } from '@/components/layout/form-screen';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { createProfile } from '@/crud/profile';
import { unitsSchema } from '@/domain/schema';
import { useLocalMutation } from '@/hooks/use-local-query';
import { useSession } from '@/hooks/use-session';

import { StepIndicator } from './step-indicator';

const profileFormSchema = z.object({ displayName: displayNameInputSchema, units: unitsSchema });

type ProfileFormValues = z.infer<typeof profileFormSchema>;

export function ProfileForm({ children }: { children: ReactNode }): ReactElement {
    const { t } = useTranslation();
    const session = useSession();
    const form = useForm<ProfileFormValues>({
        resolver: zodResolver(profileFormSchema),
        defaultValues: { displayName: session.suggestedDisplayName ?? '', units: 'mi' },
    });
    const creation = useLocalMutation((values: ProfileFormValues) =>
        createProfile(session, values),
    );

    return (
        <FormScreen header={<StepIndicator step="profile" />} hasRecordingBar={false}>
            <FormHeading
                title={t('onboarding.profile.title')}
                description={t('onboarding.profile.description')}
            />
            <DisplayNameField control={form.control} name="displayName" />
            <Column gap={1.5}>
                <Text variant="captionStrong" color="textMuted">
                    {t('onboarding.profile.units')}
                </Text>
                <Controller
                    control={form.control}
                    name="units"
                    render={({ field }) => (
                        <SegmentedControl
                            label={t('onboarding.profile.units')}
                            options={unitsSchema.options.map((value) => ({
                                value,
                                label: t(`units.name.${value}`),
                            }))}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            </Column>
            <Button
                label={t('common.continue')}
                onPress={form.handleSubmit((values) => creation.mutate(values))}
            />
            {children}
        </FormScreen>
    );
}
