import { getSettings } from '@/crud/settings';
import type { Settings } from '@/domain/schema';
import { settingsFormat } from '@/storage/formats';

import { useLocalQuery } from './use-local-query';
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
