import { nanoid } from 'nanoid';

import { createFunctions } from '../../functions/src/create-functions';
import {
    addFollow,
    addWorkout,
    deliverEvent,
    getFollowPath,
    readFeed,
    respondToFollow,
    writeWithTrigger,
} from './community-environment';
import { createUser, firestore, recordEvent } from './handler-environment';

let owner;
let follower;

const recordVisibility = (workoutId, visibility) =>
    recordEvent(`workouts/${workoutId}`, (ref) => ref.update({ visibility }));
const recordUnfollow = () => recordEvent(getFollowPath(follower, owner), (ref) => ref.delete());

/** Their `startedAt` values are 1 to `workoutCount`. */
async function addWorkouts(workoutCount) {
    for (let startedAt = 1; startedAt <= workoutCount; startedAt++) {
        await addWorkout(owner, { startedAt });
    }
}

function seedFollowers(followerCount) {
    const batch = firestore.batch();
    for (let index = 0; index < followerCount; index++) {
        const userId = nanoid();
        const follow = { followerId: userId, followeeId: owner.userId, status: 'accepted' };
        batch.set(firestore.doc(getFollowPath({ userId }, owner)), follow);
    }
    return batch.commit();
}

beforeEach(() => {
    owner = createUser();
    follower = createUser();
});

describe('the feed of a pending follower', () => {
    beforeEach(() => addFollow(follower, owner, 'pending'));

    test('omits a shared workout', async () => {
        await addWorkout(owner);

        expect(await readFeed(follower)).toEqual([]);
    });

    test('receives only the shared workouts on acceptance', async () => {
        const workoutId = await addWorkout(owner);
        await addWorkout(owner, { visibility: 'private' });

        await respondToFollow('acceptFollowRequest', follower, owner);

        expect(await readFeed(follower)).toMatchObject([{ workoutId }]);
    });

    test('receives the 20 latest workouts on acceptance', async () => {
        await addWorkouts(21);

        await respondToFollow('acceptFollowRequest', follower, owner);

        const startTimes = (await readFeed(follower)).map(({ startedAt }) => startedAt);
        expect(startTimes).toHaveLength(20);
        expect(startTimes).not.toContain(1);
    });
});

describe('the feed of an accepted follower', () => {
    let acceptanceEvent;

    beforeEach(async () => {
        acceptanceEvent = await addFollow(follower, owner, 'accepted');
    });

    test('receives only a reference to a shared workout', async () => {
        const workoutId = await addWorkout(owner, { startedAt: 1000 });

        expect(await readFeed(follower)).toEqual([
            {
                workoutId,
                authorId: owner.userId,
                startedAt: 1000,
                schemaVersion: 1,
                updatedAt: expect.anything(),
            },
        ]);
    });

    test('has one entry when the event of sharing is delivered twice', async () => {
        const workoutId = await addWorkout(owner, { visibility: 'private' });
        const event = await recordVisibility(workoutId, 'followers');

        await deliverEvent(event);
        await deliverEvent(event);

        expect(await readFeed(follower)).toMatchObject([{ workoutId }]);
    });

    test('omits a workout that becomes private', async () => {
        const workoutId = await addWorkout(owner);

        await deliverEvent(await recordVisibility(workoutId, 'private'));

        expect(await readFeed(follower)).toEqual([]);
    });

    test('omits a deleted workout', async () => {
        const workoutId = await addWorkout(owner);

        await writeWithTrigger(`workouts/${workoutId}`, () =>
            owner.callFunction('deleteWorkout', { workoutId }),
        );

        expect(await readFeed(follower)).toEqual([]);
    });

    test.each([
        ['private', 'followers', 0],
        ['followers', 'private', 1],
    ])(
        'reflects visibility %s when an earlier change to %s arrives last',
        async (visibility, staleVisibility, entryCount) => {
            const workoutId = await addWorkout(owner, { visibility });
            const staleEvent = await recordVisibility(workoutId, staleVisibility);
            await deliverEvent(await recordVisibility(workoutId, visibility));

            await deliverEvent(staleEvent);

            expect(await readFeed(follower)).toHaveLength(entryCount);
        },
    );

    test("keeps only other authors' workouts after an unfollow", async () => {
        const otherAuthor = createUser();
        await addFollow(follower, otherAuthor, 'accepted');
        const workoutId = await addWorkout(otherAuthor);
        await addWorkouts(21);

        await deliverEvent(await recordUnfollow());

        expect(await readFeed(follower)).toMatchObject([{ workoutId }]);
    });

    test('stays empty when the event of the acceptance arrives after a removal', async () => {
        await addWorkout(owner);
        await respondToFollow('removeFollower', follower, owner);

        await deliverEvent(acceptanceEvent);

        expect(await readFeed(follower)).toEqual([]);
    });

    test('is kept when the event of an unfollow arrives after a new acceptance', async () => {
        const workoutId = await addWorkout(owner);
        const staleEvent = await recordUnfollow();
        await addFollow(follower, owner, 'accepted', 'request-2');

        await deliverEvent(staleEvent);

        expect(await readFeed(follower)).toMatchObject([{ workoutId }]);
    });
});

test('fans out to more followers than one batch holds', async () => {
    await seedFollowers(501);

    await addWorkout(owner);

    const entriesQuery = firestore.collectionGroup('feed').where('authorId', '==', owner.userId);
    expect((await entriesQuery.get()).size).toBe(501);
});

test('handles an update that keeps visibility without using Firestore', async () => {
    const workoutId = await addWorkout(owner, { planWorkoutId: 'plan_006' });
    const event = await recordEvent(`workouts/${workoutId}`, (ref) =>
        ref.update({ title: 'Hills', commentCount: 1 }),
    );
    const { handleWorkoutWrite } = createFunctions({ ...owner.dependencies, firestore: null });

    await expect(handleWorkoutWrite.run(event)).resolves.toBeUndefined();
});
