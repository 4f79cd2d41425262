import { outboxEntryFormat, outboxIndexFormat } from '@/storage/formats';
import { StoredValueError, type TypedStorage } from '@/storage/typed-storage';

import type { Operation, OutboxQueue } from './operation';

export interface OutboxEntry {
    /** A sequence number. */
    readonly id: string;
    readonly operation: Operation;
    readonly payload: unknown;
    readonly queue: OutboxQueue;
    readonly isRefused: boolean;
}

function readEntryIds(storage: TypedStorage): string[] {
    try {
        const ids = storage.readValue(outboxIndexFormat) ?? [];
        return ids.filter((id) => storage.hasValue(outboxEntryFormat, id));
    } catch (error) {
        if (!(error instanceof StoredValueError)) throw error;
        return storage
            .listIds(outboxEntryFormat)
            .sort((first, second) => Number(first) - Number(second));
    }
}

/**
 * The persisted entries of an outbox. An id enters the index before its entry is written and
 * leaves at the first `addEntry` after its removal, so the index lists every entry even if the
 * process ends between two writes.
 */
export class OutboxEntries {
    /** In order of creation. `null` is an unreadable entry, which stays stored. */
    private readonly entriesById = new Map<string, OutboxEntry | null>();
    private lastSequenceNumber: number;

    constructor(
        private readonly storage: TypedStorage,
        private readonly operations: Operation[],
    ) {
        const ids = readEntryIds(storage);
        for (const id of ids) this.entriesById.set(id, this.readEntry(id));
        this.lastSequenceNumber = Number(ids.at(-1) ?? 0);
    }

    /** Oldest first. */
    listEntries(): OutboxEntry[] {
        return [...this.entriesById.values()].filter((entry) => entry !== null);
    }

    hasUnreadableEntries(): boolean {
        return [...this.entriesById.values()].includes(null);
    }

    hasEntry(id: string): boolean {
        return this.entriesById.has(id);
    }

    addEntry(operation: Operation, payload: unknown): OutboxEntry {
        if (!this.operations.includes(operation)) {
            throw new RangeError(`Operation type ${operation.type} is not registered`);
        }
        const id = String(++this.lastSequenceNumber);
        const entry = {
            id,
            operation,
            payload,
            queue: operation.getQueue(payload),
            isRefused: false,
        };
        this.storage.writeValue(outboxIndexFormat, [...this.entriesById.keys(), id]);
        this.writeEntry(entry);
        return entry;
    }

    setRefused(entry: OutboxEntry, isRefused: boolean): void {
        this.writeEntry({ ...entry, isRefused });
    }

    /** Writes no value, so that a full disk cannot fail a rollback. */
    removeEntry(id: string): void {
        this.storage.removeValue(outboxEntryFormat, id);
        this.entriesById.delete(id);
    }

    private readEntry(id: string): OutboxEntry | null {
        const storedEntry = this.storage.tryReadValue(outboxEntryFormat, id);
        const operation = this.operations.find(({ type }) => type === storedEntry?.type);
        if (!storedEntry || !operation) return null;

        const { success, data: payload } = operation.payloadSchema.safeParse(storedEntry.payload);
        if (!success) return null;
        const { isRefused } = storedEntry;
        return { id, operation, payload, queue: operation.getQueue(payload), isRefused };
    }

    private writeEntry(entry: OutboxEntry): void {
        const { id, operation, payload, isRefused } = entry;
        this.storage.writeValue(
            outboxEntryFormat,
            { type: operation.type, payload, isRefused },
            id,
        );
        this.entriesById.set(id, entry);
    }
}
