/** The storage of one process. `stores` is the disk: a map of values for each store id. */
export class FaultyKeyValue {
    /** `{ type: 'crash' | 'fullDisk', writeCount }`, which occurs after `writeCount` writes. */
    fault = null;
    hasFaultOccurred = false;
    isTerminated = false;
    writeCount = 0;

    constructor(stores, onTerminate) {
        this.onTerminate = onTerminate;
        this.stores = stores;
    }

    setFault(fault) {
        this.fault = fault;
        this.hasFaultOccurred = false;
        this.writeCount = 0;
    }

    /** Later writes go to a copy, so that no `catch` or `finally` block can reach the disk. */
    terminateProcess() {
        this.isTerminated = true;
        this.stores = new Map([...this.stores].map(([id, values]) => [id, new Map(values)]));
        this.onTerminate();
    }

    openStore(storeId) {
        if (!this.stores.has(storeId)) this.stores.set(storeId, new Map());
        const getValues = () => this.stores.get(storeId);
        return {
            getString: (key) => getValues().get(key),
            getAllKeys: () => [...getValues().keys()],
            set: (key, value) => {
                this.countWrite();
                if (this.hasFaultOccurred && this.fault.type === 'fullDisk') {
                    throw new Error(`No disk space to set key "${key}"`);
                }
                getValues().set(key, value);
            },
            remove: (key) => {
                this.countWrite();
                getValues().delete(key);
            },
            clearAll: () => getValues().clear(),
        };
    }

    countWrite() {
        if (this.writeCount++ !== this.fault?.writeCount) return;
        this.hasFaultOccurred = true;
        if (this.fault.type === 'crash') this.terminateProcess();
    }
}
