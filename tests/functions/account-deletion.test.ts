import { callableRequestSchemas } from '@/domain/schema';

import { ACCESS_TABLE } from '../rules/access-table';
import { createWorkout } from '../support/workouts';
import { deliverEvent, readCollection } from './community-environment';
import {
    createRegisteredUser,
    deleteAllDocuments,
    findPathsContaining,
    populateAccount,
} from './deletion-environment';
import { auth, createUser, firestore, PLAN_INPUT, readDocument } from './handler-environment';
import { linkStrava } from './strava-environment';

// The handlers log each Strava failure.
jest.mock('firebase-functions/logger');

let user;

const getCollectionId = (path) => path.split('/').at(-2);

async function deleteAccount() {
    await user.callFunction('deleteAccount');
    await user.taskQueue.runAllTasks();
}

beforeEach(async () => {
    user = await createRegisteredUser();
});

afterEach(deleteAllDocuments);

describe('an account with every kind of document', () => {
    let account;

    beforeEach(async () => {
        account = await populateAccount(user);
    });

    test('covers each collection of the access table', async () => {
        const paths = await findPathsContaining(user.userId, account.workoutId);

        expect(new Set([...paths.map(getCollectionId), 'deletedUsers'])).toEqual(
            new Set(ACCESS_TABLE.map(({ path }) => getCollectionId(path))),
        );
    });

    test("leaves the user's id and workout in no collection", async () => {
        await deleteAccount();

        expect(await findPathsContaining(user.userId, account.workoutId)).toEqual([]);
    });

    test("keeps a friend's own documents", async () => {
        const { friend, friendWorkoutId } = account;

        await deleteAccount();

        expect((await findPathsContaining(friend.userId, friendWorkoutId)).sort()).toEqual([
            `settings/${friend.userId}`,
            `users/${friend.userId}`,
            `users/${friend.userId}/media/avatar`,
            `workouts/${friendWorkoutId}`,
            `workouts/${friendWorkoutId}/media/0`,
            `workouts/${friendWorkoutId}/photos/0`,
            `workouts/${friendWorkoutId}/splits/km`,
            `workouts/${friendWorkoutId}/tracks/raw`,
        ]);
    });

    test('is not recreated by late trigger events', async () => {
        await deleteAccount();

        await Promise.all(account.events.map(deliverEvent));

        expect(await findPathsContaining(user.userId)).toEqual([]);
    });
});

describe('deleteAccount', () => {
    test('deletes the Auth user before it responds', async () => {
        await user.callFunction('deleteAccount');

        await expect(auth.getUser(user.userId)).rejects.toMatchObject({
            code: 'auth/user-not-found',
        });
    });

    test('refuses a sign-in that is over 5 minutes old', async () => {
        user.setTime('2027-01-04T12:05:01Z');

        const request = user.callFunction('deleteAccount');

        await expect(request).rejects.toMatchObject({ code: 'failed-precondition' });
        expect(user.taskQueue.entries).toEqual([]);
    });

    test('succeeds when it is repeated later', async () => {
        await deleteAccount();
        user.setTime('2027-01-04T12:30Z');

        await expect(user.callFunction('deleteAccount')).resolves.toBeUndefined();
    });

    test('writes a marker that expires after 30 days', async () => {
        await user.callFunction('deleteAccount');

        const [marker] = await readCollection('deletedUsers');
        expect(marker.expiresAt.toMillis()).toBe(Date.parse('2027-02-03T12:00Z'));
    });

    test('deletes more than one page of workouts', async () => {
        const workout = createWorkout({ userId: user.userId });
        await Promise.all(
            Array.from({ length: 45 }, () => firestore.collection('workouts').add(workout)),
        );

        await deleteAccount();

        expect(await readCollection('workouts')).toEqual([]);
    });

    test('deletes a track that an interrupted deleteWorkout left', async () => {
        await user.callFunction('deleteWorkout', { workoutId: 'workout-1' });
        await firestore.doc('workouts/workout-1/tracks/raw').set({ schemaVersion: 1 });

        await deleteAccount();

        expect(await readDocument('workouts/workout-1/tracks/raw')).toBeNull();
    });

    test('is completed by the task if the call ends after enqueuing it', async () => {
        await user.taskQueue.enqueueTask({
            type: 'deleteAccount',
            userId: user.userId,
            isFinalPass: false,
        });

        await user.taskQueue.runAllTasks();

        await expect(auth.getUser(user.userId)).rejects.toMatchObject({
            code: 'auth/user-not-found',
        });
        expect(await findPathsContaining(user.userId)).toEqual([]);
    });

    test('deletes a write of a running function in a second pass after 10 minutes', async () => {
        await user.callFunction('deleteAccount');
        await user.taskQueue.runNextTask();
        await firestore.doc(`accounts/${user.userId}`).set({ isSubscriber: true });

        const delaysSec = await user.taskQueue.runAllTasks();

        expect(delaysSec).toEqual([600]);
        expect(await user.readAccount()).toBeNull();
    });
});

