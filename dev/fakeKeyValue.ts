import type { KeyValueService, KeyValueStore } from '@/services/key-value';

export class FakeKeyValue implements KeyValueService {
    /** While true, every `set` throws. */
    isDiskFull = false;

    private readonly valuesByStoreId = new Map<string, Map<string, string>>();

    openStore(storeId: string): KeyValueStore {
        const values = this.valuesByStoreId.get(storeId) ?? new Map<string, string>();
        this.valuesByStoreId.set(storeId, values);
        return {
            getString: (key) => values.get(key),
            set: (key, value) => {
                if (this.isDiskFull) throw new Error(`No disk space to set key "${key}"`);
                values.set(key, value);
            },
            remove: (key) => {
                values.delete(key);
            },
            getAllKeys: () => [...values.keys()],
            clearAll: () => values.clear(),
        };
    }
}
