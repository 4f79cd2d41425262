import { screen, waitFor } from '@testing-library/react-native';

import verses from '../../assets/verses/verses.json';
import {
    deleteOpenWorkout,
    launchSignedIn,
    pressButton,
    pressTab,
    recordWorkout,
    selectOption,
} from '../support/actions';

const JANUARY_6_VERSE = verses[5];
const WALK_OF_1_2_MILES = { type: 'Walk', distanceM: 1931, speedMps: 1.4 };

test('a fresh install shows an empty workout list, today’s verse and a weekly distance of 0', async () => {
    await launchSignedIn();

    expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
    expect(screen.getByText(JANUARY_6_VERSE.text)).toBeOnTheScreen();
    expect(screen.getByLabelText('This week: 0 mi')).toBeOnTheScreen();
});

test('a 1.2-mile walk is saved as private, with 1 full split and 1 partial split', async () => {
    const { device } = await launchSignedIn();

    await recordWorkout(device, WALK_OF_1_2_MILES);

    expect(screen.getByRole('button', { name: 'Visible to: Only you' })).toBeOnTheScreen();
    expect(await screen.findAllByLabelText(/^Mile \d+:/)).toHaveLength(1);
    expect(screen.getByLabelText(/^Last 0\.20 mi:/)).toBeOnTheScreen();
});

test('with location denied, Record then Run shows the explanation and records nothing', async () => {
    const { device } = await launchSignedIn();
    device.location.permission = 'denied';
    device.location.permissionAfterRequest = 'denied';

    await pressTab('Record');
    await selectOption('Run');

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
    expect(device.location.isUpdating).toBe(false);
});

test('a deleted workout is removed from Home, its totals and the widgets', async () => {
    const { device } = await launchSignedIn();
    await recordWorkout(device, WALK_OF_1_2_MILES);
    await pressButton('Back');
    await screen.findByLabelText('This week: 1.2 mi');
    await waitFor(() =>
        expect(JSON.stringify(device.widgets.timeline)).toContain('Afternoon walk'),
    );
    await pressButton(/Afternoon walk/);

    await deleteOpenWorkout();

    expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('This week: 0 mi')).toBeOnTheScreen();
    await waitFor(() =>
        expect(JSON.stringify(device.widgets.timeline)).not.toContain('Afternoon walk'),
    );
});
