import { notificationSchema } from '@/domain/schema';

import {
    addFollow,
    deliverEvent,
    getFollowPath,
    readNotifications,
    respondToFollow,
    writeWithTrigger,
} from './community-environment';
import { createUser, firestore, readDocument } from './handler-environment';

let owner;
let follower;

const readStatus = async () =>
    (await readDocument(getFollowPath(follower, owner)))?.status ?? 'absent';
const markRead = (time) =>
    owner.callFunction('markNotificationsRead', { maxCreatedAt: Date.parse(time) });

beforeEach(() => {
    owner = createUser();
    follower = createUser();
});

test.each([
    ['acceptFollowRequest', 'pending', 'accepted'],
    ['acceptFollowRequest', 'accepted', 'accepted'],
    ['declineFollowRequest', 'pending', 'absent'],
    ['declineFollowRequest', 'accepted', 'accepted'],
    ['removeFollower', 'accepted', 'absent'],
    ['removeFollower', 'pending', 'pending'],
])('after %s, a follow that was %s is %s', async (callableName, status, expected) => {
    await addFollow(follower, owner, status);

    await respondToFollow(callableName, follower, owner);

    expect(await readStatus()).toBe(expected);
});

describe.each([
    ['acceptFollowRequest', 'pending'],
    ['declineFollowRequest', 'pending'],
    ['removeFollower', 'accepted'],
])('a stale %s', (callableName, status) => {
    test('does nothing without a follow', async () => {
        await respondToFollow(callableName, follower, owner);

        expect(await readStatus()).toBe('absent');
    });

    test('does not apply to a newer request', async () => {
        await addFollow(follower, owner, status, 'request-2');

        await respondToFollow(callableName, follower, owner);

        expect(await readStatus()).toBe(status);
    });
});

test.each([
    ['acceptFollowRequest', 'pending'],
    ['declineFollowRequest', 'pending'],
    ['removeFollower', 'accepted'],
])('after %s by a third user, a follow stays %s', async (callableName, status) => {
    await addFollow(follower, owner, status);

    await respondToFollow(callableName, follower, createUser());

    expect(await readStatus()).toBe(status);
});

test('a follower cannot accept their own request', async () => {
    await addFollow(follower, owner, 'pending');

    await follower.callFunction('acceptFollowRequest', {
        followerId: follower.userId,
        followeeId: owner.userId,
        requestId: 'request-1',
    });

    expect(await readStatus()).toBe('pending');
});

describe('the notification of a request', () => {
    let requestEvent;

    beforeEach(async () => {
        requestEvent = await addFollow(follower, owner, 'pending');
    });

    test('is unread and identifies the request', async () => {
        const [notification] = await readNotifications(owner);

        expect(notificationSchema.parse(notification)).toMatchObject({
            type: 'followRequest',
            actorId: follower.userId,
            requestId: 'request-1',
            isRead: false,
        });
    });

    test('is replaced by one for the follower on acceptance', async () => {
        await respondToFollow('acceptFollowRequest', follower, owner);

        expect(await readNotifications(owner)).toEqual([]);
        expect(await readNotifications(follower)).toMatchObject([
            { type: 'followAccepted', actorId: owner.userId },
        ]);
    });

    test('is deleted on decline, without one for the follower', async () => {
        await respondToFollow('declineFollowRequest', follower, owner);

        expect(await readNotifications(owner)).toEqual([]);
        expect(await readNotifications(follower)).toEqual([]);
    });

    test('stays deleted when its event arrives after a cancellation', async () => {
        await writeWithTrigger(getFollowPath(follower, owner), (ref) => ref.delete());

        await deliverEvent(requestEvent);

        expect(await readNotifications(owner)).toEqual([]);
    });

    test('stays read when its event is delivered twice', async () => {
        await markRead('2027-01-04T12:00Z');

        await deliverEvent(requestEvent);

        expect(await readNotifications(owner)).toMatchObject([{ isRead: true }]);
    });

    test('is unread again for a new request', async () => {
        await markRead('2027-01-04T12:00Z');

        await addFollow(follower, owner, 'pending', 'request-2');

        expect(await readNotifications(owner)).toMatchObject([
            { requestId: 'request-2', isRead: false },
        ]);
    });

    test('stays unread if it is newer than maxCreatedAt', async () => {
        await markRead('2027-01-04T11:59Z');

        expect(await readNotifications(owner)).toMatchObject([{ isRead: false }]);
    });
});

test('removeFollower deletes the notification of the acceptance', async () => {
    await addFollow(follower, owner, 'accepted');

    await respondToFollow('removeFollower', follower, owner);

    expect(await readNotifications(follower)).toEqual([]);
});

test('markNotificationsRead marks more notifications than one batch holds', async () => {
    const notificationsRef = firestore.collection(`users/${owner.userId}/notifications`);
    const batch = firestore.batch();
    Array.from({ length: 501 }).forEach(() =>
        batch.set(notificationsRef.doc(), { isRead: false, createdAt: 1 }),
    );
    await batch.commit();

    await markRead('2027-01-04T12:00Z');

    expect((await notificationsRef.where('isRead', '==', true).get()).size).toBe(501);
});
