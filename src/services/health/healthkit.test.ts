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

test('reports the merged 6,000 steps of a phone and a watch that each counted 6,000', async () => {
    HealthKit.queryStatisticsForQuantity.mockResolvedValue({
        sumQuantity: { quantity: 6000, unit: 'count' },
        sources: [{ name: 'iPhone' }, { name: 'Apple Watch' }],
    });

    expect(await health.getStepCount(0, 3_600_000)).toBe(6000);
});
