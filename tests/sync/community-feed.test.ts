import { waitFor } from '@testing-library/react-native';

import {
    blockUser,
    createFeedQuery,
    createPersonWorkoutsQuery,
    createSharedWorkoutQuery,
    createSplitsQuery,
    removeFollower,
} from '@/crud/community';
import { addPhotos, loadMediaUrl } from '@/crud/media';
import { deleteWorkout, updateWorkout } from '@/crud/workout';

import { createFriend, establishFollow, shareWorkout } from '../support/community';
import { waitForListeners } from '../support/listeners';
import { createServerWorkout } from '../support/server';
import { createSignedInDevice } from './support/device';
import { closeQuery, getValue, openQuery, waitForValue } from './support/live-queries';

let device;
let friend;
let workoutId;
let feed;

function readStoredText() {
    const store = device.accountStore;
    return store
        .getAllKeys()
        .map((key) => store.getString(key))
        .join();
}

function waitForEmptyCaches() {
    return waitFor(async () => {
        expect(readStoredText()).not.toContain('Shared run');
        expect(await device.services.files.listPaths()).toEqual([]);
    });
}

beforeEach(async () => {
    [device, friend] = await Promise.all([createSignedInDevice(), createFriend('Test Friend')]);
    [workoutId] = await Promise.all([
        shareWorkout(friend, { title: 'Shared run' }),
        establishFollow(device.account, friend.session),
    ]);
    feed = openQuery(createFeedQuery(device.account));
    await waitForValue(feed, { items: [{ workout: { title: 'Shared run' } }] });
    await waitForListeners(device.account);
});

test('starts from the cached first page after an offline launch', async () => {
    await device.endProcess();
    device.setOnline(false);

    device.launchApp();

    expect(getValue(createFeedQuery(device.account))).toMatchObject({
        items: [{ workout: { title: 'Shared run' }, author: { displayName: 'Test Friend' } }],
    });
});

test('loads 10 workouts a page', async () => {
    const fields = { userId: friend.session.userId, visibility: 'followers' };
    await Promise.all(Array.from({ length: 10 }, () => createServerWorkout(fields)));
    await waitFor(() => expect(feed.getState().hasMore).toBe(true));
    await waitFor(() => expect(getValue(feed).items).toHaveLength(10));

    feed.loadMore();

    await waitFor(() => expect(getValue(feed).items).toHaveLength(11));
    expect(feed.getState().hasMore).toBe(false);
});

test("supplies the splits in the viewer's units", async () => {
    const splits = openQuery(createSplitsQuery(device.account, workoutId, 'km'));

    await waitForValue(splits, [
        { index: 1, unit: 'km', distanceM: 1000 },
        { index: 2, unit: 'km' },
    ]);
});

describe('withdrawal', () => {
    beforeEach(async () => {
        await addPhotos(friend.session, workoutId);
        await waitForValue(feed, { items: [{ photos: [{ isUploading: false }] }] });
        await loadMediaUrl(device.account, getValue(feed).items[0].photos[0].thumbnailPath);
    });

    test.each([
        ['removing the follower', () => removeFollower(friend.session, device.account.userId)],
        ['blocking the follower', () => blockUser(friend.session, device.account.userId)],
        [
            'making it private',
            () => updateWorkout(friend.session, workoutId, { visibility: 'private' }),
        ],
        ['deleting it', () => deleteWorkout(friend.session, workoutId)],
    ])(
        '%s clears the workout from open queries and from the caches',
        async (_, withdrawWorkout) => {
            const detail = openQuery(createSharedWorkoutQuery(device.account, workoutId));
            const profile = openQuery(
                createPersonWorkoutsQuery(device.account, friend.session.userId),
            );
            await waitForValue(profile, [{ workout: { id: workoutId } }]);
            await waitForListeners(device.account);

            withdrawWorkout();

            await waitForValue(feed, { items: [] });
            await waitForValue(detail, null);
            await waitForValue(profile, []);
            await waitForEmptyCaches();
        },
    );

    test('clears the caches while no query is open', async () => {
        closeQuery(feed);
        expect(readStoredText()).toContain('Shared run');

        removeFollower(friend.session, device.account.userId);

        await waitForEmptyCaches();
    });
});
