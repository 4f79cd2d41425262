import { z } from 'zod';

import { workoutTypeSchema } from '@/domain/schema';

import type { StoredFormat, TypedStorage } from './typed-storage';

/** Every field has a default, so adding one needs no migration. */
const devicePreferencesSchema = z.object({
    hasSeenPermissionPrompts: z.boolean().default(false),
    workoutType: workoutTypeSchema.default('run'),
});

export type DevicePreferences = z.infer<typeof devicePreferencesSchema>;

export const devicePreferencesFormat: StoredFormat<DevicePreferences> = {
    name: 'devicePreferences',
    version: 1,
    schema: devicePreferencesSchema,
};

export function readDevicePreferences(deviceStorage: TypedStorage): DevicePreferences {
    return deviceStorage.readValue(devicePreferencesFormat) ?? devicePreferencesSchema.parse({});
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
