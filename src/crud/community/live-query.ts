import { replaceEqualDeep } from '@tanstack/query-core';

import { combineSubscriptions, ListenerSet, type Unsubscribe } from '@/services/listeners';
import { profileFormat, workoutFormat } from '@/storage/formats';
import { evictSharedWorkout, evictUnwatchedWorkout, type RemoteSource } from '@/sync/community';

import type { AccountContext } from '../account-context';
import { SourceReader } from './source-reader';

export interface LiveQueryState<Value> {
    /** `undefined` until the cache or the server supplies it. */
    value: Value | undefined;
    /** A listener failed or timed out. Being offline is not an error. */
    hasError: boolean;
    hasMore: boolean;
}

/** An external store whose listeners run only while it has subscribers. The functions are bound. */
export interface LiveQuery<Value> {
    /** Returns the same object until the state changes. Unchanged parts keep their identity. */
    getState(): LiveQueryState<Value>;
    subscribe(listener: () => void): Unsubscribe;
    loadMore(): void;
    retry(): void;
}

export interface QueryResult<Value> {
    value: Value | undefined;
    hasMore?: boolean;
}

/** It must have no side effect. It runs again whenever a source that it read changes. */
type Selector<Value> = (reader: SourceReader) => QueryResult<Value>;

/** The local records that selectors read directly. */
const LOCAL_FORMAT_NAMES = [profileFormat.name, workoutFormat.name];

class SelectorQuery<Value> implements LiveQuery<Value> {
    private state: LiveQueryState<Value> = { value: undefined, hasError: false, hasMore: false };
    private readonly subscribers = new ListenerSet();
    private readonly subscriptionsByKey = new Map<
        string,
        { source: RemoteSource; unsubscribe: Unsubscribe }
    >();
    private unwatchLocalChanges: Unsubscribe | null = null;
    private visibleWorkoutIds = new Set<string>();
    private requestedPageCount = 1;
    private loadedPageCount = 1;
    private isRefreshScheduled = false;

    constructor(
        private readonly account: AccountContext,
        private readonly selectResult: Selector<Value>,
        private readonly cacheName: string | undefined,
    ) {}

    getState = (): LiveQueryState<Value> => {
        if (this.subscribers.size === 0) this.updateState();
        return this.state;
    };

    subscribe = (listener: () => void): Unsubscribe => {
        const removeSubscriber = this.subscribers.addListener(listener);
        this.unwatchLocalChanges ??= this.watchLocalChanges();
        this.refreshQuery();
        return () => {
            removeSubscriber();
            if (this.subscribers.size > 0) return;
            this.unwatchLocalChanges?.();
            this.unwatchLocalChanges = null;
            this.watchSources(new Map());
            // The registry stops the unused listeners in earlier microtasks.
            void Promise.resolve().then(() => this.evictUnwatchedWorkouts());
        };
    };

    loadMore = (): void => {
        if (!this.state.hasMore) return;
        this.requestedPageCount = this.loadedPageCount + 1;
        this.refreshQuery();
    };

    retry = (): void => {
        const { sources } = this.account;
        for (const { source } of this.subscriptionsByKey.values()) {
            if (sources.hasError(source)) sources.restartListener(source);
        }
        this.refreshQuery();
    };

    private refreshQuery = (): void => {
        if (this.subscribers.size === 0) return;
        const previousState = this.state;
        const reader = this.updateState();
        const cachedSources = this.cacheFirstPage(reader);
        this.watchSources(new Map([...reader.sourcesByKey, ...cachedSources]));
        this.evictHiddenWorkouts(reader);
        if (this.state !== previousState) this.subscribers.notifyListeners();
    };

    private updateState(): SourceReader {
        const reader = new SourceReader(this.account, this.requestedPageCount);
        const { value, hasMore = false } = this.selectResult(reader);
        const hasError = [...reader.sourcesByKey.values()].some((source) =>
            this.account.sources.hasError(source),
        );
        this.state = replaceEqualDeep(this.state, { value, hasError, hasMore });
        this.loadedPageCount = reader.pageCount;
        return reader;
    }

    /** Returns the cached sources, which stay watched when further pages are loaded. */
    private cacheFirstPage(reader: SourceReader): Map<string, RemoteSource> {
        if (this.cacheName === undefined) return new Map();
        let firstPageReader = reader;
        if (this.requestedPageCount > 1) {
            firstPageReader = new SourceReader(this.account);
            this.selectResult(firstPageReader);
        }
        this.account.sources.cacheSources(this.cacheName, [
            ...firstPageReader.sourcesByKey.values(),
        ]);
        return firstPageReader.sourcesByKey;
    }

    private watchSources(sourcesByKey: Map<string, RemoteSource>): void {
        for (const [key, source] of sourcesByKey) {
            if (this.subscriptionsByKey.has(key)) continue;
            const unsubscribe = this.account.sources.watchSource(source, this.refreshQuery);
            this.subscriptionsByKey.set(key, { source, unsubscribe });
        }
        for (const [key, { unsubscribe }] of this.subscriptionsByKey) {
            if (sourcesByKey.has(key)) continue;
            unsubscribe();
            this.subscriptionsByKey.delete(key);
        }
    }

    private evictHiddenWorkouts({ visibleWorkoutIds }: SourceReader): void {
        for (const workoutId of this.visibleWorkoutIds) {
            if (!visibleWorkoutIds.has(workoutId)) evictSharedWorkout(this.account, workoutId);
        }
        this.visibleWorkoutIds = visibleWorkoutIds;
    }

    private evictUnwatchedWorkouts(): void {
        this.visibleWorkoutIds.forEach((id) => evictUnwatchedWorkout(this.account, id));
    }

    private watchLocalChanges(): Unsubscribe {
        return combineSubscriptions(
            this.account.syncStore.subscribe(this.refreshQuery),
            this.account.storage.watchChanges((formatName) => {
                if (LOCAL_FORMAT_NAMES.includes(formatName)) this.scheduleRefresh();
            }),
        );
    }

    /** One local change is several storage writes, and a selector must not run between them. */
    private scheduleRefresh(): void {
        if (this.isRefreshScheduled) return;
        this.isRefreshScheduled = true;
        void Promise.resolve().then(() => {
            this.isRefreshScheduled = false;
            this.refreshQuery();
        });
    }
}

/** With `cacheName`, the sources of the first page are stored for offline use. */
export function createLiveQuery<Value>(
    account: AccountContext,
    selectResult: Selector<Value>,
    cacheName?: string,
): LiveQuery<Value> {
    return new SelectorQuery(account, selectResult, cacheName);
}
