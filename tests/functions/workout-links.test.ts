import { nanoid } from 'nanoid';

import { createWorkout } from '../support/workouts';
import { createUser, recordEvent } from './handler-environment';

const UNLINKED = { status: 'scheduled', workoutId: null };
const SWAP_TO_MONDAY = {
    type: 'swap',
    moves: [
        { planWorkoutId: 'plan_006', date: '2027-01-04' },
        { planWorkoutId: 'plan_000', date: '2027-01-10' },
    ],
};

let user;
let workoutId;

const readLongRun = () => user.readPlanWorkout('plan_006');
const sendLink = () => user.editPlan({ type: 'link', planWorkoutId: 'plan_006', workoutId });

/** Stores a workout for the long run and runs the trigger. Resolves to the trigger's event. */
async function uploadWorkout(overrides = {}) {
    const workout = createWorkout({
        id: workoutId,
        userId: user.userId,
        localDate: '2027-01-10',
        planWorkoutId: 'plan_006',
        ...overrides,
    });
    const event = await recordEvent(`workouts/${workout.id}`, (ref) => ref.set(workout));
    await user.functions.handleWorkoutWrite.run(event);
    return event;
}

beforeEach(async () => {
    user = createUser();
    workoutId = nanoid();
    await user.verifyPurchase();
    await user.createPlan();
});

describe('an upload with planWorkoutId', () => {
    test('from 23:50 to 00:20 marks the session of its start date done', async () => {
        await uploadWorkout({
            startedAt: Date.parse('2027-01-10T23:50Z'),
            durationSec: 1800,
            createdAt: Date.parse('2027-01-11T00:20Z'),
        });

        expect(await readLongRun()).toMatchObject({
            date: '2027-01-10',
            status: 'done',
            workoutId,
        });
    });

    test('marks the session done after the plan and the entitlement have ended', async () => {
        await user.endPlan('completed');
        user.setTime('2027-03-01');

        await uploadWorkout();

        expect(await readLongRun()).toMatchObject({ status: 'done', workoutId });
    });

    test.each([
        { type: 'ride' },
        { localDate: '2027-01-11' },
        { userId: 'stranger' },
        { planWorkoutId: 'absent' },
    ])('is not linked with %j', async (overrides) => {
        await uploadWorkout(overrides);

        expect(await readLongRun()).toMatchObject(UNLINKED);
    });

    test('does not replace an earlier link', async () => {
        await uploadWorkout();

        await uploadWorkout({ id: nanoid() });

        expect(await readLongRun()).toMatchObject({ workoutId });
    });

    test('marks a swapped session done if the swap arrives first', async () => {
        await user.editPlan(SWAP_TO_MONDAY);

        await uploadWorkout({ localDate: '2027-01-04' });

        expect(await readLongRun()).toMatchObject({
            date: '2027-01-04',
            status: 'done',
            workoutId,
        });
    });

    test('marks a swapped session done if the swap arrives last', async () => {
        await uploadWorkout({ localDate: '2027-01-04' });

        await user.editPlan(SWAP_TO_MONDAY);

        expect(await readLongRun()).toMatchObject({
            date: '2027-01-04',
            status: 'done',
            workoutId,
        });
    });
});

describe('a link edit', () => {
    test('marks the session done', async () => {
        await uploadWorkout({ planWorkoutId: null });

        await sendLink();

        expect(await readLongRun()).toMatchObject({ status: 'done', workoutId });
    });

    test.each([{ type: 'ride' }, { localDate: '2027-01-09' }, { userId: 'stranger' }])(
        'is ignored for a workout with %j',
        async (overrides) => {
            await uploadWorkout({ planWorkoutId: null, ...overrides });

            await sendLink();

            expect(await readLongRun()).toMatchObject(UNLINKED);
        },
    );

    test('is ignored for a deleted workout', async () => {
        await user.callFunction('deleteWorkout', { workoutId });

        await sendLink();

        expect(await readLongRun()).toMatchObject(UNLINKED);
    });

    test('fails with a retryable code before the upload', async () => {
        await expect(sendLink()).rejects.toMatchObject({ code: 'unavailable' });
    });
});

describe('deleteWorkout', () => {
    test.each(['plan_006', null])(
        'unlinks a workout with planWorkoutId %s',
        async (planWorkoutId) => {
            await uploadWorkout({ planWorkoutId });
            await sendLink();

            await user.callFunction('deleteWorkout', { workoutId });

            expect(await readLongRun()).toMatchObject(UNLINKED);
        },
    );

    test('is not undone by a repeated trigger', async () => {
        const event = await uploadWorkout();
        await user.callFunction('deleteWorkout', { workoutId });

        await user.functions.handleWorkoutWrite.run(event);

        expect(await readLongRun()).toMatchObject(UNLINKED);
    });

    test('links a second workout that was recorded for the session', async () => {
        const secondWorkoutId = nanoid();
        await uploadWorkout();
        await uploadWorkout({ id: secondWorkoutId });

        await user.callFunction('deleteWorkout', { workoutId });

        expect(await readLongRun()).toMatchObject({ status: 'done', workoutId: secondWorkoutId });
    });
});
