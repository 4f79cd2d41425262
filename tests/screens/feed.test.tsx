import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addComment, removeFollower } from '@/crud/community';
import { addPhotos } from '@/crud/media';

import { enterText, launchSignedIn, pressButton, pressTab, selectOption } from '../support/actions';
import { createFriend, establishFollow, shareWorkout } from '../support/community';
import { launchApp } from '../support/render-app';

let device, athlete, session, friend, workoutId;

beforeEach(async () => {
    friend = await createFriend('Test Friend');
    workoutId = await shareWorkout(friend, { title: 'Sunrise loop', visibility: 'followers' });
    const app = await launchSignedIn({ units: 'km' });
    ({ device, athlete } = app);
    ({ session } = app.runtime.store.getState());
    await establishFollow(session, friend.session);
    await pressTab('Feed');
    await screen.findByText('Sunrise loop');
});

test('shows the splits in the viewer’s units', async () => {
    await pressButton(/^Sunrise loop/);

    expect(await screen.findByLabelText(/^Km 1:/)).toBeOnTheScreen();
});

test('shows cached items with the banner after an offline relaunch', async () => {
    act(() => device.network.setOnline(false));
    await launchApp(device);

    await pressTab('Feed');

    expect(await screen.findByText('Sunrise loop')).toBeOnTheScreen();
    expect(screen.getByText(/You’re offline\. Last updated/)).toBeOnTheScreen();
});

test('shows a reaction at once while offline', async () => {
    act(() => device.network.setOnline(false));

    fireEvent.press(screen.getByRole('checkbox'));

    expect(
        await screen.findByRole('checkbox', { name: 'Encourage, 1 encouragement', checked: true }),
    ).toBeOnTheScreen();
});

test('shows an offline comment as sending', async () => {
    await pressButton(/^Sunrise loop/);
    await screen.findByText(/^No comments yet/);
    act(() => device.network.setOnline(false));

    await enterText('Add a comment', 'Well done!');
    await pressButton('Send comment');

    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
});

test('shows the offline notice instead of splits that are not loaded', async () => {
    act(() => device.network.setOnline(false));

    await pressButton(/^Sunrise loop/);

    expect(await screen.findByText(/This will load when you’re back online/)).toBeOnTheScreen();
});

test('keeps the offline notices of the splits and the thread after an offline comment', async () => {
    addComment(friend.session, workoutId, 'Felt good');
    await screen.findByRole('button', { name: '1 comment' });
    act(() => device.network.setOnline(false));
    await pressButton(/^Sunrise loop/);

    await enterText('Add a comment', 'Well done!');
    await pressButton('Send comment');

    await screen.findByText('Sending…');
    expect(screen.getAllByText(/This will load when you’re back online/)).toHaveLength(2);
});

test('Delete comment removes the comment', async () => {
    await pressButton(/^Sunrise loop/);
    await enterText('Add a comment', 'Well done!');
    await pressButton('Send comment');
    await pressButton('Actions for Test Athlete’s comment');

    await pressButton('Delete comment');

    expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
});

test('Retry loads a full-size photo that failed', async () => {
    const getUrl = jest
        .spyOn(session.media.store, 'getUrl')
        .mockRejectedValue(new Error('Connection reset'));
    await addPhotos(friend.session, workoutId);
    await pressButton('Photo 1 of 1');
    fireEvent(await screen.findByTestId('photo-pager'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 700 } },
    });
    await screen.findByText('The full-size photo couldn’t be loaded.');
    getUrl.mockRestore();

    await pressButton('Retry');

    await waitFor(async () => expect(await device.files.listPaths()).toHaveLength(1));
    expect(screen.queryByText('The full-size photo couldn’t be loaded.')).not.toBeOnTheScreen();
});

test('refuses a comment over 500 characters', async () => {
    await pressButton(/^Sunrise loop/);

    await enterText('Add a comment', 'x'.repeat(501));

    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

test('clears an open workout when the viewer is removed as a follower', async () => {
    await pressButton(/^Sunrise loop/);
    await screen.findByText(/^No comments yet/);

    removeFollower(friend.session, athlete.userId);

    expect(await screen.findByText('Workout unavailable')).toBeOnTheScreen();
});

test('blocking the author empties the feed', async () => {
    await pressButton('More actions');
    await pressButton('Block Test Friend');

    await pressButton('Block');

    expect(await screen.findByText('Better together')).toBeOnTheScreen();
});

test('confirms a report', async () => {
    await pressButton('More actions');
    await pressButton('Report workout');

    await selectOption('Spam');

    expect(await screen.findByText(/We’ll take a look/)).toBeOnTheScreen();
});
