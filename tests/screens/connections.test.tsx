import { act, screen, waitFor } from '@testing-library/react-native';

import {
    enterText,
    launchSignedIn,
    openSettings,
    pressButton,
    recordWorkout,
} from '../support/actions';

let device, athlete;

beforeEach(async () => {
    ({ device, athlete } = await launchSignedIn());
});

test('Settings shows the health hint until access is granted, which writes the backlog', async () => {
    device.health.writePermission = 'denied';
    await recordWorkout(device, { distanceM: 1000, speedMps: 4 });
    await pressButton('Back');
    await openSettings();
    await screen.findByText('Allow access in Apple Health to sync');

    device.health.writePermission = 'granted';
    act(() => device.system.emitForeground());

    await waitFor(() => expect(device.health.workouts).toHaveLength(1));
});

test('a watch workout without a user id is added when the user claims it', async () => {
    act(() => void device.watch.deliverWorkout({ userId: null }));

    await pressButton('Add it');
    await pressButton(/· Run/);

    expect(await screen.findByText(/· Run · Watch$/)).toBeOnTheScreen();
});

describe('account deletion', () => {
    async function submitDeletion(password) {
        await openSettings();
        await pressButton('Delete account');
        await enterText('Password', password);
        await pressButton('Delete my account');
        await pressButton('Yes, delete everything');
    }

    test('ends on Welcome', async () => {
        await submitDeletion(athlete.password);

        expect(
            await screen.findByRole('button', { name: 'Continue with email' }),
        ).toBeOnTheScreen();
    });

    test('is refused for a wrong password', async () => {
        await submitDeletion('wrong password');

        expect(await screen.findByText(/That isn’t your password/)).toBeOnTheScreen();
    });
});
