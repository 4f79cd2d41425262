import { encodeTrack } from '@/domain/track';

import { createTrack } from '../support/tracks';
import { createUser, firestore } from './handler-environment';
import {
    linkStrava,
    readWorkout,
    requestUpload,
    runUpload,
    saveWorkout,
} from './strava-environment';

// The handlers log each Strava failure.
jest.mock('firebase-functions/logger');

let user;
let athlete;
let workoutId;

beforeEach(async () => {
    user = createUser();
    athlete = await linkStrava(user);
    workoutId = await saveWorkout(user, { type: 'hike', title: 'Ridge & lake' });
});

describe('results', () => {
    test('is pending while Strava processes the file', async () => {
        await requestUpload(user, workoutId);

        await user.taskQueue.runNextTask();

        expect(await readWorkout(workoutId)).toMatchObject({ stravaStatus: 'pending' });
    });

    test('is done as a hike when polling returns an id', async () => {
        await runUpload(user, workoutId);

        expect(athlete.activities).toMatchObject([{ sportType: 'Hike', name: 'Ridge & lake' }]);
        expect(await readWorkout(workoutId)).toMatchObject({
            stravaStatus: 'done',
            stravaActivityId: athlete.activities[0].id,
        });
    });

    test('is failed when polling returns an error', async () => {
        athlete.nextUploadError = 'Improperly formatted data.';

        await runUpload(user, workoutId);

        expect(await readWorkout(workoutId)).toMatchObject({ stravaStatus: 'failed' });
    });

    test.each([
        'a.gpx duplicate of activity 21234316',
        "a.gpx duplicate of <a href='/activities/21234316' target='_blank'>Hike</a>",
    ])('is done with no second upload when polling returns "%s"', async (error) => {
        athlete.nextUploadError = error;

        await runUpload(user, workoutId);

        expect(athlete.uploads).toHaveLength(1);
        expect(await readWorkout(workoutId)).toMatchObject({
            stravaStatus: 'done',
            stravaActivityId: 21234316,
        });
    });

    test('doubles the delay between polls', async () => {
        athlete.processingPollCount = 2;

        expect(await runUpload(user, workoutId)).toEqual([0, 2, 4, 8]);
    });

    test('is failed after 10 polls without a result', async () => {
        athlete.processingPollCount = 10;

        await runUpload(user, workoutId);

        expect(await readWorkout(workoutId)).toMatchObject({ stravaStatus: 'failed' });
    });
});

describe('file', () => {
    test('has the heart rate, and a segment on each side of a pause', async () => {
        await runUpload(user, workoutId);

        expect(athlete.activities[0].gpx.split('<trkseg>').slice(1)).toEqual([
            expect.stringContaining('<gpxtpx:hr>140</gpxtpx:hr>'),
            expect.stringContaining('<gpxtpx:hr>150</gpxtpx:hr>'),
        ]);
    });

    test('omits a position jump', async () => {
        const track = createTrack([{ durationSec: 20, speedMps: 3 }]);
        track.points[10].lat += 0.01;
        await firestore
            .doc(`workouts/${workoutId}/tracks/raw`)
            .set({ encodedTrack: encodeTrack(track) });

        await runUpload(user, workoutId);

        expect(athlete.activities[0].gpx.match(/<trkpt/g)).toHaveLength(track.points.length - 1);
    });

    test('omits the notes', async () => {
        await runUpload(user, await saveWorkout(user, { notes: 'Sore knee' }));

        expect(athlete.activities[0].gpx).not.toContain('Sore knee');
    });
});

describe('uploadToStrava', () => {
    test('uploads once for a call that is repeated while pending', async () => {
        await requestUpload(user, workoutId);

        await runUpload(user, workoutId);

        expect(athlete.uploads).toHaveLength(1);
    });

    test('uploads once for a call that is repeated when done', async () => {
        await runUpload(user, workoutId);

        await runUpload(user, workoutId);

        expect(athlete.uploads).toHaveLength(1);
    });

    test('enqueues one task for an event that is delivered twice', async () => {
        const event = await requestUpload(user, workoutId);

        await user.functions.handleWorkoutWrite.run(event);

        expect(user.taskQueue.entries).toHaveLength(1);
    });

    test('retries a failed upload', async () => {
        athlete.nextUploadError = 'Improperly formatted data.';
        await runUpload(user, workoutId);

        await runUpload(user, workoutId);

        expect(await readWorkout(workoutId)).toMatchObject({ stravaStatus: 'done' });
    });

    test('sends nothing for a workout that is deleted while pending', async () => {
        await requestUpload(user, workoutId);
        await user.callFunction('deleteWorkout', { workoutId });

        await runUpload(user, workoutId);

        expect(athlete.uploads).toEqual([]);
        expect(await readWorkout(workoutId)).toBeNull();
    });

    test("refuses another user's workout", async () => {
        const request = createUser().callFunction('uploadToStrava', { workoutId });

        await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
    });

    test('fails with unavailable for a workout that has not reached the server', async () => {
        const request = user.callFunction('uploadToStrava', { workoutId: 'absent' });

        await expect(request).rejects.toMatchObject({ code: 'unavailable' });
    });

    test('refuses a caller without a link', async () => {
        await user.callFunction('disconnectStrava');

        const request = user.callFunction('uploadToStrava', { workoutId });

        await expect(request).rejects.toMatchObject({ code: 'failed-precondition' });
    });
});

describe('auto-sync', () => {
    const writeSettings = (settings) => firestore.doc(`settings/${user.userId}`).set(settings);

    test.each([
        [{ stravaAutoSync: true }, 'done'],
        [{ stravaAutoSync: false }, 'none'],
        [{}, 'none'],
    ])('with the settings %j leaves a new workout %s', async (settings, stravaStatus) => {
        await writeSettings(settings);

        const rideId = await saveWorkout(user, { type: 'ride' });
        await user.taskQueue.runAllTasks();

        expect(await readWorkout(rideId)).toMatchObject({ stravaStatus });
    });

    test('does nothing without a link', async () => {
        await writeSettings({ stravaAutoSync: true });
        await user.callFunction('disconnectStrava');

        const rideId = await saveWorkout(user, { type: 'ride' });

        expect(await readWorkout(rideId)).toMatchObject({ stravaStatus: 'none' });
    });
});
