import type { Profile } from '@/domain/schema';
import { profileFormat } from '@/storage/formats';

import type { AccountContext } from '../account-context';

/** Returns `null` until the profile is created or downloaded. */
export function getProfile({ storage }: AccountContext): Profile | null {
    return storage.tryReadValue(profileFormat);
}
