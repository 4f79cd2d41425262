import { randomUUID } from 'node:crypto';

import {
    acceptFollowRequest,
    addComment,
    blockUser,
    createCommentsQuery,
    createNotificationsQuery,
    createPeopleQuery,
    createPersonQuery,
    createReactionsQuery,
    createSharedWorkoutQuery,
    createUnreadQuery,
    deleteComment,
    markNotificationsRead,
    reportContent,
    requestFollow,
    searchPeople,
    setReaction,
} from '@/crud/community';
import { updateDisplayName } from '@/crud/profile';
import { communityWriteOperation } from '@/sync';

import { createFriend, establishFollow, shareWorkout, waitForUpload } from '../support/community';
import { readServerDocument } from '../support/server';
import { createSignedInDevice } from './support/device';
import { getValue, openQuery, waitForValue } from './support/live-queries';

let device;
let friend;

beforeEach(async () => {
    [device, friend] = await Promise.all([createSignedInDevice(), createFriend('Test Friend')]);
});

describe('people', () => {
    test('search finds other users by the start of a word, ignoring case and accents', async () => {
        const suffix = randomUUID().slice(0, 8);
        updateDisplayName(device.account, `Test Élite${suffix}x`);
        updateDisplayName(friend.session, `Test Élite${suffix}x`);
        await Promise.all([device.waitUntilSynced(), waitForUpload(friend.session)]);

        const people = await searchPeople(device.account, `ELITE${suffix}`);

        expect(people).toMatchObject([{ id: friend.session.userId }]);
    });

    test('accepting a request offline moves the user to the followers at once', async () => {
        const requests = openQuery(createPeopleQuery(device.account, 'incomingRequests'));
        const followers = openQuery(createPeopleQuery(device.account, 'followers'));
        requestFollow(friend.session, device.account.userId);
        await waitForValue(requests, { totalCount: 1 });
        device.setOnline(false);

        acceptFollowRequest(device.account, friend.session.userId);

        expect(getValue(requests)).toEqual({ people: [], totalCount: 0 });
        expect(getValue(followers)).toMatchObject({
            people: [{ displayName: 'Test Friend' }],
            totalCount: 1,
        });
    });

    test('a request that a block refuses looks unanswered', async () => {
        // The SDK logs the refusal.
        jest.spyOn(console, 'warn').mockImplementation();
        blockUser(friend.session, device.account.userId);
        await waitForUpload(friend.session);

        requestFollow(device.account, friend.session.userId);
        await device.waitUntilSynced();
        await device.relaunchApp();

        const person = openQuery(createPersonQuery(device.account, friend.session.userId));
        await waitForValue(person, { relation: 'requested' });
        expect(device.syncState.refusedEntries).toEqual([]);
    });

    test('marking notifications read clears the badge at once and on the server', async () => {
        const unread = openQuery(createUnreadQuery(device.account));
        requestFollow(friend.session, device.account.userId);
        await waitForValue(unread, true);

        markNotificationsRead(device.account);

        expect(getValue(unread)).toBe(false);
        await device.waitUntilSynced();
        await waitForValue(openQuery(createNotificationsQuery(device.account)), [
            { type: 'followRequest', actor: { displayName: 'Test Friend' }, isRead: true },
        ]);
    });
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
        const comments = openQuery(createCommentsQuery(device.account, workoutId));

        addComment(device.account, workoutId, 'Well done');

        expect(getValue(comments)).toMatchObject([{ text: 'Well done', isPending: true }]);
        expect(getValue(detail).workout.commentCount).toBe(1);
    });

    test('receives the queued writes in order after a relaunch', async () => {
        device.setOnline(false);
        setReaction(device.account, workoutId, true);
        addComment(device.account, workoutId, 'First');
        addComment(device.account, workoutId, 'Second');

        await device.relaunchApp();
        device.setOnline(true);

        await waitForValue(openQuery(createCommentsQuery(friend.session, workoutId)), [
            { text: 'First' },
            { text: 'Second' },
        ]);
        await waitForValue(openQuery(createReactionsQuery(friend.session, workoutId)), [
            { displayName: 'Test Athlete' },
        ]);
    });

    test('loses a comment that its owner deletes', async () => {
        const comments = openQuery(createCommentsQuery(device.account, workoutId));
        addComment(device.account, workoutId, 'Well done');
        await waitForValue(comments, [{ isPending: false }]);

        deleteComment(friend.session, workoutId, getValue(comments)[0].id);

        await waitForValue(comments, []);
    });

    test('hides the comments of a blocked user', async () => {
        const commenter = await createFriend('Test Commenter');
        await establishFollow(commenter.session, friend.session);
        const comments = openQuery(createCommentsQuery(device.account, workoutId));
        addComment(commenter.session, workoutId, 'Well done');
        await waitForValue(comments, [{ text: 'Well done' }]);

        blockUser(device.account, commenter.session.userId);

        expect(getValue(comments)).toEqual([]);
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
