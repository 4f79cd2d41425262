import { act, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import {
    enterText,
    launchSignedIn,
    openSettings,
    pressButton,
    pressTab,
    recordWorkout,
    selectOption,
    submitSignIn,
    waitForUpload,
} from '../support/actions';
import { createTestDevice, launchApp } from '../support/render-app';

const RUN = { distanceM: 2000, speedMps: 4, hr: 150 };

let device, athlete, runtime;

beforeEach(async () => {
    ({ device, athlete, runtime } = await launchSignedIn({ hasPairedSensor: true }));
    await recordWorkout(device, RUN);
    await pressButton('Back');
    await openSettings();
});

async function openWorkout() {
    await pressButton('Back');
    await pressTab('Home');
    await pressButton(/Afternoon run/);
}

async function waitForSharedBytes({ sharing }) {
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    return Buffer.concat(sharing.sharedFiles[0].chunks);
}

test('changing the units changes the splits of a saved workout', async () => {
    await pressButton(/^Units/);
    await selectOption('Kilometers');

    await openWorkout();

    expect(await screen.findAllByLabelText(/^Km \d: 4:10 \/km/)).toHaveLength(2);
});

test('the default visibility applies to the next workout', async () => {
    await pressButton(/^New workouts/);
    await selectOption(/Followers/);
    await pressButton('Back');

    await recordWorkout(device, RUN);

    expect(screen.getByRole('button', { name: 'Visible to: Followers' })).toBeOnTheScreen();
});

test('the first day of the week regroups the history', async () => {
    await pressButton(/^Week starts on/);
    await selectOption('Sunday');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Jan 3–9' })).toBeOnTheScreen();
});

test('the appearance also applies to system views', async () => {
    await pressButton(/^Appearance/);
    await selectOption('Light');

    await waitFor(() => expect(device.system.colorSchemeOverride).toBe('light'));
});

test('shows an edited display name', async () => {
    await pressButton(/^Name/);
    await enterText('Display name', ' Zoë  Runner ');

    await pressButton('Save');

    expect(await screen.findByText('Zoë Runner')).toBeOnTheScreen();
});

test('the maximum heart rate determines the zones', async () => {
    await pressButton(/^Max heart rate/);
    await enterText('Beats per minute', ' 160 BPM');
    await pressButton('Save');
    await screen.findByText('160 bpm');

    await openWorkout();

    expect(await screen.findByLabelText(/^Zone 5, All out: 8:2\d/)).toBeOnTheScreen();
});

test.each(['19', 'high'])('refuses "%s" as the maximum heart rate', async (text) => {
    await pressButton(/^Max heart rate/);
    await enterText('Beats per minute', text);

    await pressButton('Save');

    expect(await screen.findByText('Enter a number from 120 to 230.')).toBeOnTheScreen();
});

test('sign-out warns about an unsynced workout', async () => {
    await waitForUpload(runtime);
    act(() => device.network.setOnline(false));
    await pressButton('Back');
    await recordWorkout(device, RUN);
    await pressButton('Back');
    await openSettings();

    await pressButton(/^Sign out/);

    expect(await screen.findByText(/^1 workout hasn’t synced yet/)).toBeOnTheScreen();
});

test('exports one workout as GPX', async () => {
    await openWorkout();
    await pressButton('More actions');

    await pressButton('Export as GPX');

    expect(String(await waitForSharedBytes(device))).toContain('<name>Afternoon run</name>');
});

describe('on a second device', () => {
    let secondDevice;

    beforeEach(async () => {
        await waitForUpload(runtime);
        secondDevice = createTestDevice();
        await launchApp(secondDevice);
        await submitSignIn(athlete);
        await screen.findByText('Afternoon run');
        await openSettings();
    });

    test('the ZIP export downloads the missing track', async () => {
        await pressButton('Export my workouts');

        const files = unzipSync(await waitForSharedBytes(secondDevice));

        expect(Object.keys(files)).toEqual([expect.stringMatching(/^2027-01-06-run-.+\.gpx$/)]);
    });

    test('the ZIP export fails offline instead of omitting a workout', async () => {
        act(() => secondDevice.network.setOnline(false));

        await pressButton('Export my workouts');

        expect(await screen.findByText(/isn’t on this phone yet/)).toBeOnTheScreen();
        expect(secondDevice.sharing.sharedFiles).toEqual([]);
    });
});
