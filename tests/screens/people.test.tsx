import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { requestFollow } from '@/crud/community';

import {
    enterText,
    launchSignedIn,
    pressButton,
    pressTab,
    recordWorkout,
} from '../support/actions';
import { createFriend } from '../support/community';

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
    beforeEach(async () => {
        const friend = await createFriend('Test Friend');
        const { athlete } = await launchSignedIn();
        requestFollow(friend.session, athlete.userId);
    });

    test('sets the unread badge until the notifications are opened', async () => {
        await pressButton('Notifications, unread');
        await screen.findByText(/asked to follow you/);

        await pressButton('Back');

        expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
    });

    test('becomes a follower after Accept', async () => {
        await openPeople();

        await pressButton('Accept');

        expect(await screen.findByRole('radio', { name: 'Followers 1' })).toBeOnTheScreen();
    });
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
