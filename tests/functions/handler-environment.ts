import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFakeStravaSettings } from '../../dev/strava/settings';
import { startFakeStrava } from '../../dev/strava/server';
import { handleNotification } from '../../functions/src/app-store/handle-notification';
import { verifyAppStoreTransaction } from '../../functions/src/app-store/signed-data';
import { createNoteWriter } from '../../functions/src/coach';
import { createFunctions } from '../../functions/src/create-functions';
import { getEmulatorSettings } from '../support/emulators';
import { createAppStore } from './app-store';
import { createTaskQueue } from './task-queue';

const { host, authPort, firestorePort } = getEmulatorSettings().emulators;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${authPort}`;
process.env.FIRESTORE_EMULATOR_HOST = `${host}:${firestorePort}`;
process.env.METADATA_SERVER_DETECTION = 'none';

// No trigger runs in a project of the test file's own, so a test controls the order of events.
const app = initializeApp({ projectId: `demo-functions-${randomUUID().slice(0, 8)}` });
export const firestore = getFirestore(app);
export const auth = getAuth(app);
export const appStore = createAppStore();
let strava;

beforeAll(async () => {
    strava = await startFakeStrava({ host, port: 0 });
});

afterAll(async () => {
    await strava.close();
    await firestore.terminate();
    await deleteApp(app);
});

/** Starts on a Monday. In week 1, plan_000 is a rest day and plan_006 is the long run. */
export const PLAN_INPUT = {
    templateKey: 'first-5k',
    fitnessInput: { recent5kSec: 1800 },
    daysPerWeek: 3,
    longDay: 0,
    restDay: 1,
    startDate: '2027-01-04',
};

/** The mutable state of an athlete on the test file's own fake Strava server. */
export function getStravaAthlete(athleteId) {
    return strava.athletes.find(({ id }) => id === athleteId);
}

export async function readDocument(path) {
    return (await firestore.doc(path).get()).data() ?? null;
}

/** Calls `writeDocument` and resolves to the event that a trigger on `path` would receive. */
export async function recordEvent(path, writeDocument) {
    const ref = firestore.doc(path);
    const before = await ref.get();
    await writeDocument(ref);
    return { data: { before, after: await ref.get() } };
}

/** A new user with a purchase id, a server clock and a task queue. The handlers run in-process. */
export function createUser() {
    const userId = randomUUID();
    const originalTransactionId = randomUUID();
    let nowMs = Date.parse('2027-01-04T12:00Z');
    const stravaOverrides = {};
    const taskQueue = createTaskQueue((request) => functions.runTask.run(request));
    const dependencies = {
        firestore,
        auth,
        getNowMs: () => nowMs,
        enqueueTask: taskQueue.enqueueTask,
        getStravaSettings: () => ({ ...createFakeStravaSettings(strava.port), ...stravaOverrides }),
        verifyTransaction: (jws) => verifyAppStoreTransaction(appStore.settings, jws),
        writeCoachNote: createNoteWriter(),
    };
    const functions = createFunctions(dependencies);
    const caller = { uid: userId, token: { auth_time: nowMs / 1000 } };
    const callFunction = (name, request) =>
        functions[name].run({ auth: caller, data: { schemaVersion: 1, ...request } });
    const postNotification = (body) => handleNotification(dependencies, appStore.settings, body);

    return {
        userId,
        originalTransactionId,
        dependencies,
        functions,
        taskQueue,
        stravaOverrides,
        callFunction,
        postNotification,
        setTime: (time) => {
            nowMs = Date.parse(time);
        },
        verifyPurchase: (fields) =>
            callFunction('verifyPurchase', {
                signedTransaction: appStore.signTransaction({ originalTransactionId, ...fields }),
            }),
        sendNotification: (type, fields, renewalInfo) =>
            postNotification({
                signedPayload: appStore.signNotification(type, {
                    transaction: { originalTransactionId, ...fields },
                    renewalInfo,
                }),
            }),
        createPlan: (overrides) =>
            callFunction('createPlan', {
                planId: 'plan',
                input: PLAN_INPUT,
                utcOffsetMin: 0,
                ...overrides,
            }),
        editPlan: (edit) => callFunction('editPlan', { planId: 'plan', edit }),
        endPlan: (status) => callFunction('endPlan', { planId: 'plan', status }),
        readAccount: () => readDocument(`accounts/${userId}`),
        readPlan: (planId) => readDocument(`users/${userId}/plans/${planId}`),
        readPlanWorkout: (id) => readDocument(`users/${userId}/planWorkouts/${id}`),
    };
}
