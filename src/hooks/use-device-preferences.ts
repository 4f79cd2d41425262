import type { UseMutationResult } from '@tanstack/react-query';

import {
    type DevicePreferences,
    devicePreferencesFormat,
    readDevicePreferences,
    updateDevicePreferences,
} from '@/storage/device-preferences';

import { useLocalMutation, useLocalQuery } from './use-local-query';
import { useRuntime } from './use-runtime';

export function useDevicePreferences(): DevicePreferences {
    const { deviceStorage } = useRuntime();

    return useLocalQuery({
        queryKey: ['devicePreferences'],
        formats: [devicePreferencesFormat],
        readData: () => readDevicePreferences(deviceStorage),
    });
}

export function useUpdateDevicePreferencesMutation(): UseMutationResult<
    void,
    Error,
    Partial<DevicePreferences>
> {
    const { deviceStorage } = useRuntime();

    return useLocalMutation((patch: Partial<DevicePreferences>) =>
        updateDevicePreferences(deviceStorage, patch),
    );
}

export function useHasReminder(): boolean {
    const { verseReminder, trainingReminder } = useDevicePreferences();
    return verseReminder.isEnabled || trainingReminder.isEnabled;
}
