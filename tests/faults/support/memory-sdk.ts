/** The functions of the Firebase SDK that a session calls, implemented on `memoryServer`. */
import { dirname } from 'node:path/posix';

import { memoryServer, SERVER_TIMESTAMP } from './memory-server';

const EMAIL_KEY = 'email';

function ignoreCall() {}

export {
    ignoreCall as connectAuthEmulator,
    ignoreCall as connectFirestoreEmulator,
    ignoreCall as connectFunctionsEmulator,
    ignoreCall as deleteApp,
    ignoreCall as disableNetwork,
    ignoreCall as enableNetwork,
};

export const getApps = () => [];
export const initializeApp = () => ({ auth: null, snapshotQueue: [] });
export const getFirestore = (app) => app;
export const getFunctions = (app) => app;
export const getReactNativePersistence = (storage) => storage;
export const onIdTokenChanged = () => ignoreCall;

function createUser(email) {
    if (email === null) return null;
    return { uid: email.split('@')[0], email, providerData: [], getIdToken: async () => 'token' };
}

function setUser(auth, email) {
    auth.currentUser = createUser(email);
    auth.listeners.forEach((listener) => listener(auth.currentUser));
}

export function initializeAuth(app, { persistence }) {
    const ready = persistence.getItem(EMAIL_KEY).then((email) => setUser(app.auth, email));
    app.auth = {
        currentUser: null,
        persistence,
        listeners: new Set(),
        authStateReady: () => ready,
    };
    return app.auth;
}

export function onAuthStateChanged(auth, listener) {
    auth.listeners.add(listener);
    return () => auth.listeners.delete(listener);
}

export async function signInWithEmailAndPassword(auth, email) {
    await auth.persistence.setItem(EMAIL_KEY, email);
    setUser(auth, email);
}

export { signInWithEmailAndPassword as createUserWithEmailAndPassword };

export async function signOut(auth) {
    await auth.persistence.removeItem(EMAIL_KEY);
    setUser(auth, null);
}

export function httpsCallable(app, name) {
    if (name !== 'deleteWorkout') throw new RangeError(`Callable ${name} is not implemented`);
    return async ({ workoutId }) => {
        const { uid } = app.auth.currentUser;
        await memoryServer.sendRequest(() => memoryServer.deleteWorkout(uid, workoutId));
        return { data: null };
    };
}

export class Timestamp {
    constructor(seconds, nanoseconds) {
        Object.assign(this, { seconds, nanoseconds });
    }
}

export const serverTimestamp = () => SERVER_TIMESTAMP;

/** `parent` is a reference or the result of `getFirestore`. */
export function doc(parent, ...segments) {
    if (!parent.path) return { app: parent, path: segments.join('/') };
    return { app: parent.app, path: [parent.path, ...segments].join('/') };
}

export { doc as collection };

export const query = (source, ...constraints) => Object.assign({}, source, ...constraints);
export const where = (field, _operator, value) => ({ filter: { field, value } });
export const orderBy = (timeField) => ({ timeField });
export const startAfter = ({ seconds }) => ({ startSec: seconds });
export const endAt = ({ seconds }) => ({ endSec: seconds });

function createDocumentSnapshot(ref, document) {
    return {
        ref,
        id: ref.path.split('/').at(-1),
        version: document?.version,
        metadata: { fromCache: false },
        exists: () => document !== undefined,
        data: () => document?.fields,
        get: (field) => document?.fields[field],
    };
}

export async function getDocFromServer(ref) {
    const { uid } = ref.app.auth.currentUser;
    const document = await memoryServer.sendRequest(() => memoryServer.readDocument(uid, ref.path));
    return createDocumentSnapshot(ref, document);
}

function runQuery({ app, path, filter, timeField, startSec, endSec = Infinity }) {
    const getTimeSec = (snapshot) => snapshot.get(timeField).seconds;
    return [...memoryServer.documents]
        .filter(([documentPath]) => dirname(documentPath) === path)
        .map(([documentPath, document]) => createDocumentSnapshot(doc(app, documentPath), document))
        .filter((snapshot) => !filter || snapshot.get(filter.field) === filter.value)
        .filter((snapshot) => getTimeSec(snapshot) > startSec && getTimeSec(snapshot) <= endSec)
        .sort((first, second) => getTimeSec(first) - getTimeSec(second));
}

export async function getCountFromServer(target) {
    const count = await memoryServer.sendRequest(() => runQuery(target).length);
    return { data: () => ({ count }) };
}

function createQuerySnapshot(docs, changedDocs) {
    return {
        docs,
        metadata: { fromCache: false },
        docChanges: () => changedDocs.map((snapshot) => ({ doc: snapshot })),
    };
}

/** A snapshot can be stale on arrival, but the snapshots of one client arrive in order. */
export function onSnapshot(target, _options, observer) {
    const handleSnapshot = observer.next ?? observer;
    const { app, path } = target;
    const isQuery = 'timeField' in target;
    let previousDocs = null;

    function queueSnapshot() {
        const docs = isQuery
            ? runQuery(target)
            : [createDocumentSnapshot(target, memoryServer.documents.get(path))];
        const changedDocs = docs.filter(
            ({ id, version }) =>
                !previousDocs?.some(
                    (previous) => previous.id === id && previous.version === version,
                ),
        );
        if (changedDocs.length === 0 && docs.length === previousDocs?.length) return;
        previousDocs = docs;

        app.snapshotQueue.push(() => {
            if (!memoryServer.commitListeners.has(queueSnapshot)) return;
            handleSnapshot(isQuery ? createQuerySnapshot(docs, changedDocs) : docs[0]);
        });
        memoryServer.messages.push(() => app.snapshotQueue.shift()());
    }

    memoryServer.commitListeners.add(queueSnapshot);
    queueSnapshot();
    return () => memoryServer.commitListeners.delete(queueSnapshot);
}

export async function runTransaction(app, updateDocuments) {
    const { uid } = app.auth.currentUser;
    const reads = new Map();
    const writes = [];
    const result = await updateDocuments({
        async get(ref) {
            const document = await memoryServer.sendRequest(() =>
                memoryServer.readDocument(uid, ref.path),
            );
            reads.set(ref.path, document);
            return createDocumentSnapshot(ref, document);
        },
        set: ({ path }, fields) => writes.push({ path, fields }),
        update: ({ path }, patch) =>
            writes.push({ path, fields: { ...reads.get(path).fields, ...patch } }),
    });
    await memoryServer.sendRequest(() => memoryServer.commitWrites(writes, reads));
    return result;
}
