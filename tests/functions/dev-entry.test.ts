import { createFakeReceipt } from '../../dev/functions/fake-receipt';
import { createServerWorkout, writeServerDocument } from '../support/server';
import { createCaller } from './environment';
import { waitForDocument } from './wait-for-document';

const DAY_MS = 86_400_000;
const NOW_MS = Date.now();

let caller;

async function sendFakeReceipt(overrides = {}) {
    const signedTransaction = createFakeReceipt({
        originalTransactionId: caller.userId,
        productId: 'app.unweary.subscription.monthly',
        purchaseDate: NOW_MS,
        expiresDate: NOW_MS + DAY_MS,
        signedDate: NOW_MS,
        ...overrides,
    });
    const { data } = await caller.callFunction('verifyPurchase', { signedTransaction });
    return data;
}

beforeEach(async () => {
    caller = await createCaller();
});

test('grants an entitlement for a fake receipt', async () => {
    expect(await sendFakeReceipt()).toEqual({
        isSubscriber: true,
        subscriptionExpiresAt: NOW_MS + DAY_MS,
    });
});

test.each([0, 1])(
    'lapses for an earlier expiresDate that is signed %i ms later',
    async (delayMs) => {
        await sendFakeReceipt();

        const entitlement = await sendFakeReceipt({
            expiresDate: NOW_MS,
            signedDate: NOW_MS + delayMs,
        });

        expect(entitlement).toEqual({ isSubscriber: false, subscriptionExpiresAt: NOW_MS });
    },
);

test('refuses a receipt that is not JSON', async () => {
    const request = caller.callFunction('verifyPurchase', { signedTransaction: 'receipt' });

    await expect(request).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});

test('runs the link trigger when a workout is created', async () => {
    const { userId } = caller;
    const input = {
        templateKey: 'first-5k',
        fitnessInput: { recent5kSec: 1800 },
        daysPerWeek: 3,
        longDay: 0,
        startDate: '2027-01-04',
    };
    await sendFakeReceipt();
    await caller.callFunction('createPlan', { planId: 'plan', input, utcOffsetMin: 0 });

    const workoutId = await createServerWorkout({
        userId,
        localDate: '2027-01-10',
        planWorkoutId: 'plan_006',
    });

    const planWorkout = await waitForDocument(
        `users/${userId}/planWorkouts/plan_006`,
        (fields) => fields.workoutId !== null,
    );
    expect(planWorkout).toMatchObject({ status: 'done', workoutId });
});

test('runs the follow trigger when a request is accepted', async () => {
    const { userId: followerId } = await createCaller();
    const request = { followerId, requestId: 'request-1' };
    const workoutId = await createServerWorkout({ userId: caller.userId, visibility: 'followers' });
    await writeServerDocument(`follows/${followerId}_${caller.userId}`, {
        ...request,
        followeeId: caller.userId,
        status: 'pending',
        createdAt: NOW_MS,
    });

    await caller.callFunction('acceptFollowRequest', request);

    const entry = await waitForDocument(`users/${followerId}/feed/${workoutId}`);
    expect(entry).toMatchObject({ authorId: caller.userId });
});

test('runs the reaction trigger when a reaction is created', async () => {
    const { userId } = caller;
    const workoutId = await createServerWorkout({ userId });

    await writeServerDocument(`workouts/${workoutId}/reactions/${userId}`, { userId, workoutId });

    const workout = await waitForDocument(
        `workouts/${workoutId}`,
        (fields) => fields.reactionCount > 0,
    );
    expect(workout.reactionCount).toBe(1);
});

test('runs the comment trigger when a comment is deleted', async () => {
    const { userId } = caller;
    const workoutId = await createServerWorkout({ userId });
    const workoutPath = `workouts/${workoutId}`;
    await writeServerDocument(`${workoutPath}/comments/comment-1`, { userId, workoutId });
    await waitForDocument(workoutPath, ({ commentCount }) => commentCount === 1);

    await caller.callFunction('deleteComment', { workoutId, commentId: 'comment-1' });

    const workout = await waitForDocument(workoutPath, ({ commentCount }) => commentCount !== 1);
    expect(workout.commentCount).toBe(0);
});
