import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { acceptFollowRequest } from '@/crud/community';
import { deleteWorkout } from '@/crud/workout';

import {
    enterText,
    launchSignedIn,
    pressButton,
    pressTab,
    waitForUpload,
} from '../support/actions';
import { createFriend, shareWorkout } from '../support/community';

let friend, athlete;

beforeEach(async () => {
    const name = randomUUID().slice(0, 8);
    friend = await createFriend(name);
    friend.sharedWorkoutId = await shareWorkout(friend, {
        title: 'Shared run',
        visibility: 'followers',
    });
    await shareWorkout(friend, { title: 'Private run', visibility: 'private' });
    const app = await launchSignedIn();
    athlete = app.athlete;

    await pressTab('Feed');
    await pressButton('Find friends');
    await enterText('Search by name', name);
    await pressButton('Follow');
    await waitForUpload(app.runtime);
    await pressButton('Back');
});

test('before a follow request is accepted, the feed shows none of the athlete’s workouts', async () => {
    expect(await screen.findByText('Better together')).toBeOnTheScreen();
});

test('after acceptance, the feed shows only the workouts shared with followers', async () => {
    acceptFollowRequest(friend.session, athlete.userId);

    expect(await screen.findByText('Shared run')).toBeOnTheScreen();
    expect(screen.queryByText('Private run')).not.toBeOnTheScreen();
});

test('a deleted workout is removed from the feed', async () => {
    acceptFollowRequest(friend.session, athlete.userId);
    await screen.findByText('Shared run');

    deleteWorkout(friend.session, friend.sharedWorkoutId);

    expect(await screen.findByText('Better together')).toBeOnTheScreen();
});
