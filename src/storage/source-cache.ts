import type { z } from 'zod';

import { sourceKeysFormat, sourceSnapshotFormat } from './formats';
import type { TypedStorage } from './typed-storage';

export interface SourceSnapshot<Value> {
    value: Value;
    /** When the server last reported the value. */
    updatedAtMs: number;
}

/**
 * The stored snapshots of remote sources. Each cached query lists the keys that it reads, and a
 * snapshot is removed with the last reference to its key, which bounds the cache.
 */
export class SourceCache {
    private keysByQueryName: Record<string, string[]>;

    constructor(private readonly storage: TypedStorage) {
        this.keysByQueryName = storage.tryReadValue(sourceKeysFormat) ?? {};
    }

    listKeys(queryName: string): string[] {
        return this.keysByQueryName[queryName] ?? [];
    }

    hasKey(key: string): boolean {
        return Object.values(this.keysByQueryName).some((keys) => keys.includes(key));
    }

    setKeys(queryName: string, keys: string[]): void {
        const previousKeys = this.listKeys(queryName);
        if (keys.join() === previousKeys.join()) return;

        this.keysByQueryName = { ...this.keysByQueryName, [queryName]: keys };
        this.attemptWrite(() => {
            for (const key of previousKeys) {
                if (!this.hasKey(key)) this.storage.removeValue(sourceSnapshotFormat, key);
            }
            this.storage.writeValue(sourceKeysFormat, this.keysByQueryName);
        });
    }

    /** Returns `undefined` for an absent or unreadable snapshot. */
    readSnapshot<Value>(key: string, schema: z.ZodType<Value>): SourceSnapshot<Value> | undefined {
        const snapshot = this.storage.tryReadValue(sourceSnapshotFormat, key);
        if (!snapshot) return undefined;
        const result = schema.safeParse(snapshot.value);
        return result.success ? { ...snapshot, value: result.data } : undefined;
    }

    writeSnapshot(key: string, snapshot: SourceSnapshot<unknown>): void {
        this.attemptWrite(() => this.storage.writeValue(sourceSnapshotFormat, snapshot, key));
    }

    /** A full disk must not prevent a query from showing what the server sent. */
    private attemptWrite(writeValues: () => void): void {
        try {
            writeValues();
        } catch (error) {
            console.warn('Writing the source cache failed', error);
        }
    }
}
