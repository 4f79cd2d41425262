import { z } from 'zod';

import { workoutTypeSchema } from '@/domain/schema';

import type { StoredFormat, TypedStorage } from './typed-storage';

export const appearanceSchema = z.enum(['system', 'light', 'dark']);

const reminderSchema = z.object({ isEnabled: z.boolean(), minuteOfDay: z.int().min(0).max(1439) });

/** Every field has a default, so adding one needs no migration. */
const devicePreferencesSchema = z.object({
    appearance: appearanceSchema.default('system'),
    verseReminder: reminderSchema.default({ isEnabled: false, minuteOfDay: 7 * 60 }),
    trainingReminder: reminderSchema.default({ isEnabled: false, minuteOfDay: 6 * 60 + 30 }),
    splitAnnouncements: z.boolean().default(true),
    segmentCues: z.boolean().default(true),
    paceAlerts: z.boolean().default(true),
    cueHaptics: z.boolean().default(true),
    hasSeenPermissionPrompts: z.boolean().default(false),
    workoutType: workoutTypeSchema.default('run'),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type DevicePreferences = z.infer<typeof devicePreferencesSchema>;

export const devicePreferencesFormat: StoredFormat<DevicePreferences> = {
    name: 'devicePreferences',
    version: 1,
    schema: devicePreferencesSchema,
};

export function readDevicePreferences(deviceStorage: TypedStorage): DevicePreferences {
    return deviceStorage.tryReadValue(devicePreferencesFormat) ?? devicePreferencesSchema.parse({});
}

export function updateDevicePreferences(
    deviceStorage: TypedStorage,
    patch: Partial<DevicePreferences>,
): void {
    deviceStorage.writeValue(devicePreferencesFormat, {
        ...readDevicePreferences(deviceStorage),
        ...patch,
    });
}
