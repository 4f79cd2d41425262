import { screen } from '@testing-library/react-native';

import {
    deleteOpenWorkout,
    launchSignedIn,
    pressButton,
    pressTab,
    recordWorkout,
    selectOption,
} from '../support/actions';

const WEEK_MS = 7 * 24 * 3600_000;

beforeEach(async () => {
    const { device } = await launchSignedIn({ units: 'km' });
    await recordWorkout(device, { distanceM: 3000, speedMps: 3 });
    await pressButton('Back');
    device.clock.advanceTime(WEEK_MS);
    await recordWorkout(device, { distanceM: 2000, speedMps: 4 });
});

async function openYouTab() {
    await pressButton('Back');
    await pressTab('You');
}

test('Summary marks a new personal best', async () => {
    expect(await screen.findByText('Your fastest mile')).toBeOnTheScreen();
});

test('You totals the last 12 weeks', async () => {
    await openYouTab();

    expect(await screen.findByLabelText('Last 12 weeks: 5.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Weekly distance.*, 0 km, 3\.0 km, 2\.0 km$/)).toBeOnTheScreen();
});

test('You groups the history by week', async () => {
    await openYouTab();

    expect(await screen.findByRole('heading', { name: 'Jan 11–17' })).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Jan 4–10' })).toBeOnTheScreen();
});

test('You shows the empty state for a type without workouts', async () => {
    await openYouTab();

    await selectOption('Ride');

    expect(await screen.findByText('No rides yet')).toBeOnTheScreen();
});

test('deleting the fastest run restores the previous personal best', async () => {
    await openYouTab();
    await pressButton('1 mile: 6:42');

    await deleteOpenWorkout();

    expect(await screen.findByLabelText('1 mile: 8:56')).toBeOnTheScreen();
});
