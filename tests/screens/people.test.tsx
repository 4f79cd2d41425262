import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { blockUser, removeFollow, requestFollow } from '@/crud/community';

import {
    enterText,
    launchSignedIn,
    openSettings,
    pressButton,
    pressTab,
    recordWorkout,
    selectOption,
} from '../support/actions';
import { createFriend, establishFollow } from '../support/community';

async function openPeople() {
    await pressTab('You');
    await pressButton('People');
}

test('search matches the start of a later word, ignoring case and accents', async () => {
    const suffix = randomUUID().slice(0, 8);
    await createFriend(`Test Éclair${suffix}`);
    await launchSignedIn();
    await openPeople();

    await enterText('Search by name', ` ECLAIR${suffix.slice(0, 6)}`);

    expect(await screen.findByText(`Test Éclair${suffix}`)).toBeOnTheScreen();
});

describe('an incoming request', () => {
    let friend, athlete;

    beforeEach(async () => {
        friend = await createFriend('Test Friend');
        ({ athlete } = await launchSignedIn());
        requestFollow(friend.session, athlete.userId);
    });

    test('sets the unread badge until the notifications are opened', async () => {
        await pressButton('Notifications, unread');
        await screen.findByText(/asked to follow you/);

        await pressButton('Back');

        expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
    });

    test('is marked read if it is sent again while the notifications are open', async () => {
        await pressButton('Notifications, unread');
        await screen.findByText(/asked to follow you/);
        removeFollow(friend.session, athlete.userId);
        await screen.findByText('All quiet');

        requestFollow(friend.session, athlete.userId);
        await screen.findByText(/asked to follow you/);
        await pressButton('Back');

        expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
    });

    test('is removed after Decline', async () => {
        await openPeople();

        await pressButton('Decline');

        expect(await screen.findByRole('radio', { name: 'Followers 0' })).toBeOnTheScreen();
        expect(screen.queryByText('Test Friend')).not.toBeOnTheScreen();
    });

    test('becomes a follower after Accept', async () => {
        await openPeople();

        await pressButton('Accept');

        expect(await screen.findByRole('radio', { name: 'Followers 1' })).toBeOnTheScreen();
    });
});

test('Unfollow removes the person from Following', async () => {
    const friend = await createFriend('Test Friend');
    const { runtime } = await launchSignedIn();
    await establishFollow(runtime.store.getState().session, friend.session);
    await openPeople();
    await selectOption('Following 1');
    await pressButton('Following');

    await pressButton('Unfollow');

    expect(await screen.findByText(/^You aren’t following anyone/)).toBeOnTheScreen();
});

test('Unblock removes the person from the blocked athletes', async () => {
    const friend = await createFriend('Test Friend');
    const { runtime } = await launchSignedIn();
    act(() => blockUser(runtime.store.getState().session, friend.session.userId));
    await openSettings();
    await pressButton('Blocked athletes');

    await pressButton('Unblock');

    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});

test('Remove photo removes a photo that could not be uploaded', async () => {
    const { device, runtime } = await launchSignedIn();
    const { media } = runtime.store.getState().session;
    jest.spyOn(media.store, 'upload').mockRejectedValue(new ApiError('refused'));
    await recordWorkout(device, { distanceM: 400, speedMps: 4 });
    await pressButton(/^Add photos/);
    await screen.findByText('Couldn’t upload');
    await pressButton('Photo 1 of 1');

    await pressButton('Remove photo');
    await pressButton('Yes, remove it');

    expect(await screen.findByText('0 of 6')).toBeOnTheScreen();
});

test('photos that are added offline show as uploading', async () => {
    const { device } = await launchSignedIn();
    act(() => device.network.setOnline(false));
    await recordWorkout(device, { distanceM: 1000, speedMps: 4 });
    device.imagePicker.selectionCount = 2;

    await pressButton(/^Add photos/);

    await screen.findByText('2 of 6');
    expect(screen.getAllByText('Uploading')).toHaveLength(2);
});
