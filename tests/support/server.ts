import { deleteApp, initializeApp } from 'firebase/app';
import {
    collection,
    connectFirestoreEmulator,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    getFirestore,
    query,
    serverTimestamp,
    setDoc,
    Timestamp,
    where,
} from 'firebase/firestore/lite';
import { nanoid } from 'nanoid';

import { getEmulatorSettings } from './emulators';
import { createWorkout } from './workouts';

const { options, emulators } = getEmulatorSettings();
const app = initializeApp(options, 'admin');
const firestore = getFirestore(app);
// The emulator applies no rules to the token "owner".
connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort, {
    mockUserToken: 'owner',
});

afterAll(() => deleteApp(app));

export function createServerTimestamp(seconds, nanoseconds = 0) {
    return new Timestamp(seconds, nanoseconds);
}

export async function readServerDocument(path) {
    const snapshot = await getDoc(doc(firestore, path));
    return snapshot.data() ?? null;
}

export function writeServerDocument(path, fields) {
    return setDoc(doc(firestore, path), fields, { merge: true });
}

export function deleteServerDocument(path) {
    return deleteDoc(doc(firestore, path));
}

/** Resolves to the id of the workout. */
export async function createServerWorkout(overrides) {
    const workout = createWorkout({
        id: nanoid(),
        schemaVersion: 1,
        updatedAt: serverTimestamp(),
        ...overrides,
    });
    await writeServerDocument(`workouts/${workout.id}`, workout);
    return workout.id;
}

export async function listServerWorkoutIds(userId) {
    const snapshot = await getDocs(
        query(collection(firestore, 'workouts'), where('userId', '==', userId)),
    );
    return snapshot.docs.map(({ id }) => id);
}

export async function disableUser(userId) {
    const origin = `http://${emulators.host}:${emulators.authPort}`;
    const response = await fetch(
        `${origin}/identitytoolkit.googleapis.com/v1/projects/${options.projectId}/accounts:update`,
        {
            method: 'POST',
            headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
            body: JSON.stringify({ localId: userId, disableUser: true }),
        },
    );
    if (!response.ok) throw new Error(`accounts:update returned status ${response.status}`);
}
