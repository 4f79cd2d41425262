import { randomUUID } from 'node:crypto';

import {
    acceptFollowRequest,
    blockUser,
    createNotificationsQuery,
    createPeopleQuery,
    createPersonQuery,
    createUnreadQuery,
    markNotificationsRead,
    removeFollow,
    removeFollower,
    requestFollow,
    searchPeople,
} from '@/crud/community';
import { updateDisplayName } from '@/crud/profile';

import { createFriend, establishFollow, waitForUpload } from '../support/community';
import { waitForListeners } from '../support/listeners';
import { deleteServerDocument, readServerDocument, writeServerDocument } from '../support/server';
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
        await waitForListeners(device.account);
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

    test('a requester without a profile is listed as Athlete', async () => {
        requestFollow(friend.session, device.account.userId);
        await waitForUpload(friend.session);

        await deleteServerDocument(`users/${friend.session.userId}`);

        await waitForValue(openQuery(createPeopleQuery(device.account, 'incomingRequests')), {
            people: [{ id: friend.session.userId, displayName: 'Athlete' }],
        });
    });

    test('a follower with an invalid profile can be opened as Athlete', async () => {
        // parseDocument logs the invalid profile.
        jest.spyOn(console, 'warn').mockImplementation();
        await establishFollow(friend.session, device.account);

        await writeServerDocument(`users/${friend.session.userId}`, { displayName: 42 });

        await waitForValue(openQuery(createPersonQuery(device.account, friend.session.userId)), {
            person: { displayName: 'Athlete' },
            incomingStatus: 'accepted',
        });
    });

    test('an unknown user is not found', async () => {
        await waitForValue(openQuery(createPersonQuery(device.account, 'unknownUser')), null);
    });

    describe('a request with a queued acceptance', () => {
        let followers;

        beforeEach(async () => {
            const requests = openQuery(createPeopleQuery(device.account, 'incomingRequests'));
            followers = openQuery(createPeopleQuery(device.account, 'followers'));
            await waitForListeners(device.account);
            requestFollow(friend.session, device.account.userId);
            await waitForValue(requests, { totalCount: 1 });
            await waitForValue(followers, { totalCount: 0 });
            // The listeners stay online, so that no restart corrects their values.
            device.account.outbox.setOnline(false);
            acceptFollowRequest(device.account, friend.session.userId);
        });

        test('is deleted without an acceptance if the follower is then removed', async () => {
            const followPath = `follows/${friend.session.userId}_${device.account.userId}`;
            const callFunction = jest.spyOn(device.account.api, 'callFunction');

            removeFollower(device.account, friend.session.userId);
            device.account.outbox.setOnline(true);
            await device.waitUntilSynced();

            expect(callFunction).not.toHaveBeenCalledWith('acceptFollowRequest', expect.anything());
            expect(await readServerDocument(followPath)).toBeNull();
        });

        test('adds no follower if it was cancelled in the meantime', async () => {
            removeFollow(friend.session, device.account.userId);
            await waitForUpload(friend.session);

            device.account.outbox.setOnline(true);
            await device.waitUntilSynced();

            expect(getValue(followers)).toEqual({ people: [], totalCount: 0 });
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
        await waitForListeners(device.account);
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
