import type { Units } from '@/domain/schema';
import { profileFormat, settingsFormat } from '@/storage/formats';
import { createProfileOperation } from '@/sync';

import type { AccountContext } from '../account-context';
import { createDefaultSettings, getSettings } from '../settings';
import { getProfile } from './get-profile';

export interface ProfileInput {
    displayName: string;
    units: Units;
}

/** Creates the profile and the settings. Either is kept if it exists here or on the server. */
export function createProfile(account: AccountContext, { displayName, units }: ProfileInput): void {
    const { services, storage, outbox, syncStore } = account;
    const createdAt = services.clock.getWallTimeMs();
    const profile = getProfile(account) ?? { displayName, createdAt };
    const settings = getSettings(account) ?? { ...createDefaultSettings(), units };

    outbox.enqueueEntry(createProfileOperation, { profile, settings });
    storage.writeValue(profileFormat, profile);
    storage.writeValue(settingsFormat, settings);
    syncStore.setState({ profileStatus: 'loaded' });
}
