import { nanoid } from 'nanoid';

import { encodeTrack } from '@/domain/track';

import { createServerWorkout, readServerDocument, writeServerDocument } from '../support/server';
import {
    approveStravaAuthorization,
    failNextStravaUpload,
    revokeStravaAccess,
} from '../support/strava';
import { createRecording } from '../support/workouts';
import { createCaller } from './environment';
import { waitForDocument } from './wait-for-document';

let caller;
let athleteId;

/** Resolves to the id of the workout. */
async function saveRide() {
    const id = nanoid();
    const encodedTrack = encodeTrack(createRecording().track);
    await writeServerDocument(`workouts/${id}/tracks/raw`, { encodedTrack });
    return createServerWorkout({ id, userId: caller.userId, type: 'ride' });
}

function waitForUploadResult(workoutId) {
    return waitForDocument(`workouts/${workoutId}`, ({ stravaStatus }) =>
        ['done', 'failed'].includes(stravaStatus),
    );
}

beforeEach(async () => {
    caller = await createCaller();
    const { data } = await caller.callFunction('startStravaAuthorization');
    const approval = await approveStravaAuthorization(data.authorizationUrl);
    await caller.callFunction('completeStravaAuthorization', { redirectUrl: approval.redirectUrl });
    await writeServerDocument(`settings/${caller.userId}`, { stravaAutoSync: true });
    athleteId = approval.athleteId;
});

test('uploads a new ride to Strava', async () => {
    const workoutId = await saveRide();

    expect(await waitForUploadResult(workoutId)).toMatchObject({
        stravaStatus: 'done',
        stravaActivityId: expect.any(Number),
    });
});

test('completes a failed upload on retry', async () => {
    await failNextStravaUpload(athleteId);
    const workoutId = await saveRide();
    expect(await waitForUploadResult(workoutId)).toMatchObject({ stravaStatus: 'failed' });

    await caller.callFunction('uploadToStrava', { workoutId });

    expect(await waitForUploadResult(workoutId)).toMatchObject({ stravaStatus: 'done' });
});

test('unlinks the account when the webhook reports a revocation', async () => {
    await revokeStravaAccess(athleteId);

    const account = await waitForDocument(
        `accounts/${caller.userId}`,
        ({ stravaLinked }) => !stravaLinked,
    );
    expect(account.stravaRevoked).toBe(true);
});

test('deletes the data of an account in a task', async () => {
    const workoutId = await saveRide();

    await caller.callFunction('deleteAccount');

    await waitForDocument(`stravaTokens/${caller.userId}`, (tokens) => tokens === null);
    expect(await readServerDocument(`accounts/${caller.userId}`)).toBeNull();
    expect(await readServerDocument(`workouts/${workoutId}/tracks/raw`)).toBeNull();
});

test("corrects the counts of another user's workout after a deletion", async () => {
    const { userId } = caller;
    const workoutId = await createServerWorkout({ userId: nanoid() });
    const path = `workouts/${workoutId}`;
    await writeServerDocument(`${path}/reactions/${userId}`, { userId, workoutId });
    await writeServerDocument(`${path}/comments/comment-1`, { userId, workoutId });
    await waitForDocument(
        path,
        (fields) => fields.reactionCount === 1 && fields.commentCount === 1,
    );

    await caller.callFunction('deleteAccount');

    const workout = await waitForDocument(
        path,
        (fields) => fields.reactionCount !== 1 && fields.commentCount !== 1,
    );
    expect(workout).toMatchObject({ reactionCount: 0, commentCount: 0 });
});
