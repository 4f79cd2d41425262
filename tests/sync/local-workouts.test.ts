import { updateSettings } from '@/crud/settings';
import {
    deleteWorkout,
    getWorkout,
    listLatestWorkouts,
    listWorkoutSummaries,
    saveWorkout,
    updateWorkout,
} from '@/crud/workout';
import { addDays } from '@/domain/dates';
import { StoredValueError } from '@/storage/typed-storage';
import { storeWorkouts } from '@/storage/workouts';

import { createSecondDevice, createSignedInDevice } from './support/device';
import { createRecording, createWorkout } from '../support/workouts';

let device;
let account;

/** The id of each workout is its date. */
function saveWorkoutsOn(dates) {
    for (const date of dates) {
        saveWorkout(account, createRecording({ id: date, startedAt: Date.parse(date) }));
    }
}

const getIds = (workouts) => workouts.map(({ id }) => id);

beforeEach(async () => {
    device = await createSignedInDevice();
    device.setOnline(false);
    account = device.account;
});

describe('saveWorkout', () => {
    const recording = createRecording();

    test('stores a private workout with its statistics and default title', () => {
        saveWorkout(account, recording);

        expect(getWorkout(account, recording.id)).toMatchObject({
            title: expect.stringMatching(/^morning run$/i),
            visibility: 'private',
            distanceM: expect.closeTo(1800, -1),
            movingSec: 600,
            avgHr: 150,
        });
    });

    test('applies defaultVisibility', () => {
        updateSettings(account, { defaultVisibility: 'followers' });

        saveWorkout(account, recording);

        expect(getWorkout(account, recording.id).visibility).toBe('followers');
    });

    test('stores a private workout if the settings are unreadable', () => {
        device.accountStore.set('settings/current', '{');

        saveWorkout(account, recording);

        expect(getWorkout(account, recording.id).visibility).toBe('private');
    });

    test('keeps one workout with its edits when it is repeated', () => {
        saveWorkout(account, recording);
        updateWorkout(account, recording.id, { title: 'Hills' });

        saveWorkout(account, recording);

        expect(listLatestWorkouts(account, 5)).toMatchObject([{ title: 'Hills' }]);
    });

    test('does not restore a deleted workout', () => {
        saveWorkout(account, recording);
        deleteWorkout(account, recording.id);

        saveWorkout(account, recording);

        expect(getWorkout(account, recording.id)).toBeNull();
        expect(listWorkoutSummaries(account)).toEqual([]);
    });
});

test('a workout at 2027-01-11T02:30Z in New York counts on 10 January in London', async () => {
    const recording = createRecording({
        startedAt: Date.parse('2027-01-11T02:30Z'),
        utcOffsetMin: -300,
    });
    device.services.clock.setUtcOffset(-300);
    saveWorkout(account, recording);
    device.setOnline(true);
    await device.waitUntilSynced();
    const londonDevice = await createSecondDevice(device);
    londonDevice.services.clock.setUtcOffset(0);

    const summaries = listWorkoutSummaries(londonDevice.account, {
        startDate: '2027-01-04',
        endDate: '2027-01-10',
    });

    expect(summaries).toMatchObject([{ id: recording.id, localDate: '2027-01-10' }]);
});

describe('with workouts in three months', () => {
    const NEWEST_FIRST_IDS = ['2027-01-04', '2027-01-03', '2026-12-28', '2026-12-27', '2026-10-01'];

    beforeEach(() => {
        saveWorkoutsOn(['2026-12-28', '2027-01-04', '2026-10-01', '2027-01-03', '2026-12-27']);
    });

    test('listWorkoutSummaries is newest first', () => {
        expect(getIds(listWorkoutSummaries(account))).toEqual(NEWEST_FIRST_IDS);
    });

    test('listWorkoutSummaries includes both ends of dateRange', () => {
        const dateRange = { startDate: '2026-12-28', endDate: '2027-01-03' };

        expect(getIds(listWorkoutSummaries(account, dateRange))).toEqual([
            '2027-01-03',
            '2026-12-28',
        ]);
    });

    test('listLatestWorkouts continues into earlier months', () => {
        expect(getIds(listLatestWorkouts(account, 3))).toEqual([
            '2027-01-04',
            '2027-01-03',
            '2026-12-28',
        ]);
    });

    test('updateWorkout throws for an invalid patch and enqueues nothing', () => {
        expect(() => updateWorkout(account, '2027-01-04', { title: '' })).toThrow('title');
        expect(device.syncState.pendingCount).toBe(5);
    });

    test('updateWorkout enqueues nothing for undefined and unchanged fields', () => {
        updateWorkout(account, '2027-01-04', { title: undefined, notes: '' });

        expect(device.syncState.pendingCount).toBe(5);
    });

    test.each(['workoutIndex/2026-12', 'workoutMonths/current'])(
        'an unreadable %s is rebuilt',
        (key) => {
            device.accountStore.set(key, '{');

            expect(getIds(listWorkoutSummaries(account))).toEqual(NEWEST_FIRST_IDS);
        },
    );

    describe('an unreadable workout', () => {
        beforeEach(() => device.accountStore.set('workout/2027-01-04', '{'));

        test('is skipped by listLatestWorkouts and stays stored', () => {
            expect(getIds(listLatestWorkouts(account, 2))).toEqual(['2027-01-03', '2026-12-28']);
            expect(device.accountStore.getString('workout/2027-01-04')).toBe('{');
        });

        test('makes getWorkout throw', () => {
            expect(() => getWorkout(account, '2027-01-04')).toThrow(StoredValueError);
        });

        test('can be deleted', () => {
            deleteWorkout(account, '2027-01-04');

            expect(getIds(listWorkoutSummaries(account))).toEqual(NEWEST_FIRST_IDS.slice(1));
        });
    });
});

test('launch, Home and a save read 5 of 2,000 workouts and 2 buckets, with no key scan', async () => {
    const { keyValue } = device.services;
    const dates = Array.from({ length: 2000 }, (_, index) => addDays('2027-01-03', -index));
    storeWorkouts(
        account.storage,
        dates.map((date) =>
            createWorkout({ id: date, localDate: date, startedAt: Date.parse(date) }),
        ),
    );
    keyValue.accessLog = [];

    await device.relaunchApp();
    listLatestWorkouts(device.account, 5);
    listWorkoutSummaries(device.account, { startDate: '2026-12-28', endDate: '2027-01-03' });
    saveWorkout(device.account, createRecording({ id: 'new' }));

    expect(new Set(keyValue.listAccesses('get workout/20')).size).toBe(5);
    expect(new Set(keyValue.listAccesses('get workoutIndex/')).size).toBe(2);
    expect(keyValue.listAccesses('get track/')).toEqual([]);
    expect(keyValue.listAccesses('scan')).toEqual([]);
});
