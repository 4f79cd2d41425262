import { z } from 'zod';

import { patchProfile, patchSettings, uploadProfile } from '@/api';
import {
    profilePatchSchema,
    profileSchema,
    settingsPatchSchema,
    settingsSchema,
} from '@/domain/schema';

import { defineOperation, type OutboxQueue } from '../operation';

/** One entry creates both the profile and the settings, so their patches share its queue. */
export const PROFILE_QUEUE: OutboxQueue = {
    key: 'firestore/profile',
    requiresNetwork: true,
    workoutId: null,
};

export const createProfileOperation = defineOperation({
    type: 'createProfile',
    payloadSchema: z.object({ profile: profileSchema, settings: settingsSchema }),
    getQueue: () => PROFILE_QUEUE,
    sendPayload: ({ api }, { profile, settings }) => uploadProfile(api, profile, settings),
});

export const updateProfileOperation = defineOperation({
    type: 'updateProfile',
    payloadSchema: profilePatchSchema,
    getQueue: () => PROFILE_QUEUE,
    sendPayload: ({ api }, patch) => patchProfile(api, patch),
});

export const updateSettingsOperation = defineOperation({
    type: 'updateSettings',
    payloadSchema: settingsPatchSchema,
    getQueue: () => PROFILE_QUEUE,
    sendPayload: ({ api }, patch) => patchSettings(api, patch),
});
