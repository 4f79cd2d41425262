import { listPendingWrites, type PendingWrite, type RemoteSource } from '@/sync/community';

import type { AccountContext } from '../account-context';

/** Gives one evaluation of a query its values, and records the sources that it depends on. */
export class SourceReader {
    readonly sourcesByKey = new Map<string, RemoteSource>();
    /** The workouts of other users that the evaluation found visible. */
    readonly visibleWorkoutIds = new Set<string>();
    readonly pendingWrites: PendingWrite[];
    /** Less than `requestedPageCount` while a further page loads. */
    pageCount: number;

    constructor(
        readonly account: AccountContext,
        private readonly requestedPageCount: number = 1,
    ) {
        this.pendingWrites = listPendingWrites(account);
        this.pageCount = requestedPageCount;
    }

    /** Returns the value with the pending writes, or `undefined` until it is known. */
    readValue<Value>(source: RemoteSource<Value>): Value | undefined {
        this.sourcesByKey.set(source.key, source);
        return this.peekValue(source);
    }

    /** As `readValue`, but the query starts no listener for `source`. */
    peekValue<Value>(source: RemoteSource<Value>): Value | undefined {
        const snapshot = this.account.sources.getSnapshot(source);
        return snapshot && this.applyPendingWrites(source, snapshot.value);
    }

    /** Reads the requested pages, or the previous ones while those load, and sets `pageCount`. */
    readPages<Value>(getSource: (pageCount: number) => RemoteSource<Value>): Value | undefined {
        const value = this.readValue(getSource(this.requestedPageCount));
        if (value !== undefined || this.requestedPageCount === 1) return value;
        this.pageCount = this.requestedPageCount - 1;
        return this.readValue(getSource(this.pageCount));
    }

    applyPendingWrites<Value>({ applyWrite }: RemoteSource<Value>, value: Value): Value {
        return applyWrite ? this.pendingWrites.reduce(applyWrite, value) : value;
    }
}

/**
 * Omits the items that are hidden (`null`) or still loading (`undefined`). Returns `undefined` if
 * that leaves none while some are loading, so that a loading list does not look empty.
 */
export function collectKnownItems<Item>(items: (Item | null | undefined)[]): Item[] | undefined {
    const knownItems = items.filter((item) => item !== null && item !== undefined);
    return knownItems.length === 0 && items.includes(undefined) ? undefined : knownItems;
}
