import { nanoid } from 'nanoid';

import { encodeTrack } from '@/domain/track';

import { createTrack } from '../support/tracks';
import { createWorkout } from '../support/workouts';
import { createUser, firestore } from './handler-environment';

jest.mock('firebase-functions/logger');

let user, workoutId, writeCoachNote;

const requestNote = (attemptNumber = 1) =>
    user.callFunction('requestCoachNote', { workoutId, attemptNumber });
const readNote = async () =>
    (await firestore.doc(`users/${user.userId}/coachNotes/${workoutId}`).get()).data();

beforeEach(async () => {
    user = createUser();
    workoutId = nanoid();
    writeCoachNote = jest.spyOn(user.dependencies, 'writeCoachNote');
    await user.verifyPurchase();
    await user.createPlan();
    await firestore
        .batch()
        .set(firestore.doc(`settings/${user.userId}`), { units: 'km' })
        .set(
            firestore.doc(`workouts/${workoutId}`),
            createWorkout({
                id: workoutId,
                userId: user.userId,
                planWorkoutId: 'plan_006',
                durationSec: 1200,
                distanceM: 2640,
            }),
        )
        .set(firestore.doc(`workouts/${workoutId}/tracks/raw`), {
            encodedTrack: encodeTrack(createTrack([{ durationSec: 1200, speedMps: 2.2 }])),
        })
        .commit();
});

test('stores a ready note in the user’s units', async () => {
    await requestNote();

    expect(await readNote()).toMatchObject({
        status: 'ready',
        text: expect.stringMatching(/kilometer/i),
    });
});

test('stores a pending note while the text is written', async () => {
    writeCoachNote.mockImplementation(async () => `Stored status: ${(await readNote()).status}`);

    expect(await requestNote()).toMatchObject({ text: 'Stored status: pending' });
});

test('passes the next session to the note writer', async () => {
    await requestNote();

    expect(writeCoachNote.mock.calls[0][0].nextSession).toMatchObject({ week: 2 });
});

test('writes one note for a repeated request', async () => {
    await requestNote();
    await requestNote();

    expect(writeCoachNote).toHaveBeenCalledTimes(1);
});

test('does not count the repetition of a failed request as an attempt', async () => {
    writeCoachNote.mockRejectedValue(new Error('Writer failed'));
    await requestNote();

    expect(await requestNote()).toMatchObject({ status: 'failed', attemptCount: 1 });
});

test('a retry can succeed', async () => {
    writeCoachNote.mockRejectedValueOnce(new Error('Writer failed'));
    await requestNote();

    expect(await requestNote(2)).toMatchObject({ status: 'ready', attemptCount: 2 });
});

test('makes no fourth attempt', async () => {
    writeCoachNote.mockRejectedValue(new Error('Writer failed'));
    await requestNote(1);
    await requestNote(2);
    await requestNote(3);

    await requestNote(4);

    expect(writeCoachNote).toHaveBeenCalledTimes(3);
});

test('refuses a lapsed subscriber', async () => {
    user.setTime('2030-01-01T00:00Z');

    await expect(requestNote()).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each([
    [{ durationSec: 299 }, 'failed-precondition'],
    [{ distanceM: 0 }, 'failed-precondition'],
    [{ planWorkoutId: null }, 'failed-precondition'],
    [{ userId: 'another-user' }, 'permission-denied'],
])('refuses a workout with %j', async (fields, code) => {
    await firestore.doc(`workouts/${workoutId}`).update(fields);

    await expect(requestNote()).rejects.toMatchObject({ code });
});

test('deleting the workout deletes its note', async () => {
    await requestNote();

    await user.callFunction('deleteWorkout', { workoutId });

    expect(await readNote()).toBeUndefined();
});
