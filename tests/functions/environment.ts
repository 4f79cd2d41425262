import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { nanoid } from 'nanoid';

import { getEmulatorSettings } from '../support/emulators';

const { options, emulators } = getEmulatorSettings();

afterAll(() => Promise.all(getApps().map(deleteApp)));

export function createSignedOutCaller() {
    const app = initializeApp(options, nanoid());
    const auth = getAuth(app);
    const functions = getFunctions(app);
    connectAuthEmulator(auth, `http://${emulators.host}:${emulators.authPort}`, {
        disableWarnings: true,
    });
    connectFunctionsEmulator(functions, emulators.host, emulators.functionsPort);

    const callFunction = (name, request) =>
        httpsCallable(functions, name)({ schemaVersion: 1, ...request });
    return { auth, callFunction };
}

/** Signs up a new user. */
export async function createCaller() {
    const { auth, callFunction } = createSignedOutCaller();
    const { user } = await createUserWithEmailAndPassword(
        auth,
        `${nanoid()}@example.com`,
        nanoid(),
    );
    return { userId: user.uid, callFunction };
}
