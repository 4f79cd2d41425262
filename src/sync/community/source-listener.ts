import { type AccountApi, isRefusal } from '@/api';
import { ListenerSet, type Unsubscribe } from '@/services/listeners';
import type { SourceSnapshot } from '@/storage/source-cache';

import { type ListenerEvents, RestartingListener } from '../restarting-listener';
import type { RemoteSource } from './remote-source';

/** Firestore reports no error for an unreachable server. */
const FIRST_VALUE_TIMEOUT_MS = 30_000;

/** The Firestore listener and the state of a source that has subscribers. */
export class SourceListener<Value = unknown> {
    readonly subscribers = new ListenerSet();
    /** The number of values that the server has reported. */
    valueCount = 0;
    hasError = false;
    private readonly listener = new RestartingListener((events) => this.watchSource(events));

    constructor(
        private readonly api: AccountApi,
        readonly source: RemoteSource<Value>,
        public snapshot: SourceSnapshot<Value> | undefined,
        private readonly onValue: (value: unknown) => void,
    ) {}

    /** Going online also ends a wait for a retry. */
    setOnline(isOnline: boolean): void {
        if (isOnline) this.listener.startListening();
        else this.stopListening();
    }

    stopListening(): void {
        this.listener.stopListening();
        this.hasError = false;
    }

    private watchSource(events: ListenerEvents): Unsubscribe {
        const timer = setTimeout(() => this.reportError(), FIRST_VALUE_TIMEOUT_MS);
        const unwatchValue = this.source.watchValue(this.api, {
            onValue: (value) => {
                clearTimeout(timer);
                events.onSynced();
                this.reportValue(value);
            },
            onError: (error) => {
                // A refused listener restarts too, because access can be granted again.
                events.onError(error);
                const { refusedValue } = this.source;
                if (isRefusal(error) && refusedValue !== undefined) this.reportValue(refusedValue);
                else this.reportError();
            },
        });
        return () => {
            clearTimeout(timer);
            unwatchValue();
        };
    }

    private reportValue(value: Value): void {
        this.hasError = false;
        this.valueCount++;
        this.onValue(value);
    }

    private reportError(): void {
        this.hasError = true;
        this.subscribers.notifyListeners();
    }
}
