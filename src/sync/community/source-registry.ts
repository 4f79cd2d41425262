import type { AccountApi } from '@/api';
import type { ClockService } from '@/services/clock';
import type { Unsubscribe } from '@/services/listeners';
import type { SourceCache, SourceSnapshot } from '@/storage/source-cache';

import type { RemoteSource } from './remote-source';
import { SourceListener } from './source-listener';
import type { PendingWrite } from './writes';

/** Runs one listener for each source that has subscribers, while the device is online. */
export class SourceRegistry {
    isOnline = false;
    private isDisposed = false;
    private readonly listenersByKey = new Map<string, SourceListener>();

    constructor(
        private readonly api: AccountApi,
        readonly cache: SourceCache,
        private readonly clock: ClockService,
    ) {}

    /** The server's latest known state, from the listener or else the cache. */
    getSnapshot<Value>(source: RemoteSource<Value>): SourceSnapshot<Value> | undefined {
        const listener = this.listenersByKey.get(source.key) as SourceListener<Value> | undefined;
        if (listener) return listener.snapshot;

        const { key, schema, initialValue } = source;
        const snapshot = this.isStored(source) ? this.cache.readSnapshot(key, schema) : undefined;
        if (snapshot || initialValue === undefined) return snapshot;
        return { value: initialValue, updatedAtMs: 0 };
    }

    isWatched({ key }: RemoteSource): boolean {
        return this.listenersByKey.has(key);
    }

    hasError({ key }: RemoteSource): boolean {
        return this.listenersByKey.get(key)?.hasError ?? false;
    }

    watchSource(source: RemoteSource, onChange: () => void): Unsubscribe {
        const listener = this.listenersByKey.get(source.key) ?? this.addListener(source);
        const removeSubscriber = listener.subscribers.addListener(onChange);
        listener.setOnline(this.isOnline);
        return () => {
            removeSubscriber();
            // One change can move a source from one query to another, which then keeps its value.
            void Promise.resolve().then(() => this.removeUnusedListener(source));
        };
    }

    restartListener({ key }: RemoteSource): void {
        const listener = this.listenersByKey.get(key);
        listener?.stopListening();
        listener?.setOnline(this.isOnline);
    }

    /** Replaces the sources that are stored for `queryName`. */
    cacheSources(queryName: string, sources: RemoteSource[]): void {
        if (this.isDisposed) return;
        const newSources = sources.filter((source) => !this.isStored(source));
        this.cache.setKeys(
            queryName,
            sources.filter((source) => !source.isAlwaysStored).map(({ key }) => key),
        );
        for (const source of newSources) {
            const snapshot = this.getSnapshot(source);
            if (snapshot) this.cache.writeSnapshot(source.key, snapshot);
        }
    }

    /**
     * Keeps a write visible between its acknowledgement and the listener's next snapshot. Call it
     * before the request, and call the returned function after the acknowledgement. That function
     * applies the write to `storedSources` and to each watched source without a newer snapshot.
     */
    beginWrite(storedSources: RemoteSource[]): (write: PendingWrite) => void {
        const initialValueCounts = new Map(
            [...this.listenersByKey.values()].map((listener) => [listener, listener.valueCount]),
        );
        return (write) => {
            const staleSources = [...this.listenersByKey.values()]
                .filter(
                    (listener) => listener.valueCount === (initialValueCounts.get(listener) ?? 0),
                )
                .map(({ source }) => source);
            const unwatchedSources = storedSources.filter((source) => !this.isWatched(source));
            for (const source of [...staleSources, ...unwatchedSources])
                this.applyWrite(source, write);
        };
    }

    setOnline(isOnline: boolean): void {
        this.isOnline = isOnline;
        const listeners = [...this.listenersByKey.values()];
        listeners.forEach((listener) => listener.setOnline(isOnline));
        listeners.forEach(({ subscribers }) => subscribers.notifyListeners());
    }

    dispose(): void {
        this.isDisposed = true;
        this.isOnline = false;
        this.listenersByKey.forEach((listener) => listener.stopListening());
    }

    private isStored({ key, isAlwaysStored }: RemoteSource): boolean {
        return isAlwaysStored || this.cache.hasKey(key);
    }

    private addListener(source: RemoteSource): SourceListener {
        const listener = new SourceListener(this.api, source, this.getSnapshot(source), (value) =>
            this.setSnapshot(source, { value, updatedAtMs: this.clock.getWallTimeMs() }),
        );
        this.listenersByKey.set(source.key, listener);
        return listener;
    }

    private removeUnusedListener({ key }: RemoteSource): void {
        const listener = this.listenersByKey.get(key);
        if (!listener || listener.subscribers.size > 0) return;
        listener.stopListening();
        this.listenersByKey.delete(key);
    }

    private applyWrite(source: RemoteSource, write: PendingWrite): void {
        const snapshot = this.getSnapshot(source);
        if (this.isDisposed || !snapshot || !source.applyWrite) return;
        const value = source.applyWrite(snapshot.value, write);
        if (value !== snapshot.value) this.setSnapshot(source, { ...snapshot, value });
    }

    private setSnapshot(source: RemoteSource, snapshot: SourceSnapshot<unknown>): void {
        if (this.isStored(source)) this.cache.writeSnapshot(source.key, snapshot);
        const listener = this.listenersByKey.get(source.key);
        if (!listener) return;
        listener.snapshot = snapshot;
        listener.subscribers.notifyListeners();
    }
}
