import { computeTotals, groupIntoWeeks, listPersonalBests, listRecentWeeks } from '.';

function createSummary(fields) {
    return {
        id: 'workout',
        type: 'run',
        startedAt: 0,
        localDate: '2027-01-11',
        distanceM: 5000,
        movingSec: 1500,
        durationSec: 1600,
        elevGainM: 0,
        bestEffortsSec: {},
        ...fields,
    };
}

function listHolders(workouts, type) {
    return listPersonalBests(workouts, type).map(({ key, workout }) => [key, workout.id]);
}

describe('groupIntoWeeks', () => {
    const mondayAndSunday = [
        createSummary({ localDate: '2027-01-11' }),
        createSummary({ localDate: '2027-01-10' }),
    ];

    test.each([
        [1, ['2027-01-11', '2027-01-04']],
        [0, ['2027-01-10']],
    ])('with firstWeekday %d, groups a Sunday and a Monday into %j', (firstWeekday, expected) => {
        const weeks = groupIntoWeeks(mondayAndSunday, firstWeekday);

        expect(weeks.map(({ startDate }) => startDate)).toEqual(expected);
    });
});

test('listRecentWeeks includes the weeks without a workout', () => {
    const weeks = groupIntoWeeks([createSummary({ localDate: '2027-01-05' })], 1);

    const recentWeeks = listRecentWeeks(weeks, '2027-01-11', 3);

    expect(recentWeeks.map(({ workouts }) => workouts.length)).toEqual([0, 1, 0]);
});

test('computeTotals counts the duration of a workout without GPS', () => {
    const workouts = [
        createSummary({}),
        createSummary({ distanceM: 0, movingSec: 0, durationSec: 600 }),
    ];

    expect(computeTotals(workouts)).toEqual({ distanceM: 5000, movingSec: 2100, workoutCount: 2 });
});

describe('listPersonalBests', () => {
    test('selects the fastest effort for each distance separately', () => {
        const workouts = [
            createSummary({ id: 'intervals', bestEffortsSec: { mile: 400, '5k': 1600 } }),
            createSummary({ id: 'race', bestEffortsSec: { mile: 450, '5k': 1450 } }),
        ];

        expect(listHolders(workouts, 'run')).toEqual([
            ['mile', 'intervals'],
            ['5k', 'race'],
        ]);
    });

    test('selects the longest ride and the ride with the most climbing', () => {
        const workouts = [
            createSummary({ id: 'flat', type: 'ride', distanceM: 90_000, elevGainM: 100 }),
            createSummary({ id: 'hilly', type: 'ride', distanceM: 40_000, elevGainM: 900 }),
        ];

        expect(listHolders(workouts, 'ride')).toEqual([
            ['longest', 'flat'],
            ['mostClimbing', 'hilly'],
        ]);
    });

    test('ignores workouts of another type', () => {
        expect(listHolders([createSummary({ type: 'hike' })], 'ride')).toEqual([]);
    });

    test('assigns a tie to the earlier workout', () => {
        const workouts = [
            createSummary({ id: 'later', startedAt: 2, bestEffortsSec: { mile: 400 } }),
            createSummary({ id: 'earlier', startedAt: 1, bestEffortsSec: { mile: 400 } }),
        ];

        expect(listHolders(workouts, 'run')).toEqual([['mile', 'earlier']]);
    });
});
