import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/buttons/button';
import { TextField } from '@/components/forms/text-field';
import { FormScreen } from '@/components/layout/form-screen';
import { StackHeader } from '@/components/layout/headers';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { Text } from '@/components/primitives/text';
import { DEFAULT_MAX_HR, MAX_HR_RANGE } from '@/domain/schema';
import { parseDecimal } from '@/domain/text';
import { useUpdateSettingsMutation, useSettings } from '@/hooks/use-settings';
import { i18n } from '@/locale';

/** An empty `text` clears the setting. */
function parseBpm(text: string): number | null {
    return text.trim() === '' ? null : Math.round(parseDecimal(text.replace(/bpm/i, '')));
}

const formSchema = z.object({
    maxHr: z
        .string()
        .transform(parseBpm)
        .pipe(
            z
                .number(i18n.t('settings.maxHr.outOfRange', MAX_HR_RANGE))
                .min(MAX_HR_RANGE.min)
                .max(MAX_HR_RANGE.max)
                .nullable(),
        ),
});

export function MaxHeartRateScreen(): ReactElement {
    const { t } = useTranslation();
    const { maxHr } = useSettings();
    const update = useUpdateSettingsMutation();
    const form = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { maxHr: String(maxHr ?? '') },
    });

    return (
        <FormScreen header={<StackHeader title={t('settings.maxHr.title')} />}>
            <Text color="textMuted">{t('settings.maxHr.description')}</Text>
            <TextField
                control={form.control}
                name="maxHr"
                label={t('settings.maxHr.label')}
                hint={t('settings.maxHr.hint', { maxHr: DEFAULT_MAX_HR })}
                inputMode="numeric"
                autoFocus
            />
            <Button
                label={t('common.save')}
                onPress={form.handleSubmit((values) => update.mutate(values))}
            />
            <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={update.isSuccess} />
        </FormScreen>
    );
}
