import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/schema';
import { collapseWhitespace } from '@/domain/text';
import { i18n } from '@/locale';

import { TextField, type TextFieldProps } from './text-field';

export const displayNameInputSchema = z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, i18n.t('onboarding.profile.nameMissing'))
    .max(MAX_DISPLAY_NAME_LENGTH, i18n.t('errors.tooLong', { count: MAX_DISPLAY_NAME_LENGTH }));

export function DisplayNameField<Values extends FieldValues>(
    props: Omit<TextFieldProps<Values, Values>, 'label'>,
): ReactElement {
    const { t } = useTranslation();

    return (
        <TextField
            label={t('onboarding.profile.displayName')}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            {...props}
        />
    );
}
