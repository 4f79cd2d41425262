import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/buttons/button';
import { DisplayNameField, displayNameInputSchema } from '@/components/forms/display-name-field';
import { FormScreen } from '@/components/layout/form-screen';
import { StackHeader } from '@/components/layout/headers';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { useDisplayName, useDisplayNameMutation } from '@/hooks/use-profile';

const formSchema = z.object({ displayName: displayNameInputSchema });

export function DisplayNameScreen(): ReactElement {
    const { t } = useTranslation();
    const update = useDisplayNameMutation();
    const form = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { displayName: useDisplayName() },
    });
    const submitForm = form.handleSubmit(({ displayName }) => update.mutate(displayName));

    return (
        <FormScreen header={<StackHeader title={t('settings.name')} />}>
            <DisplayNameField
                control={form.control}
                name="displayName"
                autoFocus
                onSubmitEditing={() => submitForm()}
            />
            <Button label={t('common.save')} onPress={submitForm} />
            <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={update.isSuccess} />
        </FormScreen>
    );
}
