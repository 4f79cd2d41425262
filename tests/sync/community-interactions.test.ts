import { waitFor } from '@testing-library/react-native';

import {
    addComment,
    blockUser,
    createCommentsQuery,
    createPersonWorkoutsQuery,
    createReactionsQuery,
    createSharedWorkoutQuery,
    deleteComment,
    reportContent,
    setReaction,
} from '@/crud/community';
import { addPhotos, loadMediaUrl } from '@/crud/media';
import { updateWorkout } from '@/crud/workout';
import { communityWriteOperation } from '@/sync';

import { createFriend, establishFollow, shareWorkout, waitForUpload } from '../support/community';
import { waitForListeners } from '../support/listeners';
import {
    createServerTimestamp,
    createServerWorkout,
    readServerDocument,
    writeServerDocument,
} from '../support/server';
import { createSignedInDevice } from './support/device';
import { closeQuery, getValue, openQuery, waitForValue } from './support/live-queries';

let device;
let friend;

beforeEach(async () => {
    [device, friend] = await Promise.all([createSignedInDevice(), createFriend('Test Friend')]);
});

describe("a friend's workout", () => {
    let workoutId;
    let detail;

    beforeEach(async () => {
        [workoutId] = await Promise.all([
            shareWorkout(friend, { title: 'Shared run' }),
            establishFollow(device.account, friend.session),
        ]);
        detail = openQuery(createSharedWorkoutQuery(device.account, workoutId));
        await waitForValue(detail, { hasReacted: false });
        await waitForListeners(device.account);
    });

    test('counts a reaction continuously from the write until the recount', async () => {
        const shownStates = new Set();
        detail.subscribe(() => {
            const { hasReacted, workout } = getValue(detail);
            shownStates.add(`${hasReacted} ${workout.reactionCount}`);
        });

        setReaction(device.account, workoutId, true);
        await waitForValue(openQuery(createSharedWorkoutQuery(friend.session, workoutId)), {
            workout: { reactionCount: 1 },
        });
        await device.waitUntilSynced();

        expect([...shownStates]).toEqual(['true 1']);
    });

    test('shows a comment that is written offline as pending', () => {
        device.setOnline(false);
        const thread = openQuery(createCommentsQuery(device.account, workoutId));

        addComment(device.account, workoutId, 'Well done');

        expect(getValue(thread).comments).toMatchObject([{ text: 'Well done', isPending: true }]);
        expect(getValue(detail).workout.commentCount).toBe(1);
    });

    test('receives the queued writes in order after a relaunch', async () => {
        device.setOnline(false);
        setReaction(device.account, workoutId, true);
        addComment(device.account, workoutId, 'First');
        addComment(device.account, workoutId, 'Second');

        await device.relaunchApp();
        device.setOnline(true);

        await waitForValue(openQuery(createCommentsQuery(friend.session, workoutId)), {
            comments: [{ text: 'First' }, { text: 'Second' }],
        });
        await waitForValue(openQuery(createReactionsQuery(friend.session, workoutId)), [
            { displayName: 'Test Athlete' },
        ]);
    });

    test.each([
        ['comment', 1, () => addComment(device.account, workoutId, 'Well done')],
        ['reaction', 0, () => setReaction(device.account, workoutId, true)],
    ])('after its withdrawal, a queued %s shows %d refusals', async (_, count, enqueueWrite) => {
        // The SDK logs the refusal.
        jest.spyOn(console, 'warn').mockImplementation();
        device.setOnline(false);
        enqueueWrite();
        updateWorkout(friend.session, workoutId, { visibility: 'private' });
        await waitForUpload(friend.session);

        device.setOnline(true);
        await device.waitForSyncState({ pendingCount: 0 });

        expect(device.syncState.refusedEntries).toHaveLength(count);
    });

    test('loads 20 comments a page, from the newest', async () => {
        const createComment = (_, index) =>
            writeServerDocument(`workouts/${workoutId}/comments/comment${index}`, {
                schemaVersion: 1,
                workoutId,
                userId: friend.session.userId,
                text: `Comment ${index}`,
                createdAt: index,
                updatedAt: createServerTimestamp(index),
            });
        await Promise.all(Array.from({ length: 21 }, createComment));
        const thread = openQuery(createCommentsQuery(device.account, workoutId));
        await waitFor(() => expect(getValue(thread).comments[0].text).toBe('Comment 1'));

        thread.loadMore();

        await waitFor(() => expect(getValue(thread).comments[0].text).toBe('Comment 0'));
        expect(thread.getState().hasMore).toBe(false);
    });

    test('is in a list that offers a second page only when the first is complete', async () => {
        const fields = { userId: friend.session.userId, visibility: 'followers' };
        await Promise.all(Array.from({ length: 10 }, () => createServerWorkout(fields)));
        const workouts = openQuery(
            createPersonWorkoutsQuery(device.account, friend.session.userId),
        );

        const items = await new Promise((resolve) =>
            workouts.subscribe(() => workouts.getState().hasMore && resolve(getValue(workouts))),
        );

        expect(items).toHaveLength(10);
    });

    test('loses its cached images when its last query closes', async () => {
        await addPhotos(friend.session, workoutId);
        await waitForValue(detail, { photos: [{ isUploading: false }] });
        await loadMediaUrl(device.account, getValue(detail).photos[0].path);

        closeQuery(detail);

        await waitFor(async () => expect(await device.services.files.listPaths()).toEqual([]));
    });

    test('loses a comment that its owner deletes', async () => {
        const thread = openQuery(createCommentsQuery(device.account, workoutId));
        await waitForListeners(device.account);
        addComment(device.account, workoutId, 'Well done');
        await waitForValue(thread, { comments: [{ isPending: false }] });

        deleteComment(friend.session, workoutId, getValue(thread).comments[0].id);

        await waitForValue(thread, { comments: [] });
    });

    test('hides the comments of a blocked user', async () => {
        const commenter = await createFriend('Test Commenter');
        await establishFollow(commenter.session, friend.session);
        const thread = openQuery(createCommentsQuery(device.account, workoutId));
        await waitForListeners(device.account);
        addComment(commenter.session, workoutId, 'Well done');
        await waitForValue(thread, { comments: [{ text: 'Well done' }] });

        blockUser(device.account, commenter.session.userId);

        expect(getValue(thread).comments).toEqual([]);
    });

    test('is reported with its text although a block follows', async () => {
        reportContent(
            device.account,
            { type: 'workout', workoutId, userId: friend.session.userId },
            'spam',
        );
        blockUser(device.account, friend.session.userId);
        const [{ reportId }] = device.account.outbox.listPayloads(communityWriteOperation);
        await device.waitUntilSynced();

        const report = await readServerDocument(
            `contentReports/${device.account.userId}_${reportId}`,
        );

        expect(report).toMatchObject({ reason: 'spam', text: 'Shared run' });
    });
});
