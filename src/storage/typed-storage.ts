import { z } from 'zod';

import type { KeyValueService, KeyValueStore } from '@/services/key-value';
import { ListenerSet, type Unsubscribe } from '@/services/listeners';

export interface StoredFormat<Value> {
    /** The key prefix. It must not contain `/`. */
    name: string;
    version: number;
    schema: z.ZodType<Value>;
    /** `migrations[n]` converts a value of version `n` to version `n + 1`. */
    migrations?: Record<number, (value: unknown) => unknown>;
}

/** The id of a format that stores one value. */
const SINGLETON_ID = 'current';

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

export class StoredValueError extends Error {
    constructor(key: string, cause: unknown) {
        super(`Stored value with key "${key}" is unreadable`, { cause });
        this.name = 'StoredValueError';
    }
}

function parseStoredValue<Value>(format: StoredFormat<Value>, json: string): Value {
    let { version, value } = envelopeSchema.parse(JSON.parse(json));
    for (; version !== format.version; version++) {
        const migrateValue = format.migrations?.[version];
        if (!migrateValue) {
            throw new RangeError(`No migration from version ${version} to ${format.version}`);
        }
        value = migrateValue(value);
    }
    return format.schema.parse(value);
}

/** Stores versioned JSON under `<format name>/<id>` and validates it on each read. */
export class TypedStorage {
    private readonly listeners = new ListenerSet<[formatName: string]>();
    private isDestroyed = false;

    constructor(private readonly store: KeyValueStore) {}

    /** Returns `null` for an absent value. Throws `StoredValueError` for an unreadable one. */
    readValue<Value>(format: StoredFormat<Value>, id: string = SINGLETON_ID): Value | null {
        const key = `${format.name}/${id}`;
        const json = this.store.getString(key);
        if (json === undefined) return null;
        try {
            return parseStoredValue(format, json);
        } catch (error) {
            throw new StoredValueError(key, error);
        }
    }

    /** Returns `null` for an absent or unreadable value. An unreadable value stays stored. */
    tryReadValue<Value>(format: StoredFormat<Value>, id: string = SINGLETON_ID): Value | null {
        try {
            return this.readValue(format, id);
        } catch (error) {
            if (error instanceof StoredValueError) return null;
            throw error;
        }
    }

    /** Also true for an unreadable value. */
    hasValue(format: StoredFormat<unknown>, id: string = SINGLETON_ID): boolean {
        return this.store.getString(`${format.name}/${id}`) !== undefined;
    }

    writeValue<Value>(format: StoredFormat<Value>, value: Value, id: string = SINGLETON_ID): void {
        if (this.isDestroyed) return;
        this.store.set(`${format.name}/${id}`, JSON.stringify({ version: format.version, value }));
        this.listeners.notifyListeners(format.name);
    }

    removeValue(format: StoredFormat<unknown>, id: string = SINGLETON_ID): void {
        this.store.remove(`${format.name}/${id}`);
        this.listeners.notifyListeners(format.name);
    }

    /** Removes every value without notifying listeners. This instance ignores later writes. */
    destroyStore(): void {
        this.isDestroyed = true;
        this.store.clearAll();
    }

    /** Scans every key of the store, so the cost grows with the account's history. */
    listIds(format: StoredFormat<unknown>): string[] {
        const prefix = `${format.name}/`;
        return this.store
            .getAllKeys()
            .filter((key) => key.startsWith(prefix))
            .map((key) => key.slice(prefix.length));
    }

    /** Calls `listener` synchronously after each write and removal. */
    watchChanges(listener: (formatName: string) => void): Unsubscribe {
        return this.listeners.addListener(listener);
    }
}

/** Values that belong to the device, whichever account is signed in. */
export function openDeviceStorage(keyValue: KeyValueService): TypedStorage {
    return new TypedStorage(keyValue.openStore('device'));
}

/** Each account has its own store, so one account cannot read the values of another. */
export function openAccountStorage(keyValue: KeyValueService, userId: string): TypedStorage {
    return new TypedStorage(keyValue.openStore(`account-${userId}`));
}
