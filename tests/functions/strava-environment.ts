import { nanoid } from 'nanoid';

import { encodeTrack } from '@/domain/track';

import { approveStravaAuthorization } from '../support/strava';
import { createTrack } from '../support/tracks';
import { createWorkout } from '../support/workouts';
import { firestore, getStravaAthlete, readDocument, recordEvent } from './handler-environment';

const ENCODED_TRACK = encodeTrack(
    createTrack([
        { durationSec: 5, speedMps: 3, hr: 140 },
        { durationSec: 60, speedMps: 0, isPaused: true },
        { durationSec: 5, speedMps: 3, hr: 150 },
    ]),
);

export const readWorkout = (workoutId) => readDocument(`workouts/${workoutId}`);
export const readTokens = ({ userId }) => readDocument(`stravaTokens/${userId}`);

/** Resolves to `redirectUrl` and `athleteId`, without completing the authorization. */
export async function approveAuthorization(user) {
    const { authorizationUrl } = await user.callFunction('startStravaAuthorization');
    return approveStravaAuthorization(authorizationUrl);
}

/** Resolves to the athlete. */
export async function linkStrava(user) {
    const { redirectUrl, athleteId } = await approveAuthorization(user);
    await user.callFunction('completeStravaAuthorization', { redirectUrl });
    return getStravaAthlete(athleteId);
}

/** Runs the workout trigger for the write, and for each write of the trigger. Resolves to the first event. */
async function writeWorkout(user, workoutId, writeDocument) {
    const event = await recordEvent(`workouts/${workoutId}`, writeDocument);
    if (!event.data.before.isEqual(event.data.after)) {
        await writeWorkout(user, workoutId, () => user.functions.handleWorkoutWrite.run(event));
    }
    return event;
}

/** Stores a workout with heart rate and one pause, and resolves to its id. */
export async function saveWorkout(user, overrides = {}) {
    const workout = createWorkout({ id: nanoid(), userId: user.userId, ...overrides });
    await firestore.doc(`workouts/${workout.id}/tracks/raw`).set({ encodedTrack: ENCODED_TRACK });
    await writeWorkout(user, workout.id, (ref) => ref.set(workout));
    return workout.id;
}

/** Calls `uploadToStrava` and runs the trigger, but no task. Resolves to the trigger's event. */
export function requestUpload(user, workoutId) {
    return writeWorkout(user, workoutId, () => user.callFunction('uploadToStrava', { workoutId }));
}

/** Resolves to the `delaySec` of each task. */
export async function runUpload(user, workoutId) {
    await requestUpload(user, workoutId);
    return user.taskQueue.runAllTasks();
}
