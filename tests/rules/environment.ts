import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
    connectFirestoreEmulator,
    doc,
    getFirestore,
    setLogLevel,
    writeBatch,
} from 'firebase/firestore';

import { getEmulatorSettings } from '../support/emulators';

/** Loads firestore.rules into a project of the test file's own, by default empty for each test. */
export function setUpRulesEnvironment({ shouldClearAfterEach = true } = {}) {
    const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
    const { host, firestorePort } = getEmulatorSettings().emulators;
    // One client for the file, because withSecurityRulesDisabled opens a connection at each call.
    const seedApp = initializeApp({ projectId }, projectId);
    const seedFirestore = getFirestore(seedApp);
    connectFirestoreEmulator(seedFirestore, host, firestorePort, { mockUserToken: 'owner' });
    let environment;
    const firestoreByUserId = new Map();

    beforeAll(async () => {
        // The SDK logs each denied write.
        setLogLevel('silent');
        const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
        environment = await initializeTestEnvironment({
            projectId,
            firestore: { host, port: firestorePort, rules },
        });
    });
    if (shouldClearAfterEach) afterEach(() => environment.clearFirestore());
    afterAll(() => Promise.all([environment.cleanup(), deleteApp(seedApp)]));

    /** Bypasses the rules. A value of `null` deletes the document. */
    function seedDocuments(fieldsByPath) {
        const batch = writeBatch(seedFirestore);
        for (const [documentPath, fields] of Object.entries(fieldsByPath)) {
            if (fields) batch.set(doc(seedFirestore, documentPath), fields);
            else batch.delete(doc(seedFirestore, documentPath));
        }
        return batch.commit();
    }

    return {
        /** A `userId` of `null` is signed out. */
        getFirestoreAs(userId) {
            if (!firestoreByUserId.has(userId)) {
                const context = userId
                    ? environment.authenticatedContext(userId)
                    : environment.unauthenticatedContext();
                firestoreByUserId.set(userId, context.firestore());
            }
            return firestoreByUserId.get(userId);
        },
        seedDocuments,
        seedDocument: (documentPath, fields) => seedDocuments({ [documentPath]: fields }),
    };
}

/** Resolves to `allowed` or `denied`, and rejects if `request` fails for another reason. */
export async function getOutcome(request) {
    try {
        await request;
        return 'allowed';
    } catch (error) {
        if (error.code === 'permission-denied') return 'denied';
        throw error;
    }
}
