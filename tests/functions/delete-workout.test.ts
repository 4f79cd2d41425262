import { nanoid } from 'nanoid';

import { createServerWorkout, readServerDocument, writeServerDocument } from '../support/server';
import { createCaller, createSignedOutCaller } from './environment';

let owner;
let workoutId;

beforeAll(async () => {
    owner = await createCaller();
});

beforeEach(async () => {
    workoutId = await createServerWorkout({ userId: owner.userId });
});

test('replaces the workout with a tombstone', async () => {
    await owner.callFunction('deleteWorkout', { workoutId });

    expect(await readServerDocument(`workouts/${workoutId}`)).toBeNull();
    expect(await readServerDocument(`deletedWorkouts/${workoutId}`)).toEqual({
        schemaVersion: 1,
        userId: owner.userId,
        deletedAt: expect.objectContaining({ seconds: expect.any(Number) }),
    });
});

test.each(['tracks/raw', 'splits/mi', 'splits/km'])('deletes %s', async (path) => {
    await writeServerDocument(`workouts/${workoutId}/${path}`, { schemaVersion: 1 });

    await owner.callFunction('deleteWorkout', { workoutId });

    expect(await readServerDocument(`workouts/${workoutId}/${path}`)).toBeNull();
});

test('writes a tombstone for a workout that has not been uploaded', async () => {
    const absentWorkoutId = nanoid();

    await owner.callFunction('deleteWorkout', { workoutId: absentWorkoutId });

    expect(await readServerDocument(`deletedWorkouts/${absentWorkoutId}`)).toMatchObject({
        userId: owner.userId,
    });
});

test('keeps the first tombstone when the call is repeated', async () => {
    await owner.callFunction('deleteWorkout', { workoutId });
    const firstTombstone = await readServerDocument(`deletedWorkouts/${workoutId}`);

    await owner.callFunction('deleteWorkout', { workoutId });

    expect(await readServerDocument(`deletedWorkouts/${workoutId}`)).toEqual(firstTombstone);
});

test('deletes a track that an interrupted call left', async () => {
    await owner.callFunction('deleteWorkout', { workoutId });
    await writeServerDocument(`workouts/${workoutId}/tracks/raw`, { schemaVersion: 1 });

    await owner.callFunction('deleteWorkout', { workoutId });

    expect(await readServerDocument(`workouts/${workoutId}/tracks/raw`)).toBeNull();
});

test("refuses to delete another user's workout", async () => {
    const stranger = await createCaller();

    const request = stranger.callFunction('deleteWorkout', { workoutId });

    await expect(request).rejects.toMatchObject({ code: 'functions/permission-denied' });
    expect(await readServerDocument(`workouts/${workoutId}`)).toMatchObject({ id: workoutId });
});

test("refuses to replace another user's tombstone", async () => {
    const stranger = await createCaller();
    await owner.callFunction('deleteWorkout', { workoutId });

    const request = stranger.callFunction('deleteWorkout', { workoutId });

    await expect(request).rejects.toMatchObject({ code: 'functions/permission-denied' });
});

test('refuses a signed-out caller', async () => {
    const request = createSignedOutCaller().callFunction('deleteWorkout', { workoutId });

    await expect(request).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});

test.each([
    {},
    { workoutId: '' },
    { workoutId: 7 },
    { workoutId: 'workout-1/tracks/raw' },
    { workoutId: 'workout-1', schemaVersion: 2 },
])('refuses the request %j', async (fields) => {
    const request = owner.callFunction('deleteWorkout', fields);

    await expect(request).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});
