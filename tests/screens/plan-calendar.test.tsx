import { act, screen, waitFor } from '@testing-library/react-native';

import {
    deleteOpenWorkout,
    finishRecording,
    launchSubscriber,
    openSettings,
    pressButton,
    pressTab,
    recordWorkout,
    selectOption,
    toggleSwitch,
} from '../support/actions';
import { simulateMovement } from '../support/render-app';
import { startPlan } from '../support/subscription';

/** The fake clock starts on Wednesday 6 January, so today's session is the long run. */
const PLAN_INPUT = {
    templateKey: 'first-10k',
    fitnessInput: { recent5kSec: 1800 },
    daysPerWeek: 3,
    longDay: 3,
    restDay: 4,
    startDate: '2055-01-06',
};
const RUN = { distanceM: 1000, speedMps: 4 };

let device;

beforeEach(async () => {
    const app = await launchSubscriber();
    device = app.device;
    await startPlan(app.runtime, PLAN_INPUT);
});

function setTime(time) {
    device.clock.setWallTime(Date.parse(time));
    act(() => device.system.emitForeground());
}

test('a workout that is started from the plan marks its day done', async () => {
    await recordWorkout(device, RUN);
    await pressButton('See my workout');

    await pressButton('Back');

    expect(await screen.findByText('Done: Long run')).toBeOnTheScreen();
});

test('deleting the linked workout schedules its day again', async () => {
    await recordWorkout(device, RUN);
    await pressButton('See my workout');

    await deleteOpenWorkout();

    expect(await screen.findByRole('button', { name: 'Start today’s workout' })).toBeOnTheScreen();
});

async function recordAndLinkWorkout() {
    await pressButton('Start today’s workout');
    await toggleSwitch('Today’s plan workout');
    await pressButton('Start');
    await pressButton('Start now');
    await screen.findByRole('button', { name: 'Pause' });
    simulateMovement(device, { distanceM: 2000, speedMps: 4 });
    await finishRecording();
    await pressButton('Back');
    await pressButton(/Long run/);
    await pressButton('Link a workout from this day');
    await selectOption(/2\.00 km/);
}

test('a workout from the same day can be linked afterwards', async () => {
    await recordAndLinkWorkout();

    expect(await screen.findByText('Done')).toBeOnTheScreen();
});

test('a linked workout has a coach note after its plan has ended', async () => {
    await recordAndLinkWorkout();
    await pressButton('Back');
    await pressTab('Plan');
    await pressButton('Plan actions');
    await pressButton('Abandon plan');
    await pressButton('Yes, abandon it');

    await pressTab('Home');
    await pressButton(/Today · Run/);

    expect(await screen.findByText(/\bkilometers? \d/i)).toBeOnTheScreen();
});

test('a session can be swapped offline', async () => {
    act(() => device.network.setOnline(false));
    await pressButton(/Long run/);

    await pressButton('Swap with another day');
    await selectOption(/^Friday/);
    await pressButton('Back');

    expect(await screen.findByText('Next: Long run on Fri, Jan 8')).toBeOnTheScreen();
});

test('a session can be skipped offline', async () => {
    act(() => device.network.setOnline(false));
    await pressButton(/Long run/);

    await pressButton('Skip this workout');

    expect(await screen.findByText('Skipped')).toBeOnTheScreen();
});

test('a session is missed from local midnight', async () => {
    await pressTab('Plan');
    device.clock.setUtcOffset(120);

    setTime('2055-01-06T22:00Z');

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('abandoning the plan shows the catalogue', async () => {
    await pressTab('Plan');
    await pressButton('Plan actions');
    await pressButton('Abandon plan');

    await pressButton('Yes, abandon it');

    expect(await screen.findByText('First Marathon')).toBeOnTheScreen();
});

test('the completion screen follows the goal', async () => {
    setTime('2055-03-10T12:00Z');
    await recordWorkout(device, RUN);
    await pressButton('See my workout');
    await pressButton('Back');
    await pressTab('Plan');

    setTime('2055-03-17T12:00Z');

    expect(await screen.findByRole('heading', { name: 'Plan complete' })).toBeOnTheScreen();
});

test('a lapse freezes the plan', async () => {
    await pressButton(/Long run/);

    device.billing.lapseSubscription();

    expect(await screen.findByRole('button', { name: 'Renew' })).toBeOnTheScreen();
    expect(screen.queryByText('Skip this workout')).not.toBeOnTheScreen();
});

test('the training reminder names the session of the day', async () => {
    setTime('2055-01-06T05:00Z');
    await openSettings();
    await pressButton(/^Reminders/);

    await toggleSwitch('Training days');

    await waitFor(() =>
        expect(device.notifications.schedule[0]).toMatchObject({
            title: 'Long run',
            timeMs: Date.parse('2055-01-06T06:30Z'),
        }),
    );
});
