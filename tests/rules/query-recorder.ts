// Stand-ins for both Firestore SDKs that record each query and return no documents.

const DOCUMENT_ID_PATH = '__name__';
const EMPTY_SNAPSHOT = { docs: [], size: 0, empty: true, exists: false, data: () => undefined };

export const recordedQueries = [];
/** The stack trace of each `where` and `orderBy` call. */
export const recordedStacks = [];

function where(fieldPath, operator) {
    recordedStacks.push(new Error().stack);
    return { fieldPath: String(fieldPath), operator };
}

function orderBy(fieldPath, direction = 'asc') {
    recordedStacks.push(new Error().stack);
    return {
        fieldPath: String(fieldPath),
        order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
    };
}

function createQuery(collectionId, queryScope, constraints = []) {
    const query = {
        addConstraints: (...added) =>
            createQuery(collectionId, queryScope, [...constraints, ...added]),
        where: (fieldPath, operator) => query.addConstraints(where(fieldPath, operator)),
        orderBy: (fieldPath, direction) => query.addConstraints(orderBy(fieldPath, direction)),
        limit: () => query,
        select: () => query,
        async get() {
            recordedQueries.push({
                collectionId,
                queryScope,
                filters: constraints.filter(
                    ({ operator, fieldPath }) => operator && fieldPath !== DOCUMENT_ID_PATH,
                ),
                orders: constraints.filter(({ order }) => order),
            });
            return EMPTY_SNAPSHOT;
        },
    };
    return query;
}

function createDocumentRef() {
    return {
        collection: createCollectionRef,
        get: async () => EMPTY_SNAPSHOT,
        delete: async () => {},
    };
}

function createCollectionRef(collectionPath) {
    return {
        ...createQuery(collectionPath.split('/').at(-1), 'COLLECTION'),
        doc: createDocumentRef,
    };
}

export const adminFirestore = {
    collection: createCollectionRef,
    collectionGroup: (collectionId) => createQuery(collectionId, 'COLLECTION_GROUP'),
    doc: createDocumentRef,
    recursiveDelete: async () => {},
    runTransaction: (update) =>
        update({ get: (target) => target.get(), set: () => {}, delete: () => {} }),
};

/** Replaces the module `firebase/firestore`. */
export const clientSdk = {
    FieldPath: class {
        constructor(...segments) {
            this.toString = () => segments.join('.');
        }
    },
    Timestamp: class {},
    collection: (_firestore, ...segments) => createCollectionRef(segments.join('/')),
    documentId: () => DOCUMENT_ID_PATH,
    query: (baseQuery, ...constraints) => baseQuery.addConstraints(...constraints),
    where,
    orderBy,
    limit: () => ({}),
    startAfter: () => ({}),
    getDocsFromServer: (query) => query.get(),
    onSnapshot(query) {
        void query.get();
        return () => {};
    },
};
