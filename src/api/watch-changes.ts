import {
    collection,
    endAt,
    getCountFromServer,
    onSnapshot,
    orderBy,
    type Query,
    query,
    type QuerySnapshot,
    startAfter,
    Timestamp,
    where,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { ChangeCursor, ServerTime } from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';

import type { AccountApi } from './account-api';
import { createChangeCursor } from './change-cursor';
import { parseDocument } from './documents';

const EPOCH: ServerTime = { seconds: 0, nanoseconds: 0 };

/** A collection whose documents have a `userId` and a server timestamp in `timeField`. */
export interface ChangeSource<Value> {
    collectionPath: string;
    /** Every document belongs to the account, so the query needs no `userId` filter. */
    hasSingleOwner?: boolean;
    timeField: string;
    schema: z.ZodType<Value>;
}

export interface ChangeObserver<Value> {
    /**
     * The first call has every change since the cursor, which can be none. Store `cursor` after
     * `values`; it is `null` if the previous cursor still applies.
     */
    onChanges(values: Value[], cursor: ChangeCursor | null): void;
    /** The listener failed, or `onChanges` threw. The caller must unsubscribe. */
    onError(error: unknown): void;
}

function toTimestamp({ seconds, nanoseconds }: ServerTime): Timestamp {
    return new Timestamp(seconds, nanoseconds);
}

/**
 * A server timestamp is the time of the request, so a write can commit after the cursor has
 * reached or passed its timestamp. A count detects that without downloading a document.
 */
async function findStartTime(
    orderedQuery: Query,
    cursor: ChangeCursor | null,
): Promise<ServerTime> {
    if (!cursor) return EPOCH;
    const { overlapStartTime, endTime, overlapCount } = cursor;
    const snapshot = await getCountFromServer(
        query(orderedQuery, startAfter(toTimestamp(overlapStartTime)), endAt(toTimestamp(endTime))),
    );
    return snapshot.data().count === overlapCount ? endTime : overlapStartTime;
}

function watchChangesAfter<Value>(
    orderedQuery: Query,
    startTime: ServerTime,
    { timeField, schema }: ChangeSource<Value>,
    observer: ChangeObserver<Value>,
): Unsubscribe {
    // Documents that changed in a snapshot from the cache, and invalid documents.
    const unreportedIds = new Set<string>();

    function handleSnapshot(snapshot: QuerySnapshot): void {
        snapshot.docChanges().forEach((change) => unreportedIds.add(change.doc.id));
        if (snapshot.metadata.fromCache) return;

        const documents = snapshot.docs;
        const values: Value[] = [];
        for (const document of documents.filter(({ id }) => unreportedIds.has(id))) {
            const value = parseDocument(document, schema);
            if (value === null) continue;
            values.push(value);
            unreportedIds.delete(document.id);
        }

        // The cursor stays before an invalid document, which a later app version may accept.
        const invalidIndex = documents.findIndex(({ id }) => unreportedIds.has(id));
        const validPrefix = invalidIndex === -1 ? documents : documents.slice(0, invalidIndex);
        const documentTimes = validPrefix.map((document): Timestamp => document.get(timeField));
        try {
            observer.onChanges(values, createChangeCursor(startTime, documentTimes));
        } catch (error) {
            observer.onError(error);
        }
    }

    return onSnapshot(
        query(orderedQuery, startAfter(toTimestamp(startTime))),
        { includeMetadataChanges: true },
        handleSnapshot,
        observer.onError,
    );
}

/** Reports the account's documents in `source` that are created or modified after `cursor`. */
export function watchChanges<Value>(
    api: AccountApi,
    source: ChangeSource<Value>,
    cursor: ChangeCursor | null,
    observer: ChangeObserver<Value>,
): Unsubscribe {
    const ownerFilters = source.hasSingleOwner ? [] : [where('userId', '==', api.userId)];
    const orderedQuery = query(
        collection(api.firestore, source.collectionPath),
        ...ownerFilters,
        orderBy(source.timeField),
    );
    let isSubscribed = true;
    let unwatchQuery: Unsubscribe | undefined;

    api.sendRequest(() => findStartTime(orderedQuery, cursor))
        .then((startTime) => {
            if (!isSubscribed) return;
            unwatchQuery = watchChangesAfter(orderedQuery, startTime, source, observer);
        })
        .catch((error: unknown) => {
            if (isSubscribed) observer.onError(error);
        });

    return () => {
        isSubscribed = false;
        unwatchQuery?.();
    };
}
