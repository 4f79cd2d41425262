import { act, screen, waitFor } from '@testing-library/react-native';

import verses from '../../assets/verses/verses.json';
import { launchSignedIn, openSettings, pressButton, toggleSwitch } from '../support/actions';

// The fake clock starts at noon UTC on 6 January.
const [yesterdayVerse, , tomorrowVerse] = verses.slice(4, 7);

let device;

beforeEach(async () => {
    ({ device } = await launchSignedIn());
});

test('Home changes the verse at local midnight', async () => {
    device.clock.setUtcOffset(9 * 60);
    device.clock.setWallTime(Date.parse('2027-01-06T15:00Z'));

    act(() => device.system.emitForeground());

    expect(await screen.findByText(tomorrowVerse.text)).toBeOnTheScreen();
});

test('Listen becomes available again when the reading ends', async () => {
    await pressButton('Listen');
    await screen.findByRole('button', { name: 'Stop listening' });

    device.audio.finishPlayback();

    expect(await screen.findByRole('button', { name: 'Listen' })).toBeOnTheScreen();
});

test('a playback failure is reported', async () => {
    device.audio.playbackError = new Error('Decoding failed');

    await pressButton('Listen');

    expect(await screen.findByText(/reading couldn’t be played/)).toBeOnTheScreen();
});

test('closing the verse stops its reading', async () => {
    await pressButton(/Verse of the day/);
    await screen.findByRole('button', { name: 'Share verse' });
    await pressButton('Listen');

    await pressButton('Close');

    await waitFor(() =>
        expect(device.audio).toMatchObject({
            playedAssetIds: [expect.anything()],
            isPlaying: false,
        }),
    );
});

test('shares the verse of an earlier day with its reference', async () => {
    await pressButton(/Verse of the day/);
    await pressButton('Previous day');
    await screen.findByText('Yesterday');

    await pressButton('Share verse');

    expect(device.sharing.sharedTexts).toEqual([
        `${yesterdayVerse.text}\n${yesterdayVerse.reference} (WEB)`,
    ]);
});

test('no reminder is scheduled by default', () => {
    expect(device.notifications.schedule).toEqual([]);
});

describe('the verse reminder', () => {
    async function enableReminder() {
        await openSettings();
        await pressButton(/^Reminders/);
        await toggleSwitch('Verse of the day');
        await waitFor(() => expect(device.notifications.schedule).not.toEqual([]));
    }

    test('is next scheduled at the selected time with the verse of that day', async () => {
        await enableReminder();
        await pressButton(/^Time/);

        act(() => device.dateTimePicker.selectValue(new Date(2027, 0, 6, 5, 45)));

        await waitFor(() =>
            expect(device.notifications.schedule[0]).toMatchObject({
                timeMs: Date.parse('2027-01-07T05:45Z'),
                body: tomorrowVerse.text,
            }),
        );
    });

    test('opens the verse screen', async () => {
        await enableReminder();

        act(() => device.notifications.openNotification(device.notifications.schedule[0]));

        expect(await screen.findByRole('button', { name: 'Share verse' })).toBeOnTheScreen();
    });

    test('is cancelled when it is turned off', async () => {
        await enableReminder();
        await screen.findByRole('switch', { checked: true });

        await toggleSwitch('Verse of the day');

        await waitFor(() => expect(device.notifications.schedule).toEqual([]));
    });

    test('shows an explanation if notifications are denied', async () => {
        device.notifications.permission = 'denied';

        await enableReminder();

        expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    });
});
