import { type Follow, recordIdSchema } from '@/domain/schema';
import {
    blockedUsersSource,
    type FollowList,
    type FollowState,
    getFollowListSource,
    getIncomingFollowSource,
    getOutgoingFollowSource,
    PEOPLE_PAGE_SIZE,
    type PeopleList,
    type RemoteSource,
} from '@/sync/community';

import type { AccountContext } from '../account-context';
import { createLiveQuery, type LiveQuery, type QueryResult } from './live-query';
import { selectIsBlocked, selectPerson, selectProfile } from './select-person';
import { collectKnownItems, type SourceReader } from './source-reader';
import type { People, PersonDetails, Relation } from './types';

type FollowStatus = Follow['status'];
type StatusList = [status: FollowStatus, list: FollowList];

const OUTGOING_LISTS: StatusList[] = [
    ['accepted', 'following'],
    ['pending', 'outgoingRequests'],
];
const INCOMING_LISTS: StatusList[] = [
    ['accepted', 'followers'],
    ['pending', 'incomingRequests'],
];
const RELATIONS_BY_STATUS: Record<FollowStatus | 'none', Relation> = {
    none: 'none',
    pending: 'requested',
    accepted: 'following',
};

function selectPeople(reader: SourceReader, list: PeopleList): QueryResult<People> {
    const page = reader.readPages((pageCount) =>
        list === 'blocked' ? blockedUsersSource : getFollowListSource(list, pageCount),
    );
    if (!page) return { value: undefined };

    const members = page.members.slice(0, reader.pageCount * PEOPLE_PAGE_SIZE);
    const people = collectKnownItems(members.map(({ userId }) => selectPerson(reader, userId)));
    const totalCount = page.members.length + page.remainingCount;
    return { value: people && { people, totalCount }, hasMore: totalCount > members.length };
}

/** Newest first. */
export function createPeopleQuery(account: AccountContext, list: PeopleList): LiveQuery<People> {
    return createLiveQuery(account, (reader) => selectPeople(reader, list), list);
}

function findListedFollow(reader: SourceReader, userId: string, lists: StatusList[]): FollowState {
    for (const [status, list] of lists) {
        const members = reader.peekValue(getFollowListSource(list, 1))?.members ?? [];
        const member = members.find((candidate) => candidate.userId === userId);
        if (member) return { status, requestId: member.requestId };
    }
    return null;
}

/** Offline, the cached `lists` replace a follow that is not loaded. */
function selectFollowStatus(
    reader: SourceReader,
    userId: string,
    source: RemoteSource<FollowState>,
    lists: StatusList[],
): FollowStatus | 'none' | undefined {
    let follow = reader.readValue(source);
    if (follow === undefined) {
        if (reader.account.sources.isOnline) return undefined;
        follow = reader.applyPendingWrites(source, findListedFollow(reader, userId, lists));
    }
    return follow?.status ?? 'none';
}

function selectPersonDetails(
    reader: SourceReader,
    userId: string,
): PersonDetails | null | undefined {
    // A link can contain any text, and Firestore throws for an invalid path.
    if (!recordIdSchema.safeParse(userId).success) return null;
    const person = selectPerson(reader, userId);
    if (userId === reader.account.userId) {
        return person && { person, relation: 'self', incomingStatus: 'none' };
    }

    const isBlocked = selectIsBlocked(reader, userId);
    const outgoingStatus = selectFollowStatus(
        reader,
        userId,
        getOutgoingFollowSource(userId),
        OUTGOING_LISTS,
    );
    const incomingStatus = selectFollowStatus(
        reader,
        userId,
        getIncomingFollowSource(userId),
        INCOMING_LISTS,
    );
    if (!person || isBlocked === undefined || !outgoingStatus || !incomingStatus) return undefined;
    const relation = isBlocked ? 'blocked' : RELATIONS_BY_STATUS[outgoingStatus];
    const hasRelation = relation !== 'none' || incomingStatus !== 'none';
    if (!hasRelation && selectProfile(reader, userId) === null) return null;
    return { person, relation, incomingStatus };
}

/** The value is `null` if `userId` has neither a profile nor a relation to the account. */
export function createPersonQuery(
    account: AccountContext,
    userId: string,
): LiveQuery<PersonDetails | null> {
    return createLiveQuery(account, (reader) => ({ value: selectPersonDetails(reader, userId) }));
}
