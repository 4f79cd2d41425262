/** Synchronous persistent storage. A single `set` is atomic; there are no transactions. */
export interface KeyValueStore {
    getString(key: string): string | undefined;
    set(key: string, value: string): void;
    remove(key: string): void;
    getAllKeys(): string[];
    clearAll(): void;
}

export interface KeyValueService {
    openStore(storeId: string): KeyValueStore;
}
