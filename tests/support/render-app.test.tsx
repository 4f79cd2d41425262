import { screen, userEvent } from '@testing-library/react-native';

import { createTestDevice, launchApp, signUpAthlete, simulateMovement } from './render-app';

test('shows simulated movement in the recording of a signed-up athlete', async () => {
    const device = createTestDevice();
    await signUpAthlete(device, { units: 'km', hasPairedSensor: true });
    await launchApp(device, { initialUrl: '/record' });
    await userEvent.press(await screen.findByRole('button', { name: 'Start' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Start now' }));
    await screen.findByRole('button', { name: 'Pause' });

    simulateMovement(device, { distanceM: 1204, speedMps: 4, hr: 152 });

    expect(screen.getByLabelText('Distance: 1.20 km')).toBeVisible();
    expect(screen.getByLabelText('Time: 5:01')).toBeVisible();
    expect(screen.getByLabelText(/^Heart rate.*: 152 bpm$/)).toBeVisible();
});
