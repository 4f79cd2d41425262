import { act, screen } from '@testing-library/react-native';

import {
    launchSignedIn,
    openSettings,
    pressButton,
    recordWorkout,
    toggleSwitch,
    waitForUpload,
} from '../support/actions';
import {
    approveStravaAuthorization,
    failNextStravaUpload,
    revokeStravaAccess,
} from '../support/strava';

const RIDE = { type: 'Ride', distanceM: 2000, speedMps: 8 };

let device, runtime, athleteId;

beforeEach(async () => {
    ({ device, runtime } = await launchSignedIn());
    device.authBrowser.handleUrl = async (url) => {
        const approval = await approveStravaAuthorization(url);
        athleteId = approval.athleteId;
        return approval.redirectUrl;
    };
    await openSettings();
    await pressButton('Connect');
    await screen.findByText('Connected');
});

async function enableAutoSync() {
    await toggleSwitch('Send workouts to Strava');
    await screen.findByRole('switch', { name: 'Send workouts to Strava', checked: true });
    await waitForUpload(runtime);
    await pressButton('Back');
}

test('with auto-sync on, a finished ride reaches Strava', async () => {
    await enableAutoSync();

    await recordWorkout(device, RIDE);

    expect(await screen.findByText('View on Strava')).toBeOnTheScreen();
});

test('an upload that Strava rejects shows Retry, which sends it again', async () => {
    await enableAutoSync();
    await failNextStravaUpload(athleteId);
    await recordWorkout(device, RIDE);
    await screen.findByText('Couldn’t send to Strava');

    await pressButton('Retry');

    expect(await screen.findByText('View on Strava')).toBeOnTheScreen();
});

test('without auto-sync, a workout is sent by hand', async () => {
    await pressButton('Back');
    await recordWorkout(device, RIDE);

    await pressButton('Send to Strava');

    expect(await screen.findByText('View on Strava')).toBeOnTheScreen();
});

test('Settings offers to reconnect after access is revoked', async () => {
    await enableAutoSync();
    await revokeStravaAccess(athleteId);
    await recordWorkout(device, RIDE);
    await pressButton('Back');

    await openSettings();

    expect(await screen.findByText('Reconnect')).toBeOnTheScreen();
});

test('the Summary reports that access was revoked', async () => {
    await enableAutoSync();
    await revokeStravaAccess(athleteId);

    await recordWorkout(device, RIDE);

    expect(await screen.findByText('Strava is no longer connected')).toBeOnTheScreen();
});

test('a workout that is sent offline waits for a connection', async () => {
    await pressButton('Back');
    await recordWorkout(device, RIDE);
    act(() => device.network.setOnline(false));

    await pressButton('Send to Strava');

    expect(await screen.findByText('Will go to Strava when you’re online')).toBeOnTheScreen();
});
