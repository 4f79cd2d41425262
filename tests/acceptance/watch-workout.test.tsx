import { act, screen } from '@testing-library/react-native';

import { launchSubscriber, pressButton } from '../support/actions';
import { startPlan } from '../support/subscription';

let device;

beforeEach(async () => {
    const app = await launchSubscriber();
    device = app.device;
    const { planWorkouts } = await startPlan(app.runtime, {
        templateKey: 'faster-10k',
        fitnessInput: { recent5kSec: 1800 },
        daysPerWeek: 4,
        longDay: 6,
        startDate: '2055-01-06',
    });
    const { id, userId, date } = planWorkouts.find(({ kind }) => kind === 'easy');
    device.clock.setWallTime(Date.parse(`${date}T12:00Z`));
    act(() => device.system.emitForeground());

    act(() => void device.watch.deliverWorkout({ userId, planWorkoutId: id }));
    await pressButton(/Today · Run/);
    await pressButton('See my workout');
});

test('a plan workout from the watch gets a coach note', async () => {
    expect(await screen.findByText(/\bkilometers? \d/i)).toBeOnTheScreen();
});

test('a verse that the watch did not play is played once on the phone', async () => {
    await pressButton('Back');

    await pressButton(/Today · Run/);

    await screen.findByRole('button', { name: 'Play scripture' });
    expect(device.audio.playedAssetIds).toHaveLength(1);
});