describe('a deletion that a Strava outage interrupts', () => {
    let athlete;

    beforeEach(async () => {
        athlete = await linkStrava(user);
        athlete.faults.revoke = ['serverError'];
        await user.callFunction('deleteAccount');
    });

    test('keeps only the tokens', async () => {
        await expect(user.taskQueue.runNextTask()).rejects.toThrow('status 500');

        expect(await findPathsContaining(user.userId)).toEqual([`stravaTokens/${user.userId}`]);
    });

    test('revokes access when the task is retried', async () => {
        await expect(user.taskQueue.runNextTask()).rejects.toThrow('status 500');

        await user.taskQueue.runAllTasks();

        expect(athlete.refreshToken).toBeNull();
        expect(await findPathsContaining(user.userId)).toEqual([]);
    });

    test('deletes the unrevoked tokens at the 11th retry', async () => {
        user.taskQueue.entries[0].retryCount = 11;

        await user.taskQueue.runNextTask();

        expect(await findPathsContaining(user.userId)).toEqual([]);
    });
});

describe('after a deletion', () => {
    /** Valid for every callable. */
    const REQUEST = {
        workoutId: 'workout-1',
        signedTransaction: 'transaction',
        planId: 'plan',
        input: PLAN_INPUT,
        utcOffsetMin: 0,
        edit: { type: 'skip', planWorkoutId: 'plan_006' },
        status: 'abandoned',
        attemptNumber: 1,
        followerId: 'follower',
        requestId: 'request-1',
        commentId: 'comment-1',
        maxCreatedAt: 1,
        userId: 'stranger',
        reportId: 'report-1',
        target: { type: 'user', userId: 'stranger' },
        reason: 'spam',
        redirectUrl: 'unweary://localhost/strava',
    };

    beforeEach(async () => {
        await user.verifyPurchase();
        await deleteAccount();
    });

    test('every other callable refuses the user', async () => {
        const names = Object.keys(callableRequestSchemas).filter(
            (name) => name !== 'deleteAccount',
        );

        const results = await Promise.allSettled(
            names.map((name) => user.callFunction(name, REQUEST)),
        );

        expect(results.map(({ reason }) => reason?.message)).toEqual(
            names.map((name) => `the caller of ${name} is deleted`),
        );
    });

    test('a store notification recreates nothing', async () => {
        expect(await user.sendNotification('DID_RENEW')).toBe(200);

        expect(await findPathsContaining(user.userId)).toEqual([]);
    });

    test("another user's queued block stores nothing", async () => {
        await createUser().callFunction('blockUser', { userId: user.userId });

        expect(await findPathsContaining(user.userId)).toEqual([]);
    });

    test('a new account can restore the purchase', async () => {
        const { originalTransactionId } = user;

        const entitlement = await createUser().verifyPurchase({ originalTransactionId });

        expect(entitlement.isSubscriber).toBe(true);
    });
});
