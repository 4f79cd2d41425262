import { doc, type DocumentData, type DocumentReference } from 'firebase/firestore';

import { createSearchKeys } from '@/domain/community';
import {
    type Profile,
    type ProfilePatch,
    profileSchema,
    type Settings,
    type SettingsPatch,
    settingsSchema,
} from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';

import type { AccountApi } from './account-api';
import { addSchemaVersion, addUpdatedAt } from './documents';
import { type DocumentObserver, watchDocument } from './watch-document';

function getProfileRef(api: AccountApi): DocumentReference {
    return doc(api.firestore, 'users', api.userId);
}

function getSettingsRef(api: AccountApi): DocumentReference {
    return doc(api.firestore, 'settings', api.userId);
}

function addSearchKeys(fields: ProfilePatch): DocumentData {
    if (fields.displayName === undefined) return fields;
    return { ...fields, searchKeys: createSearchKeys(fields.displayName) };
}

/** Creates each document only if it is absent, because another device can have created it. */
export function uploadProfile(
    api: AccountApi,
    profile: Profile,
    settings: Settings,
): Promise<void> {
    return api.runTransaction(async (transaction) => {
        const [profileSnapshot, settingsSnapshot] = await Promise.all([
            transaction.get(getProfileRef(api)),
            transaction.get(getSettingsRef(api)),
        ]);
        if (!profileSnapshot.exists()) {
            transaction.set(
                getProfileRef(api),
                addSchemaVersion(addUpdatedAt(addSearchKeys(profile))),
            );
        }
        if (!settingsSnapshot.exists()) {
            transaction.set(getSettingsRef(api), addSchemaVersion(addUpdatedAt(settings)));
        }
    });
}

export function patchProfile(api: AccountApi, patch: ProfilePatch): Promise<void> {
    return api.runTransaction(async (transaction) => {
        transaction.update(getProfileRef(api), addUpdatedAt(addSearchKeys(patch)));
    });
}

export function patchSettings(api: AccountApi, patch: SettingsPatch): Promise<void> {
    return api.runTransaction(async (transaction) => {
        transaction.update(getSettingsRef(api), addUpdatedAt(patch));
    });
}

export function watchProfile(api: AccountApi, observer: DocumentObserver<Profile>): Unsubscribe {
    return watchDocument(getProfileRef(api), profileSchema, observer);
}

export function watchSettings(api: AccountApi, observer: DocumentObserver<Settings>): Unsubscribe {
    return watchDocument(getSettingsRef(api), settingsSchema, observer);
}
