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
import { createFriend, establishFollow, shareWorkout } from '../support/community';

let friend, session;

beforeEach(async () => {
    const name = randomUUID().slice(0, 8);
    friend = await createFriend(name);
    friend.sharedWorkoutId = await shareWorkout(friend, {
        title: 'Shared run',
        visibility: 'followers',
    });
    await shareWorkout(friend, { title: 'Private run', visibility: 'private' });
    const app = await launchSignedIn();
    ({ session } = app.runtime.store.getState());

    await pressTab('Feed');
    await pressButton('Find friends');
    await enterText('Search by name', name);
    await pressButton('Follow');
    await waitForUpload(app.runtime);
    await pressButton('Back');
});

test('before a follow request is accepted, the feed shows none of the athlete’s workouts', async () => {
    // A later workout of an accepted follow shows that the server has processed the request.
    const acceptedFriend = await createFriend('Test Friend');
    await establishFollow(session, acceptedFriend.session);
    await shareWorkout(acceptedFriend, { title: 'Later run' });

    await screen.findByText('Later run');

    expect(screen.queryByText('Shared run')).not.toBeOnTheScreen();
});

test('after acceptance, the feed shows only the workouts shared with followers', async () => {
    acceptFollowRequest(friend.session, session.userId);

    expect(await screen.findByText('Shared run')).toBeOnTheScreen();
    expect(screen.queryByText('Private run')).not.toBeOnTheScreen();
});

test('a deleted workout is removed from the feed', async () => {
    acceptFollowRequest(friend.session, session.userId);
    await screen.findByText('Shared run');

    deleteWorkout(friend.session, friend.sharedWorkoutId);

    expect(await screen.findByText('Better together')).toBeOnTheScreen();
});
