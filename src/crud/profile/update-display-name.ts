import { profileFormat } from '@/storage/formats';
import { updateProfileOperation } from '@/sync';

import type { AccountContext } from '../account-context';
import { getProfile } from './get-profile';

export function updateDisplayName(account: AccountContext, displayName: string): void {
    const profile = getProfile(account);
    if (!profile) throw new Error(`userId ${account.userId} has no local profile`);
    if (displayName === profile.displayName) return;

    account.outbox.enqueueEntry(updateProfileOperation, { displayName });
    account.storage.writeValue(profileFormat, { ...profile, displayName });
}
