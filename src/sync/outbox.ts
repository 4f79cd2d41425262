import { isRefusal } from '@/api/api-error';

import { getRetryDelayMs } from './backoff';
import type { Operation, OperationContext, OutboxQueue } from './operation';
import { OutboxEntries, type OutboxEntry } from './outbox-entries';
import type { OutboxState } from './sync-store';

/** More parallel uploads would divide a slow connection until each one times out. */
const MAX_CONCURRENT_SEND_COUNT = 4;

export interface OutboxOptions {
    context: OperationContext;
    operations: Operation[];
    onStateChange(state: OutboxState): void;
    /** Called after refused entries are dismissed. */
    onDismiss(): void;
}

function getOutboxState(entries: OutboxEntry[]): OutboxState {
    const pendingEntries = entries.filter(
        ({ isRefused, queue }) => !isRefused && !queue.isUncounted,
    );
    const workoutIds = pendingEntries.flatMap(({ queue }) => queue.workoutId ?? []);
    return {
        pendingWorkoutIds: [...new Set(workoutIds)],
        pendingCount: pendingEntries.length,
        refusedEntries: entries
            .filter(({ isRefused }) => isRefused)
            .map(({ id, queue, operation }) => ({
                id,
                workoutId: queue.workoutId,
                isDismissible: !operation.isRequired,
            })),
    };
}

/**
 * Sends the persisted writes of one account. Only the first entry of a queue is sent, so a
 * failing or refused entry delays its own queue and no other.
 */
export class Outbox {
    private readonly entries: OutboxEntries;
    private readonly inFlightQueueKeys = new Set<string>();
    private readonly failureCountsById = new Map<string, number>();
    private readonly retryTimersById = new Map<string, ReturnType<typeof setTimeout>>();
    private isSendingMedia = false;
    private isOnline = false;
    private isDisposed = false;

    constructor(private readonly options: OutboxOptions) {
        this.entries = new OutboxEntries(options.context.storage, options.operations);
        this.processEntries();
    }

    /** False after `dispose`, when another outbox can own the stored entries. */
    get isOpen(): boolean {
        return !this.isDisposed;
    }

    /**
     * The entry is persisted when this returns. Throws for an invalid `payload`. `isSuperseded`
     * selects earlier payloads of the same operation and queue to remove.
     */
    enqueueEntry<Payload>(
        operation: Operation<Payload>,
        payload: NoInfer<Payload>,
        isSuperseded?: (earlierPayload: Payload) => boolean,
    ): void {
        const validPayload = operation.payloadSchema.parse(payload);
        const supersededEntries = this.listQueueEntries(operation.getQueue(validPayload)).filter(
            (entry) =>
                operation.supersedesQueue ||
                (entry.operation === operation && isSuperseded?.(entry.payload as Payload)),
        );
        this.entries.addEntry(operation, validPayload);
        this.removeEntries(supersededEntries);
        this.publishState();
        // sendPayload can read the local value, which the caller writes after this returns.
        void Promise.resolve().then(() => this.processEntries());
    }

    /** If `writeValues` throws, removes the entries that it enqueued, before any is sent. */
    runWithRollback(writeValues: () => void): void {
        const earlierIds = new Set(this.entries.listEntries().map(({ id }) => id));
        try {
            writeValues();
        } catch (error) {
            const newEntries = this.entries.listEntries().filter(({ id }) => !earlierIds.has(id));
            this.removeEntries(newEntries.reverse());
            this.publishState();
            throw error;
        }
    }

    /** The unacknowledged payloads of `operation`, oldest first. */
    listPayloads<Payload>(operation: Operation<Payload>): Payload[] {
        return this.entries
            .listEntries()
            .filter((entry) => entry.operation === operation)
            .map((entry) => entry.payload as Payload);
    }

    hasUnreadableEntries(): boolean {
        return this.entries.hasUnreadableEntries();
    }

    /** True if `queue` has entries and no refusal blocks them. */
    isQueuePending(queue: OutboxQueue): boolean {
        const entries = this.listQueueEntries(queue);
        return entries.length > 0 && !entries[0].isRefused;
    }

    /** For a record that no longer exists. A request in flight is not cancelled. */
    clearQueue(queue: OutboxQueue): void {
        this.removeEntries(this.listQueueEntries(queue));
        this.processEntries();
    }

