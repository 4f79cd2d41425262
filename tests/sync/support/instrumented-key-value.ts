import { FakeKeyValue } from '../../../dev/fakeKeyValue';

/** Records each access, and can simulate the end of the process at a given write. */
export class InstrumentedKeyValue extends FakeKeyValue {
    /** At 0, every write and removal throws. */
    remainingWriteCount = Infinity;
    /** Items such as `set workout/<id>`. */
    accessLog = [];

    openStore(storeId) {
        const store = super.openStore(storeId);
        return {
            getString: (key) => {
                this.accessLog.push(`get ${key}`);
                return store.getString(key);
            },
            set: (key, value) => {
                this.recordWrite(`set ${key}`);
                store.set(key, value);
            },
            remove: (key) => {
                this.recordWrite(`remove ${key}`);
                store.remove(key);
            },
            getAllKeys: () => {
                this.accessLog.push('scan');
                return store.getAllKeys();
            },
            clearAll: () => {
                this.recordWrite('clear');
                store.clearAll();
            },
        };
    }

    listAccesses(prefix) {
        return this.accessLog.filter((access) => access.startsWith(prefix));
    }

    recordWrite(access) {
        if (this.remainingWriteCount === 0) throw new Error(`The process ended before ${access}`);
        this.remainingWriteCount--;
        this.accessLog.push(access);
    }
}
