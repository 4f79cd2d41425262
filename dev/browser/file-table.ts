import type { FakeFileTable } from '../fakeFiles';

const DATABASE_NAME = 'unweary-dev-files';
const STORE_NAME = 'files';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });
}

/** Keeps files in IndexedDB, because six queued photos can exceed the quota of localStorage. */
export function openBrowserFileTable(): FakeFileTable {
    const openRequest = indexedDB.open(DATABASE_NAME);
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
    const database = waitForRequest(openRequest);

    async function sendRequest<Result>(
        createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
    ): Promise<Result> {
        const transaction = (await database).transaction(STORE_NAME, 'readwrite');
        return waitForRequest(createRequest(transaction.objectStore(STORE_NAME)));
    }

    return {
        get: (path) => sendRequest((store) => store.get(path)),
        set: (path, file) => sendRequest((store) => store.put(file, path)),
        delete: (path) => sendRequest((store) => store.delete(path)),
        keys: async () => (await sendRequest((store) => store.getAllKeys())).map(String),
    };
}
