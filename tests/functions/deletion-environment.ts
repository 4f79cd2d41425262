import {
    addFollow,
    addWorkout,
    deliverEvent,
    recordComment,
    recordReaction,
} from './community-environment';
import { auth, createUser, firestore } from './handler-environment';
import { linkStrava } from './strava-environment';

const WORKOUT_CHILD_PATHS = ['tracks/raw', 'splits/km', 'photos/0', 'media/0'];

const DOCUMENTS_PATH = `projects/${firestore.projectId}/databases/(default)/documents`;

async function sendEmulatorRequest(path, options) {
    const response = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/${path}`, {
        ...options,
        headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    });
    if (!response.ok) throw new Error(`${path} returned status ${response.status}`);
    return response.json();
}

/** A query without a collection id also finds documents whose parent document is absent. */
async function listAllDocuments() {
    const results = await sendEmulatorRequest(`v1/${DOCUMENTS_PATH}:runQuery`, {
        method: 'POST',
        body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    });
    return results.flatMap(({ document }) => document ?? []);
}

/** Scans every collection for the documents whose path or fields contain one of `ids`. */
export async function findPathsContaining(...ids) {
    const documents = await listAllDocuments();
    return documents
        .filter((document) => ids.some((id) => JSON.stringify(document).includes(id)))
        .map(({ name }) => name.slice(`${DOCUMENTS_PATH}/`.length));
}

export async function deleteAllDocuments() {
    await sendEmulatorRequest(`emulator/v1/${DOCUMENTS_PATH}`, { method: 'DELETE' });
}

function writeDocuments(paths) {
    return Promise.all(paths.map((path) => firestore.doc(path).set({ schemaVersion: 1 })));
}

export async function createRegisteredUser() {
    const user = createUser();
    await auth.createUser({ uid: user.userId });
    await firestore.doc(`users/${user.userId}`).set({ displayName: 'Test Athlete' });
    await writeDocuments([`settings/${user.userId}`, `users/${user.userId}/media/avatar`]);
    return user;
}

/** `actor` follows and reports `owner`, and reacts to and comments on a new workout of `owner`. */
async function addInteractions(actor, owner) {
    const followEvent = await addFollow(actor, owner, 'accepted');
    const workoutId = await addWorkout(owner);
    await writeDocuments(WORKOUT_CHILD_PATHS.map((path) => `workouts/${workoutId}/${path}`));
    const events = [await recordReaction(actor, workoutId), await recordComment(actor, workoutId)];
    for (const event of events) await deliverEvent(event);
    await actor.callFunction('reportContent', {
        reportId: 'report-1',
        target: { type: 'workout', userId: owner.userId, workoutId },
        reason: 'spam',
    });
    return { workoutId, events: [followEvent, ...events] };
}

/** Gives `user` a document of every kind. `events` are the trigger events that were delivered. */
export async function populateAccount(user) {
    const { userId } = user;
    const friend = await createRegisteredUser();
    const blockedUser = createUser();

    const received = await addInteractions(friend, user);
    const sent = await addInteractions(user, friend);
    await user.callFunction('blockUser', { userId: blockedUser.userId });
    await blockedUser.callFunction('blockUser', { userId });
    await user.verifyPurchase(await user.callFunction('issueAppAccountToken'));
    await user.createPlan();
    await writeDocuments([`users/${userId}/coachNotes/${received.workoutId}`]);
    await user.callFunction('deleteWorkout', { workoutId: await addWorkout(user) });
    await linkStrava(user);
    await user.callFunction('startStravaAuthorization');

    return {
        friend,
        workoutId: received.workoutId,
        friendWorkoutId: sent.workoutId,
        events: [...received.events, ...sent.events],
    };
}
