import type { Settings } from '@/domain/schema';
import { settingsFormat } from '@/storage/formats';

import type { AccountContext } from '../account-context';

/** Returns `null` until the settings are created or downloaded. */
export function getSettings({ storage }: AccountContext): Settings | null {
    return storage.tryReadValue(settingsFormat);
}
