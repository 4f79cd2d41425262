import { act, screen } from '@testing-library/react-native';

import { launchOnPlanDay, pressButton } from '../support/actions';

let device;

beforeEach(async () => {
    const app = await launchOnPlanDay(({ kind }) => kind === 'easy');
    device = app.device;
    const { id, userId } = app.planWorkout;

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
