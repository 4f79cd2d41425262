import { act, screen } from '@testing-library/react-native';

import {
    finishRecording,
    launchSignedIn,
    pressButton,
    pressTab,
    startRecording,
} from '../support/actions';
import { closeApp, launchApp, simulateMovement } from '../support/render-app';

let device;

beforeEach(async () => {
    ({ device } = await launchSignedIn({ units: 'km' }));
});

test('shows GPS as ready after an accurate fix', async () => {
    await pressTab('Record');
    await screen.findByText('Searching…');

    simulateMovement(device, { distanceM: 1, speedMps: 1 });

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('starts recording when the countdown ends', async () => {
    await pressTab('Record');
    await pressButton('Start');
    await screen.findByRole('timer', { name: '3' });

    device.clock.advanceTime(3000);

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test.each([
    ['Run', 'Pace /km: 4:10'],
    ['Ride', 'Speed km/h: 14.4'],
])('shows 4 m/s on a %s as "%s"', async (type, expected) => {
    await startRecording(type);

    simulateMovement(device, { distanceM: 400, speedMps: 4 });

    expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

test('shows the heart rate of a newly paired sensor', async () => {
    await pressTab('Record');
    await pressButton(/Heart rate sensor/);
    await pressButton(/Chest strap/);
    await screen.findByText('Connected');

    act(() => device.heartRate.emitMeasurement(72));

    expect(await screen.findByText('72 bpm')).toBeOnTheScreen();
});

test('returns to a minimized recording through the bar on Home', async () => {
    await startRecording();
    await pressButton('Minimize');
    simulateMovement(device, { distanceM: 1000, speedMps: 4 });

    await pressButton('Back to your run');

    expect(await screen.findByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
});

test('refuses to save a recording under 100 m and 60 s', async () => {
    await startRecording();
    simulateMovement(device, { distanceM: 90, speedMps: 3 });

    await finishRecording();

    expect(await screen.findByText('Too short to save')).toBeOnTheScreen();
});

test('saves nothing after Discard', async () => {
    await startRecording();
    simulateMovement(device, { distanceM: 1000, speedMps: 4 });
    await pressButton('Pause');

    await pressButton('Discard');
    await pressButton('Discard run');
    await pressButton('Close');

    expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
});

test('links to the system settings when location is approximate', async () => {
    device.location.permission = 'approximate';
    device.location.permissionAfterRequest = 'approximate';
    await pressTab('Record');
    await pressButton('Start');
    await screen.findByText('Precise location is off');

    await pressButton('Open Settings');

    expect(device.system.settingsOpenCount).toBe(1);
});

test('reports the automatic save at the 12 h limit', async () => {
    await startRecording();
    simulateMovement(device, { distanceM: 1000, speedMps: 4 });

    device.clock.advanceTime(12 * 3600_000);
    await pressButton('See my workout');

    expect(await screen.findByLabelText('Total time: 12:00:00')).toBeOnTheScreen();
});

describe('10 minutes after the process ended at 5 km', () => {
    beforeEach(async () => {
        await startRecording();
        simulateMovement(device, { distanceM: 5000, speedMps: 4 });
        await closeApp();
        device.clock.advanceTime(600_000);
        await launchApp(device);
    });

    test.each([
        ['Save workout', 'Total time: 20:50'],
        ['Resume', 'Time: 20:50'],
    ])('"%s" keeps the 5 km without the 10 minutes', async (action, expectedTime) => {
        await pressButton(action);

        expect(await screen.findByLabelText(expectedTime)).toBeOnTheScreen();
        expect(screen.getByLabelText('Distance: 5.00 km')).toBeOnTheScreen();
    });
});
