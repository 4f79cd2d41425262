import { workoutMonthsFormat } from '@/storage/formats';
import { openAccountStorage } from '@/storage/typed-storage';
import { readMonths } from '@/storage/workout-index';
import { removeWorkout, storeWorkouts } from '@/storage/workouts';

import { InstrumentedKeyValue } from '../../../tests/sync/support/instrumented-key-value';
import { createWorkout } from '../../../tests/support/workouts';
import { getHistoryOverview } from './get-history-overview';

let keyValue, storage;

/** The id of the workout is its date. */
function storeRun(localDate, overrides = {}) {
    const startedAt = Date.parse(localDate);
    storeWorkouts(storage, [
        createWorkout({ id: localDate, localDate, startedAt, distanceM: 5000, ...overrides }),
    ]);
}

function getRunOverview() {
    return getHistoryOverview({ storage }, 'run');
}

beforeEach(() => {
    keyValue = new InstrumentedKeyValue();
    storage = openAccountStorage(keyValue, 'owner');
    storeRun('2026-10-05', { bestEffortsSec: { mile: 400 } });
    storeRun('2026-11-05', { type: 'ride' });
    storeRun('2026-12-05', { bestEffortsSec: { mile: 450 } });
    storeRun('2027-01-05', { bestEffortsSec: { mile: 500 } });
});

test('has the totals, personal bests and months of one type', () => {
    expect(getRunOverview()).toMatchObject({
        totals: { distanceM: 15_000, workoutCount: 3 },
        bestWorkouts: [{ id: '2026-10-05' }],
        months: ['2027-01', '2026-12', '2026-10'],
    });
});

test('is computed on a full disk', () => {
    keyValue.isDiskFull = true;

    expect(getRunOverview().totals.workoutCount).toBe(3);
});

test('counts each month once after a rebuild of the index removes the newest month', () => {
    const store = keyValue.openStore('account-owner');
    // An interrupted save leaves a month without an index value.
    storage.writeValue(workoutMonthsFormat, ['2027-02', ...readMonths(storage)]);
    store.set('workoutIndex/2026-12', '{');
    getRunOverview();

    expect(getRunOverview().totals.workoutCount).toBe(3);
});

describe('after an earlier call', () => {
    beforeEach(() => {
        getRunOverview();
    });

    test.each([
        ['the newest month', '2027-01-06'],
        ['a new month', '2027-02-01'],
        ['an earlier month', '2026-12-06'],
        ['an earlier month that was empty', '2026-09-06'],
    ])('counts a workout that is added to %s', (_month, localDate) => {
        storeRun(localDate);

        expect(getRunOverview().totals.workoutCount).toBe(4);
    });

    test('passes the personal best of a deleted workout to the next best', () => {
        removeWorkout(storage, '2026-10-05');

        expect(getRunOverview().bestWorkouts).toMatchObject([{ id: '2026-12-05' }]);
    });

    test.each([
        ['a save in the newest month', '2027-01-06'],
        ['an edit in an earlier month', '2026-12-05'],
    ])('reads only the newest month after %s', (_change, localDate) => {
        storeRun(localDate, { title: 'Hills' });
        keyValue.accessLog = [];

        getRunOverview();

        expect(keyValue.listAccesses('get workoutIndex/')).toEqual(['get workoutIndex/2027-01']);
    });

    test('recomputes an unreadable cache', () => {
        keyValue.openStore('account-owner').set('historyOverview/run', '{');

        expect(getRunOverview().totals.workoutCount).toBe(3);
    });
});
