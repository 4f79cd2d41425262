import { type Profile, recordIdSchema } from '@/domain/schema';
import { blockedUsersSource, getProfileSource, toBlockedPage } from '@/sync/community';

import { getProfile } from '../profile';
import type { SourceReader } from './source-reader';
import type { Person } from './types';

export function toPerson(id: string, { displayName, avatarUrl }: Profile): Person {
    return { id, displayName, avatarPath: avatarUrl ?? null };
}

/** Returns `null` if `userId` has no profile, and `undefined` until that is known. */
export function selectPerson(reader: SourceReader, userId: string): Person | null | undefined {
    // A link can contain any text, and Firestore throws for an invalid path.
    if (!recordIdSchema.safeParse(userId).success) return null;
    const { account } = reader;
    const profile =
        userId === account.userId
            ? (getProfile(account) ?? undefined)
            : reader.readValue(getProfileSource(userId));
    return profile && toPerson(userId, profile);
}

export function selectIsBlocked(reader: SourceReader, userId: string): boolean | undefined {
    let page = reader.readValue(blockedUsersSource);
    if (!page && !reader.account.sources.isOnline) {
        page = reader.applyPendingWrites(blockedUsersSource, toBlockedPage([]));
    }
    return page?.members.some((member) => member.userId === userId);
}

/** As `selectPerson`, but also returns `null` for a user whom the account has blocked. */
export function selectUnblockedPerson(
    reader: SourceReader,
    userId: string,
): Person | null | undefined {
    const isBlocked = userId !== reader.account.userId && selectIsBlocked(reader, userId);
    if (isBlocked) return null;
    const person = selectPerson(reader, userId);
    return isBlocked === undefined ? undefined : person;
}
