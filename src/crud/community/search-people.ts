import { downloadBlockedUsers, searchProfiles } from '@/api';
import { getSearchTerms, matchesSearch } from '@/domain/community';
import { blockedUsersSource, toBlockedPage } from '@/sync/community';

import type { AccountContext } from '../account-context';
import { toPerson } from './select-person';
import { SourceReader } from './source-reader';
import type { Person } from './types';

/** Sorted by name, without the account and the users it has blocked. Rejects with `ApiError`. */
export async function searchPeople(account: AccountContext, text: string): Promise<Person[]> {
    const terms = getSearchTerms(text);
    if (terms.length === 0) return [];

    const [profiles, blockedUsers] = await Promise.all([
        searchProfiles(account.api, terms),
        downloadBlockedUsers(account.api),
    ]);
    const { members } = new SourceReader(account).applyPendingWrites(
        blockedUsersSource,
        toBlockedPage(blockedUsers),
    );
    const excludedIds = [account.userId, ...members.map(({ userId }) => userId)];
    // The rules cannot verify that a profile's searchKeys are those of its displayName.
    return profiles
        .filter(
            ({ id, displayName }) => !excludedIds.includes(id) && matchesSearch(displayName, text),
        )
        .map((profile) => toPerson(profile.id, profile))
        .sort((first, second) => first.displayName.localeCompare(second.displayName));
}
