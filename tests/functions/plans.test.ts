import { createUser, firestore, PLAN_INPUT } from './handler-environment';

const SKIP = { type: 'skip', planWorkoutId: 'plan_006' };

/** Exchanges the long run of 10 January with `planWorkoutId`, which is on `date`. */
const createSwap = (planWorkoutId, date) => ({
    type: 'swap',
    moves: [
        { planWorkoutId: 'plan_006', date },
        { planWorkoutId, date: '2027-01-10' },
    ],
});

let user;

beforeEach(async () => {
    user = createUser();
    await user.verifyPurchase();
});

describe.each([
    ['createPlan', {}],
    ['editPlan', SKIP],
    ['endPlan', 'abandoned'],
])('the entitlement check of %s', (name, argument) => {
    test('refuses a free user', async () => {
        const request = createUser()[name](argument);

        await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
    });

    test('refuses an expired entitlement whose isSubscriber is still true', async () => {
        user.setTime('2027-02-01');

        await expect(user[name](argument)).rejects.toMatchObject({ code: 'permission-denied' });
    });
});

describe('createPlan', () => {
    test('stores an active plan', async () => {
        await user.createPlan({ utcOffsetMin: -300 });

        expect(await user.readPlan('plan')).toEqual({
            ...PLAN_INPUT,
            id: 'plan',
            userId: user.userId,
            sport: 'run',
            status: 'active',
            utcOffsetMin: -300,
            createdAt: Date.parse('2027-01-04T12:00Z'),
            schemaVersion: 1,
            updatedAt: expect.objectContaining({ seconds: expect.any(Number) }),
        });
    });

    test.each([
        ['first-5k', 56, { recent5kSec: 1800 }],
        ['first-50k', 140, { recent5kSec: 1500 }],
        ['first-century', 112, { longestRideKm: 60 }],
    ])(
        'stores %s as %i plan workouts with updatedAt',
        async (templateKey, expectedCount, fitnessInput) => {
            await user.createPlan({ input: { ...PLAN_INPUT, templateKey, fitnessInput } });

            const planWorkoutsRef = firestore.collection(`users/${user.userId}/planWorkouts`);
            const snapshot = await planWorkoutsRef.orderBy('updatedAt').count().get();
            expect(snapshot.data().count).toBe(expectedCount);
        },
    );

    test('stores a session before the current date as skipped', async () => {
        user.setTime('2027-01-11');

        await user.createPlan();

        expect(await user.readPlanWorkout('plan_006')).toMatchObject({ status: 'skipped' });
    });

    test('abandons the previous plan', async () => {
        await user.createPlan();

        await user.createPlan({ planId: 'next' });

        expect(await user.readPlan('plan')).toMatchObject({ status: 'abandoned' });
    });

    test('ignores a replayed request', async () => {
        await user.createPlan();
        await user.createPlan({ planId: 'next' });

        await user.createPlan();

        expect(await user.readPlan('plan')).toMatchObject({ status: 'abandoned' });
        expect(await user.readPlan('next')).toMatchObject({ status: 'active' });
    });

    test.each([
        ['no recent5kSec', { input: { ...PLAN_INPUT, fitnessInput: {} } }],
        ['restDay on longDay', { input: { ...PLAN_INPUT, restDay: 0 } }],
        ['daysPerWeek 7', { input: { ...PLAN_INPUT, daysPerWeek: 7 } }],
        ['a planId of 65 characters', { planId: 'p'.repeat(65) }],
        ['utcOffsetMin 900', { utcOffsetMin: 900 }],
    ])('refuses %s', async (_, overrides) => {
        await expect(user.createPlan(overrides)).rejects.toMatchObject({
            code: 'invalid-argument',
        });
    });
});

describe('editPlan', () => {
    beforeEach(() => user.createPlan());

    test('skips a session', async () => {
        await user.editPlan(SKIP);

        expect(await user.readPlanWorkout('plan_006')).toMatchObject({ status: 'skipped' });
    });

    test('advances updatedAt', async () => {
        const original = await user.readPlanWorkout('plan_006');

        await user.editPlan(SKIP);

        const { updatedAt } = await user.readPlanWorkout('plan_006');
        expect(updatedAt.toMillis()).toBeGreaterThan(original.updatedAt.toMillis());
    });

    test('applies a swap that arrives after both dates', async () => {
        user.setTime('2027-01-20');

        await user.editPlan(createSwap('plan_000', '2027-01-04'));

        expect(await user.readPlanWorkout('plan_006')).toMatchObject({ date: '2027-01-04' });
        expect(await user.readPlanWorkout('plan_000')).toMatchObject({ date: '2027-01-10' });
    });

    test("ignores a swap that another device's swap made stale", async () => {
        await user.editPlan(createSwap('plan_000', '2027-01-04'));

        await user.editPlan(createSwap('plan_001', '2027-01-05'));

        expect(await user.readPlanWorkout('plan_006')).toMatchObject({ date: '2027-01-04' });
        expect(await user.readPlanWorkout('plan_001')).toMatchObject({ date: '2027-01-05' });
    });

    test.each(['plan', 'next', 'absent'])(
        'ignores an edit of an abandoned plan sent with planId %s',
        async (planId) => {
            await user.createPlan({ planId: 'next' });

            await user.callFunction('editPlan', { planId, edit: SKIP });

            expect(await user.readPlanWorkout('plan_006')).toMatchObject({ status: 'scheduled' });
        },
    );
});

describe('endPlan', () => {
    beforeEach(() => user.createPlan());

    test.each(['completed', 'abandoned'])('sets status to %s', async (status) => {
        await user.endPlan(status);

        expect(await user.readPlan('plan')).toMatchObject({ status });
    });

    test('keeps the status of a plan that has ended', async () => {
        await user.endPlan('completed');

        await user.endPlan('abandoned');

        expect(await user.readPlan('plan')).toMatchObject({ status: 'completed' });
    });
});

describe('another subscriber', () => {
    let otherUser;

    beforeEach(async () => {
        await user.createPlan();
        otherUser = createUser();
        await otherUser.verifyPurchase();
    });

    test('cannot edit the plan', async () => {
        await otherUser.editPlan(SKIP);

        expect(await user.readPlanWorkout('plan_006')).toMatchObject({ status: 'scheduled' });
    });

    test('cannot end the plan', async () => {
        await otherUser.endPlan('abandoned');

        expect(await user.readPlan('plan')).toMatchObject({ status: 'active' });
    });
});
