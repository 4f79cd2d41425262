import { act, screen } from '@testing-library/react-native';

import { launchSignedIn, pressButton, recordWorkout } from '../support/actions';

let device;

beforeEach(async () => {
    ({ device } = await launchSignedIn({ units: 'km' }));
});

test('reads the step count again on return to the foreground', async () => {
    device.health.stepCount = 3208;

    act(() => device.system.emitForeground());

    expect(await screen.findByLabelText('Steps today: 3,208')).toBeOnTheScreen();
});

test('shows steps after the user connects the health store', async () => {
    device.health.permission = 'undetermined';
    device.health.stepCount = 412;
    act(() => device.system.emitForeground());

    await pressButton(/^Connect Apple Health/);

    expect(await screen.findByLabelText('Steps today: 412')).toBeOnTheScreen();
});

test('counts the workouts that wait for a connection', async () => {
    act(() => device.network.setOnline(false));
    await recordWorkout(device, { distanceM: 1000, speedMps: 4 });

    await pressButton('Back');

    expect(await screen.findByText('You’re offline. 1 workout will sync later.')).toBeOnTheScreen();
});

test('counts a Sunday night run in New York in the previous week when viewed in London', async () => {
    device.clock.setWallTime(Date.parse('2027-01-11T02:30Z'));
    device.clock.setUtcOffset(-300);
    await recordWorkout(device, { distanceM: 1000, speedMps: 4 });
    await pressButton('Back');

    device.clock.setUtcOffset(0);
    act(() => device.system.emitForeground());

    expect(await screen.findByText('Yesterday · Run')).toBeOnTheScreen();
    expect(screen.getByLabelText('This week: 0 km')).toBeOnTheScreen();
});
