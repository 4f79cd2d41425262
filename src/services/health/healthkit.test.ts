import * as HealthKit from '@kingstinct/react-native-healthkit';

import { createHealthAdapter } from './adapter.ios';
import { TEST_RIDE } from './test-support';

jest.mock('expo-linking', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
    AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
    WorkoutActivityType: { cycling: 13, hiking: 24, running: 37, walking: 52 },
    authorizationStatusFor: jest.fn(),
    deleteObjects: jest.fn(),
    queryStatisticsForQuantity: jest.fn(),
    queryWorkoutSamples: jest.fn(),
    saveQuantitySample: jest.fn(),
    saveWorkoutSample: jest.fn(),
}));

const { sharingAuthorized, sharingDenied } = HealthKit.AuthorizationStatus;
const health = createHealthAdapter();
const savedWorkout = { uuid: 'uuid-1', getWorkoutRoutes: jest.fn(), saveWorkoutRoute: jest.fn() };

beforeEach(() => {
    jest.resetAllMocks();
    HealthKit.authorizationStatusFor.mockReturnValue(sharingAuthorized);
    HealthKit.queryWorkoutSamples.mockResolvedValue([]);
    HealthKit.saveWorkoutSample.mockResolvedValue(savedWorkout);
});

test('gives the workout its id as sync identifier, and each sample a different one', async () => {
    await health.writeWorkout(TEST_RIDE);

    const calls = [
        ...HealthKit.saveWorkoutSample.mock.calls,
        ...HealthKit.saveQuantitySample.mock.calls,
    ];
    expect(calls.map((call) => call.at(-1).HKMetadataKeySyncIdentifier)).toEqual([
        'workout-1',
        'workout-1/distance',
        'workout-1/heart-rate-1799218800000',
    ]);
});

test('writes the workout and its distance if only workouts are allowed', async () => {
    HealthKit.authorizationStatusFor.mockImplementation((type) =>
        type === 'HKWorkoutTypeIdentifier' ? sharingAuthorized : sharingDenied,
    );

    await health.writeWorkout(TEST_RIDE);

    expect(HealthKit.saveWorkoutSample.mock.lastCall).toContainEqual({ distance: 25_000 });
    expect(HealthKit.saveQuantitySample).not.toHaveBeenCalled();
    expect(savedWorkout.saveWorkoutRoute).not.toHaveBeenCalled();
});

describe('with the workout already stored', () => {
    beforeEach(() => {
        HealthKit.queryWorkoutSamples.mockResolvedValue([savedWorkout]);
    });

    test('a write adds only the missing route', async () => {
        savedWorkout.getWorkoutRoutes.mockResolvedValue([]);

        await health.writeWorkout(TEST_RIDE);

        expect(HealthKit.saveWorkoutSample).not.toHaveBeenCalled();
        expect(savedWorkout.saveWorkoutRoute).toHaveBeenCalledTimes(1);
    });

    test('a write adds no second route', async () => {
        savedWorkout.getWorkoutRoutes.mockResolvedValue([{ locations: [] }]);

        await health.writeWorkout(TEST_RIDE);

        expect(savedWorkout.saveWorkoutRoute).not.toHaveBeenCalled();
    });

    test('a deletion removes the route before the workout', async () => {
        await health.deleteWorkout(TEST_RIDE);

        expect(HealthKit.deleteObjects.mock.calls.slice(-2)).toEqual([
            ['HKWorkoutRouteTypeIdentifier', { workout: savedWorkout }],
            ['HKWorkoutTypeIdentifier', { uuid: 'uuid-1' }],
        ]);
    });
});

describe('getStepCount', () => {
    // HealthKit merges overlapping sources only in a statistics query over all of them.
    test('requests one sum for the period, without a source filter', async () => {
        HealthKit.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });

        await health.getStepCount(0, 3_600_000);

        expect(HealthKit.queryStatisticsForQuantity.mock.calls).toEqual([
            [
                'HKQuantityTypeIdentifierStepCount',
                ['cumulativeSum'],
                {
                    filter: { date: { startDate: new Date(0), endDate: new Date(3_600_000) } },
                    unit: 'count',
                },
            ],
        ]);
    });

    test.each([
        [6000, 'the merged sum of a phone and a watch', { quantity: 5999.6, unit: 'count' }],
        [0, 'a period without samples', undefined],
    ])('returns %d for %s', async (expectedCount, _, sumQuantity) => {
        HealthKit.queryStatisticsForQuantity.mockResolvedValue({ sumQuantity });

        expect(await health.getStepCount(0, 3_600_000)).toBe(expectedCount);
    });
});
