import { act, screen } from '@testing-library/react-native';

import { storeWorkouts } from '@/storage/workouts';

import { launchSignedIn, pressTab } from '../support/actions';
import { createWorkout } from '../support/workouts';

/** A page has 6 months. These rows are few enough for the end of the list to be near. */
const MONTHS = ['2027-01', '2026-12', '2026-11', '2026-10', '2026-09', '2026-08', '2026-07'];

test('You loads earlier months near the end of the list', async () => {
    const { runtime } = await launchSignedIn();
    const workouts = MONTHS.map((month) => {
        const localDate = `${month}-06`;
        return createWorkout({ id: month, localDate, startedAt: Date.parse(localDate) });
    });
    act(() => storeWorkouts(runtime.store.getState().session.storage, workouts));

    await pressTab('You');

    expect(await screen.findByRole('heading', { name: /^Jul .*, 2026$/ })).toBeOnTheScreen();
});
