import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { getEmulatorSettings } from '../support/emulators';

/** Loads firestore.rules into a project of the test file's own, which is empty for each test. */
export function setUpRulesEnvironment() {
    let environment;
    const firestoreByUserId = new Map();

    beforeAll(async () => {
        // The SDK logs each denied write.
        setLogLevel('silent');
        const { host, firestorePort } = getEmulatorSettings().emulators;
        const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
        environment = await initializeTestEnvironment({
            projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
            firestore: { host, port: firestorePort, rules },
        });
    });
    afterEach(() => environment.clearFirestore());
    afterAll(() => environment.cleanup());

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
        seedDocument: (documentPath, fields) =>
            environment.withSecurityRulesDisabled((context) =>
                setDoc(doc(context.firestore(), documentPath), fields),
            ),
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

/** Tables of a userId and its expected outcome, for documents that belong to `owner`. */
export const OWNER_ONLY = [
    ['owner', 'allowed'],
    ['stranger', 'denied'],
    [null, 'denied'],
];
export const SIGNED_IN_ONLY = [
    ['owner', 'allowed'],
    ['stranger', 'allowed'],
    [null, 'denied'],
];
export const SERVER_ONLY = [
    ['owner', 'denied'],
    ['stranger', 'denied'],
    [null, 'denied'],
];
