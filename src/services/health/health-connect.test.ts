import { openURL } from 'expo-linking';
import * as HealthConnect from 'react-native-health-connect';

import { createHealthAdapter } from './adapter.android';
import { TEST_RIDE } from './test-support';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect', () => ({
    ExerciseType: { BIKING: 8, HIKING: 37, RUNNING: 56, WALKING: 79 },
    RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },
    SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
    aggregateRecord: jest.fn(),
    deleteRecordsByUuids: jest.fn(),
    getGrantedPermissions: jest.fn(),
    getSdkStatus: jest.fn(),
    initialize: async () => true,
    insertRecords: jest.fn(),
    readRecords: jest.fn(),
}));

const { SDK_AVAILABLE, SDK_UNAVAILABLE } = HealthConnect.SdkAvailabilityStatus;
const health = createHealthAdapter();

const listInsertedRecords = () => HealthConnect.insertRecords.mock.calls.flat(2);

function grantWritePermissions(recordTypes) {
    HealthConnect.getGrantedPermissions.mockResolvedValue(
        recordTypes.map((recordType) => ({ accessType: 'write', recordType })),
    );
}

beforeEach(() => {
    jest.resetAllMocks();
    HealthConnect.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
    grantWritePermissions(['ExerciseSession', 'ExerciseRoute', 'Distance', 'HeartRate']);
});

test('keys each record by the workout id', async () => {
    await health.writeWorkout(TEST_RIDE);

    expect(listInsertedRecords()).toMatchObject([
        { recordType: 'ExerciseSession', metadata: { clientRecordId: 'workout-1' } },
        { recordType: 'Distance', metadata: { clientRecordId: 'workout-1' } },
        { recordType: 'HeartRate', metadata: { clientRecordId: 'workout-1' } },
    ]);
});

test('gives a point without altitude the three lengths that the library requires', async () => {
    await health.writeWorkout(TEST_RIDE);

    expect(listInsertedRecords()[0].exerciseRoute.route).toMatchObject([
        {
            altitude: { value: 0 },
            horizontalAccuracy: { value: 5 },
            verticalAccuracy: { value: 10_000 },
        },
    ]);
});

test('writes the workout and its distance if steps and route are denied', async () => {
    grantWritePermissions(['ExerciseSession', 'Distance']);
    expect(await health.getWritePermission()).toBe('granted');

    await health.writeWorkout(TEST_RIDE);

    expect(listInsertedRecords()).toMatchObject([
        { recordType: 'ExerciseSession', exerciseType: 8, exerciseRoute: { route: [] } },
        { recordType: 'Distance', distance: { value: 25_000, unit: 'meters' } },
    ]);
});

test('deletes only the records of the workout that exist', async () => {
    HealthConnect.readRecords
        .mockResolvedValueOnce({ records: [{ metadata: { clientRecordId: 'workout-1' } }] })
        .mockResolvedValue({ records: [{ metadata: { clientRecordId: 'workout-2' } }] });

    await health.deleteWorkout(TEST_RIDE);

    expect(HealthConnect.deleteRecordsByUuids.mock.calls).toEqual([
        ['ExerciseSession', [], ['workout-1']],
    ]);
});

describe('getStepCount', () => {
    beforeEach(() => {
        HealthConnect.aggregateRecord.mockResolvedValue({
            COUNT_TOTAL: 6000,
            dataOrigins: ['phone', 'watch'],
        });
    });

    // Health Connect merges overlapping sources only in an aggregate over all of them.
    test('requests one aggregate for the period, without a dataOriginFilter', async () => {
        await health.getStepCount(0, 3_600_000);

        expect(HealthConnect.aggregateRecord.mock.calls.flat()).toEqual([
            {
                recordType: 'Steps',
                timeRangeFilter: {
                    operator: 'between',
                    startTime: '1970-01-01T00:00:00.000Z',
                    endTime: '1970-01-01T01:00:00.000Z',
                },
            },
        ]);
    });

    test('returns the merged total of a phone and a watch', async () => {
        expect(await health.getStepCount(0, 3_600_000)).toBe(6000);
    });

    test('returns 0 for an empty period, which Health Connect rejects', async () => {
        expect(await health.getStepCount(1000, 1000)).toBe(0);
    });
});

describe('without Health Connect', () => {
    beforeEach(() => {
        HealthConnect.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE);
    });

    test('the write permission is unavailable', async () => {
        expect(await health.getWritePermission()).toBe('unavailable');
    });

    test('openSettings opens its store page', async () => {
        await health.openSettings();

        expect(openURL).toHaveBeenCalledWith(
            expect.stringContaining('id=com.google.android.apps.healthdata'),
        );
    });
});
