import { act, screen, waitFor } from '@testing-library/react-native';

import { getVerseForDate } from '@/domain/verse';

import {
    finishRecording,
    launchOnPlanDay,
    pressButton,
    startRecording,
    toggleSwitch,
} from '../support/actions';
import { closeApp, launchApp, simulateMovement } from '../support/render-app';
import { deleteServerDocument } from '../support/server';

const SPLIT_REFERENCE = /\bkilometers? \d/i;

let device, planWorkout;

/** Moves in steps of 1 s, so that cues are spoken before they become stale. */
async function runAtPace(paceSecPerKm, durationSec) {
    const speedMps = 1000 / paceSecPerKm;
    for (let second = 0; second < durationSec; second++) {
        await act(async () => simulateMovement(device, { distanceM: speedMps, speedMps }));
    }
}

function countPaceAlerts() {
    return device.audio.spokenTexts.filter((text) => /^Speed up/.test(text)).length;
}

async function finishWorkout() {
    simulateMovement(device, { distanceM: 2300, speedMps: 1000 / 450 });
    await finishRecording();
    await pressButton('See my workout');
}

beforeEach(async () => {
    ({ device, planWorkout } = await launchOnPlanDay(
        ({ kind, segments }) => kind === 'intervals' && segments[1].durationSec >= 120,
    ));
    await startRecording();
});

test('20 s at 30 s/km slower than an interval’s band gives one alert, then 60 s of silence', async () => {
    const slowPaceSecPerKm = planWorkout.segments[1].targetHighSecPerKm + 30;
    await pressButton('Skip segment');

    await runAtPace(slowPaceSecPerKm, 20);
    const alertCountAt20Sec = countPaceAlerts();
    await runAtPace(slowPaceSecPerKm, 54);

    expect([alertCountAt20Sec, countPaceAlerts()]).toEqual([1, 1]);
});

test('pace alerts can be turned off during a recording', async () => {
    await pressButton('Audio cues');
    await toggleSwitch('Pace alerts');
    await pressButton('Back');
    await pressButton('Skip segment');

    await runAtPace(planWorkout.segments[1].targetHighSecPerKm + 30, 20);

    expect(countPaceAlerts()).toBe(0);
});

test('a recovered recording resumes in its segment', async () => {
    await pressButton('Skip segment');
    await closeApp();
    device.clock.advanceTime(600_000);
    await launchApp(device);

    await pressButton('Resume');

    expect(await screen.findByText(/^Interval 1 of \d/)).toBeOnTheScreen();
});

test('a plan workout finished online gets a coach note with split numbers', async () => {
    await finishWorkout();

    expect(await screen.findByText(SPLIT_REFERENCE)).toBeOnTheScreen();
});

test('a plan workout finished offline gets its note after reconnecting', async () => {
    act(() => device.network.setOnline(false));
    await finishWorkout();
    await screen.findByText(/note is waiting for a connection/);

    act(() => device.network.setOnline(true));

    expect(await screen.findByText(SPLIT_REFERENCE)).toBeOnTheScreen();
});

test('a coach note stays readable after a lapse', async () => {
    await finishWorkout();
    await screen.findByText(SPLIT_REFERENCE);
    await pressButton('Back');
    device.billing.lapseSubscription();
    await screen.findByText('Your plan is on hold');

    await pressButton(/Today · Run/);

    expect(await screen.findByText(SPLIT_REFERENCE)).toBeOnTheScreen();
});

test('scripture plays once at the finish, and not when Summary is reopened', async () => {
    await finishWorkout();
    await pressButton('Back');

    await pressButton(/Today · Run/);

    await screen.findByRole('button', { name: 'Play scripture' });
    expect(device.audio.playedAssetIds).toHaveLength(1);
});

test('a muted phone shows the scripture as text', async () => {
    device.audio.isMuted = true;
    simulateMovement(device, { distanceM: 400, speedMps: 4 });

    await finishRecording();

    await screen.findByRole('button', { name: 'See my workout' });
    expect(screen.getByText(getVerseForDate(planWorkout.date).text)).toBeVisible();
});

test('a muted phone plays the scripture only on request', async () => {
    device.audio.isMuted = true;
    await finishWorkout();

    await pressButton('Play scripture');

    await waitFor(() =>
        expect(device.audio).toMatchObject({
            isPlaying: true,
            playedAssetIds: [expect.anything()],
        }),
    );
});

test('a note that fails can be retried until its third attempt', async () => {
    // Without settings, the server cannot choose the units, so each attempt fails.
    await deleteServerDocument(`settings/${planWorkout.userId}`);
    await finishWorkout();

    await pressButton('Retry');
    await screen.findByText(/reading your splits/);
    await pressButton('Retry');

    expect(await screen.findByText(/We tried three times/)).toBeOnTheScreen();
});
