import type { Profile } from '@/domain/schema';
import { i18n } from '@/locale';
import { blockedUsersSource, getProfileSource, toBlockedPage } from '@/sync/community';

import { getProfile } from '../profile';
import type { SourceReader } from './source-reader';
import type { Person } from './types';

export function toPerson(id: string, { displayName, avatarUrl }: Profile): Person {
    return { id, displayName, avatarPath: avatarUrl ?? null };
}

/** Returns `null` if the profile is absent or invalid, and `undefined` until that is known. */
export function selectProfile(reader: SourceReader, userId: string): Profile | null | undefined {
    const { account } = reader;
    return userId === account.userId
        ? (getProfile(account) ?? undefined)
        : reader.readValue(getProfileSource(userId));
}

/** A user without a profile gets a fallback name, so that they can still be removed or blocked. */
export function selectPerson(reader: SourceReader, userId: string): Person | undefined {
    const profile = selectProfile(reader, userId);
    if (profile !== null) return profile && toPerson(userId, profile);
    return { id: userId, displayName: i18n.t('community.people.fallbackName'), avatarPath: null };
}

export function selectIsBlocked(reader: SourceReader, userId: string): boolean | undefined {
    let page = reader.readValue(blockedUsersSource);
    if (!page && !reader.account.sources.isOnline) {
        page = reader.applyPendingWrites(blockedUsersSource, toBlockedPage([]));
    }
    return page?.members.some((member) => member.userId === userId);
}

/** As `selectPerson`, but returns `null` for a user whom the account has blocked. */
export function selectUnblockedPerson(
    reader: SourceReader,
    userId: string,
): Person | null | undefined {
    const isBlocked = userId !== reader.account.userId && selectIsBlocked(reader, userId);
    if (isBlocked) return null;
    const person = selectPerson(reader, userId);
    return isBlocked === undefined ? undefined : person;
}
