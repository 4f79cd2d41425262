import type { Unsubscribe } from '@/services/listeners';

import { getRetryDelayMs } from './backoff';

export interface ListenerEvents {
    /** A snapshot from the server has been stored. */
    onSynced(): void;
    onError(error: unknown): void;
}

/** Keeps a subscription alive: Firestore ends a listener at its first error. */
export class RestartingListener {
    private unsubscribe: Unsubscribe | null = null;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;
    private failureCount = 0;

    constructor(private readonly subscribe: (events: ListenerEvents) => Unsubscribe) {}

    /** Idempotent. Ends a wait for a retry. */
    startListening(): void {
        clearTimeout(this.retryTimer);
        this.unsubscribe ??= this.subscribe({
            onSynced: () => {
                this.failureCount = 0;
            },
            onError: () => this.scheduleRestart(),
        });
    }

    stopListening(): void {
        clearTimeout(this.retryTimer);
        this.unsubscribe?.();
        this.unsubscribe = null;
    }

    private scheduleRestart(): void {
        this.stopListening();
        this.failureCount++;
        this.retryTimer = setTimeout(
            () => this.startListening(),
            getRetryDelayMs(this.failureCount),
        );
    }
}
