import { z } from 'zod';

import { unitsSchema, visibilitySchema } from './workout';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_PROFILE_QUERY_LIMIT = 50;
export const DEFAULT_MAX_HR = 190;
export const MAX_HR_RANGE = { min: 120, max: 230 } as const;

/**
 * `users/{userId}`. Any signed-in user gets it, and lists with a limit of at most
 * MAX_PROFILE_QUERY_LIMIT. A write of `displayName` also writes `searchKeys`, from `createSearchKeys`.
 */
export const profileSchema = z.object({
    displayName: z.string().min(1).max(MAX_DISPLAY_NAME_LENGTH),
    /** A MediaStore path from `getAvatarPath`. */
    avatarUrl: z.string().nullish(),
    /** Epoch milliseconds. */
    createdAt: z.number(),
});

export const profilePatchSchema = profileSchema
    .pick({ displayName: true, avatarUrl: true })
    .partial();

/** Preferences that follow the account to every device. */
export const settingsSchema = z.object({
    units: unitsSchema,
    defaultVisibility: visibilitySchema,
    /** 0 is Sunday, 1 is Monday and 6 is Saturday. */
    firstWeekday: z.literal([0, 1, 6]),
    /** `null` until the user enters a value. */
    maxHr: z.int().min(MAX_HR_RANGE.min).max(MAX_HR_RANGE.max).nullable(),
    stravaAutoSync: z.boolean().default(false),
    healthSync: z.boolean().default(true),
    /** Secret unsigned 32-bit integer that shifts the hidden circles of `normalizedRoute`. */
    routePrivacySeed: z.uint32(),
});

/** Has no defaults, which `partial` would keep and each patch would then write. */
export const settingsPatchSchema = settingsSchema
    .omit({ routePrivacySeed: true })
    .extend({ stravaAutoSync: z.boolean(), healthSync: z.boolean() })
    .partial();

export type Profile = z.infer<typeof profileSchema>;
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type SettingsPatch = z.infer<typeof settingsPatchSchema>;
