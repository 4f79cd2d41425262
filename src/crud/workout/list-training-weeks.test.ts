import { openAccountStorage } from '@/storage/typed-storage';
import { storeWorkouts } from '@/storage/workouts';

import { FakeKeyValue } from '../../../dev/fakeKeyValue';
import { createWorkout } from '../../../tests/support/workouts';
import { listTrainingWeeks } from './list-training-weeks';

/** Returns the dates of the workouts in each week of `type`. */
function listWorkoutDates(type, monthCount) {
    const storage = openAccountStorage(new FakeKeyValue(), 'owner');
    const typesByDate = {
        '2027-01-02': 'run',
        '2026-12-30': 'run',
        '2026-12-20': 'run',
        '2025-06-04': 'ride',
    };
    storeWorkouts(
        storage,
        Object.entries(typesByDate).map(([localDate, type]) =>
            createWorkout({ id: localDate, type, localDate, startedAt: Date.parse(localDate) }),
        ),
    );

    const weeks = listTrainingWeeks({ storage }, { type, firstWeekday: 1, monthCount });
    return weeks.map(({ workouts }) => workouts.map(({ localDate }) => localDate));
}

test('completes a week that starts before the oldest month', () => {
    expect(listWorkoutDates('run', 1)).toEqual([['2027-01-02', '2026-12-30']]);
});

test('lists every week if monthCount exceeds the history', () => {
    expect(listWorkoutDates('run', 6)).toEqual([['2027-01-02', '2026-12-30'], ['2026-12-20']]);
});

test('does not count the months without a workout of the type', () => {
    expect(listWorkoutDates('ride', 1)).toEqual([['2025-06-04']]);
});

test('is empty for a type without workouts', () => {
    expect(listWorkoutDates('hike', 1)).toEqual([]);
});
