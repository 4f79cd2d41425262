import type { UseMutationResult } from '@tanstack/react-query';

import { getSettings, updateSettings } from '@/crud/settings';
import { DEFAULT_MAX_HR, type Settings, type SettingsPatch } from '@/domain/schema';
import { settingsFormat } from '@/storage/formats';

import { useLocalMutation, useLocalQuery } from './use-local-query';
import { useSession } from './use-session';

/** For screens after onboarding, which creates the settings. */
export function useSettings(): Settings {
    const session = useSession();
    const settings = useLocalQuery({
        queryKey: ['settings'],
        formats: [settingsFormat],
        readData: () => getSettings(session),
    });
    if (!settings) throw new Error(`No settings are stored for userId ${session.userId}`);
    return settings;
}

export function useMaxHr(): number {
    return useSettings().maxHr ?? DEFAULT_MAX_HR;
}

export function useUpdateSettingsMutation(): UseMutationResult<void, Error, SettingsPatch> {
    const session = useSession();

    return useLocalMutation((patch: SettingsPatch) => updateSettings(session, patch));
}
