import { act, screen } from '@testing-library/react-native';

import {
    enterText,
    launchSignedIn,
    pressButton,
    recordWorkout,
    selectOption,
    submitSignIn,
    waitForUpload,
} from '../support/actions';
import { createTestDevice, launchApp } from '../support/render-app';

let device, athlete, runtime;

beforeEach(async () => {
    ({ device, athlete, runtime } = await launchSignedIn({ units: 'km', hasPairedSensor: true }));
    await recordWorkout(device, { distanceM: 1500, speedMps: 4, hr: 150 });
});

test('shows the pace of the last split pro rata', async () => {
    expect(await screen.findByLabelText(/^Last 0\.50 km: 4:10 \/km/)).toBeOnTheScreen();
});

test('describes the heart-rate chart in text', async () => {
    expect(await screen.findByLabelText('Heart rate chart: 150 avg · 150 max')).toBeOnTheScreen();
});

test('Back leads to Home with exactly one workout', async () => {
    await pressButton('Back');

    expect(await screen.findAllByRole('button', { name: /Afternoon run/ })).toHaveLength(1);
});

test('changes the visibility', async () => {
    await pressButton('Visible to: Only you');
    await selectOption(/Followers/);

    expect(await screen.findByRole('button', { name: 'Visible to: Followers' })).toBeOnTheScreen();
});

test('shows an edited title and notes', async () => {
    await pressButton('How did it feel?');
    await enterText('Title', '  Hills   & <wind> 🌬️ ');
    await enterText('Notes', 'Strong finish.');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Hills & <wind> 🌬️' })).toBeOnTheScreen();
    expect(screen.getByText('Strong finish.')).toBeOnTheScreen();
});

test('refuses a title over 80 characters', async () => {
    await pressButton('How did it feel?');
    await enterText('Title', 'x'.repeat(81));

    await pressButton('Save');

    expect(await screen.findByText('Use 80 characters or fewer.')).toBeOnTheScreen();
});

test('keeps typed notes when the user cancels leaving the editor', async () => {
    await pressButton('How did it feel?');
    await enterText('Notes', 'Strong finish.');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Strong finish.')).toBeOnTheScreen();
});

test('opens with its splits after an offline relaunch', async () => {
    act(() => device.network.setOnline(false));
    await launchApp(device);

    await pressButton(/Afternoon run/);

    expect(await screen.findByLabelText(/^Km 1: 4:10/)).toBeOnTheScreen();
});

test('loads the splits on a second device once it is back online', async () => {
    await waitForUpload(runtime);
    const secondDevice = createTestDevice();
    await launchApp(secondDevice);
    await submitSignIn(athlete);
    await screen.findByText('Afternoon run');
    act(() => secondDevice.network.setOnline(false));
    await pressButton(/Afternoon run/);
    await screen.findByText(/Splits and charts will load/);

    act(() => secondDevice.network.setOnline(true));

    expect(await screen.findByLabelText(/^Km 1: 4:10/)).toBeOnTheScreen();
});