    setOnline(isOnline: boolean): void {
        this.isOnline = isOnline;
        this.resetBackoff();
    }

    /** Sends the entries that are waiting for a retry at once. */
    resetBackoff(): void {
        this.cancelRetries();
        this.processEntries();
    }

    retryRefusedEntries(): void {
        for (const entry of this.listRefusedEntries()) this.entries.setRefused(entry, false);
        this.processEntries();
    }

    dismissRefusedEntries(): void {
        const refusedEntries = this.listRefusedEntries().filter(
            ({ operation }) => !operation.isRequired,
        );
        for (const { operation, payload } of refusedEntries) {
            operation.onDismiss?.(this.options.context, payload);
        }
        this.removeEntries(refusedEntries);
        this.processEntries();
        this.options.onDismiss();
    }

    /** Entries stay stored, including those in flight, whose outcome is then ignored. */
    dispose(): void {
        this.isDisposed = true;
        this.cancelRetries();
    }

    private listQueueEntries({ key }: OutboxQueue): OutboxEntry[] {
        return this.entries.listEntries().filter(({ queue }) => queue.key === key);
    }

    private listRefusedEntries(): OutboxEntry[] {
        return this.entries.listEntries().filter(({ isRefused }) => isRefused);
    }

    private removeEntries(entries: OutboxEntry[]): void {
        for (const { id } of entries) this.entries.removeEntry(id);
    }

    private processEntries(): void {
        if (this.isDisposed) return;
        const visitedQueueKeys = new Set<string>();
        for (const entry of this.entries.listEntries()) {
            if (!visitedQueueKeys.has(entry.queue.key) && this.canSend(entry))
                this.startSend(entry);
            visitedQueueKeys.add(entry.queue.key);
        }
        this.publishState();
    }

    private publishState(): void {
        this.options.onStateChange(getOutboxState(this.entries.listEntries()));
    }

    private canSend({ id, operation, payload, queue, isRefused }: OutboxEntry): boolean {
        const prerequisiteQueues = operation.listPrerequisiteQueues?.(payload) ?? [];
        return (
            !isRefused &&
            (this.isOnline || !queue.requiresNetwork) &&
            !this.retryTimersById.has(id) &&
            !this.inFlightQueueKeys.has(queue.key) &&
            !(queue.isMedia && this.isSendingMedia) &&
            this.inFlightQueueKeys.size < MAX_CONCURRENT_SEND_COUNT &&
            prerequisiteQueues.every((other) => this.listQueueEntries(other).length === 0)
        );
    }

    private startSend(entry: OutboxEntry): void {
        this.inFlightQueueKeys.add(entry.queue.key);
        if (entry.queue.isMedia) this.isSendingMedia = true;
        void this.sendEntry(entry)
            .catch(() => this.scheduleRetry(entry))
            .finally(() => {
                this.inFlightQueueKeys.delete(entry.queue.key);
                if (entry.queue.isMedia) this.isSendingMedia = false;
                this.processEntries();
            });
    }

    /** Rejects if the entry must be sent again. */
    private async sendEntry(entry: OutboxEntry): Promise<void> {
        try {
            await entry.operation.sendPayload(this.options.context, entry.payload);
            if (this.isActive(entry)) this.entries.removeEntry(entry.id);
        } catch (error) {
            if (!isRefusal(error)) throw error;
            if (this.isActive(entry)) this.entries.setRefused(entry, true);
        }
    }

    /** An entry can be superseded, and the outbox disposed, while a request is in flight. */
    private isActive({ id }: OutboxEntry): boolean {
        return !this.isDisposed && this.entries.hasEntry(id);
    }

    private scheduleRetry(entry: OutboxEntry): void {
        if (!this.isActive(entry)) return;
        const failureCount = (this.failureCountsById.get(entry.id) ?? 0) + 1;
        const timer = setTimeout(() => {
            this.retryTimersById.delete(entry.id);
            this.processEntries();
        }, getRetryDelayMs(failureCount));
        this.failureCountsById.set(entry.id, failureCount);
        this.retryTimersById.set(entry.id, timer);
    }

    private cancelRetries(): void {
        this.retryTimersById.forEach((timer) => clearTimeout(timer));
        this.retryTimersById.clear();
        this.failureCountsById.clear();
    }
}
