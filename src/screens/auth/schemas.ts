import { z } from 'zod';

import { i18n } from '@/locale';

export const MIN_PASSWORD_LENGTH = 8;

export const resetPasswordSchema = z.object({
    email: z
        .string()
        .trim()
        .toLowerCase()
        .pipe(z.email(i18n.t('auth.validation.email'))),
});

export const signInSchema = resetPasswordSchema.extend({
    password: z.string().min(1, i18n.t('auth.validation.passwordMissing')),
});

export const signUpSchema = resetPasswordSchema.extend({
    password: z
        .string()
        .min(
            MIN_PASSWORD_LENGTH,
            i18n.t('auth.validation.passwordTooShort', { count: MIN_PASSWORD_LENGTH }),
        ),
});

export type Credentials = z.infer<typeof signInSchema>;
