import {
    AuthorizationStatus,
    authorizationStatusFor,
    deleteObjects,
    type LocationForSaving,
    queryWorkoutSamples,
    saveQuantitySample,
    saveWorkoutSample,
    WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';

import type { WorkoutType } from '@/domain/schema';

import type { HealthRoutePoint, HealthWorkout, HealthWorkoutKey } from '.';

export const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const FOOT_DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const CYCLING_DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceCycling';
const QUANTITY_TYPES = [HEART_RATE_TYPE, FOOT_DISTANCE_TYPE, CYCLING_DISTANCE_TYPE] as const;
export const WRITTEN_TYPES = [WORKOUT_TYPE, ROUTE_TYPE, ...QUANTITY_TYPES] as const;

/** The watch app uses the same version, so neither app's workout replaces the other's. */
const SYNC_VERSION = 1;
/** Core Location reads a negative accuracy, course or speed as unknown. */
const UNKNOWN_VALUE = -1;

const ACTIVITY_TYPES: Record<WorkoutType, WorkoutActivityType> = {
    run: WorkoutActivityType.running,
    ride: WorkoutActivityType.cycling,
    hike: WorkoutActivityType.hiking,
    walk: WorkoutActivityType.walking,
};

type SavedWorkout = Awaited<ReturnType<typeof saveWorkoutSample>>;

function canWrite(type: (typeof WRITTEN_TYPES)[number]): boolean {
    return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

/** HealthKit keeps one object for each sync identifier. `HKExternalUUID` groups them for deletion. */
function createMetadata(workoutId: string, sampleName?: string): Record<string, string | number> {
    return {
        HKExternalUUID: workoutId,
        HKMetadataKeySyncIdentifier: sampleName ? `${workoutId}/${sampleName}` : workoutId,
        HKMetadataKeySyncVersion: SYNC_VERSION,
    };
}

function createLocation({
    timeMs,
    lat,
    lng,
    altM,
    accuracyM,
}: HealthRoutePoint): LocationForSaving {
    return {
        date: new Date(timeMs),
        latitude: lat,
        longitude: lng,
        altitude: altM ?? 0,
        horizontalAccuracy: accuracyM,
        verticalAccuracy: altM === null ? UNKNOWN_VALUE : accuracyM,
        course: UNKNOWN_VALUE,
        speed: UNKNOWN_VALUE,
    };
}

/** An app reads its own samples without read permission. Rejects while the phone is locked. */
async function findWorkout(workoutId: string): Promise<SavedWorkout | undefined> {
    const workouts = await queryWorkoutSamples({
        filter: { metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: workoutId } },
        limit: 1,
    });
    return workouts.at(0);
}

async function saveDistance({
    id,
    type,
    distanceM,
    startedAt,
    endedAt,
}: HealthWorkout): Promise<void> {
    const distanceType = type === 'ride' ? CYCLING_DISTANCE_TYPE : FOOT_DISTANCE_TYPE;
    if (distanceM === 0 || !canWrite(distanceType)) return;
    const metadata = createMetadata(id, 'distance');
    await saveQuantitySample(
        distanceType,
        'm',
        distanceM,
        new Date(startedAt),
        new Date(endedAt),
        metadata,
    );
}

async function saveHeartRates({ id, heartRates }: HealthWorkout): Promise<void> {
    if (!canWrite(HEART_RATE_TYPE)) return;
    for (const { timeMs, hr } of heartRates) {
        const date = new Date(timeMs);
        const metadata = createMetadata(id, `heart-rate-${timeMs}`);
        await saveQuantitySample(HEART_RATE_TYPE, 'count/min', hr, date, date, metadata);
    }
}

/**
 * `saveWorkoutSample` would give its quantities the workout's sync identifier, so they are saved
 * separately. They are saved first, so that a stored workout can lack only its route.
 */
async function saveNewWorkout(workout: HealthWorkout): Promise<SavedWorkout> {
    await saveDistance(workout);
    await saveHeartRates(workout);
    return saveWorkoutSample(
        ACTIVITY_TYPES[workout.type],
        [],
        new Date(workout.startedAt),
        new Date(workout.endedAt),
        { distance: workout.distanceM },
        createMetadata(workout.id),
    );
}

export async function writeWorkout(workout: HealthWorkout): Promise<void> {
    const existingWorkout = await findWorkout(workout.id);
    const savedWorkout = existingWorkout ?? (await saveNewWorkout(workout));

    if (workout.route.length === 0 || !canWrite(ROUTE_TYPE)) return;
    // A route has no sync identifier, so a second save would duplicate it.
    if (existingWorkout && (await existingWorkout.getWorkoutRoutes()).length > 0) return;
    await savedWorkout.saveWorkoutRoute(workout.route.map(createLocation));
}

export async function deleteWorkout({ id }: HealthWorkoutKey): Promise<void> {
    for (const type of QUANTITY_TYPES.filter(canWrite)) {
        await deleteObjects(type, { metadata: { withMetadataKey: 'HKExternalUUID', value: id } });
    }

    const workout = await findWorkout(id);
    if (!workout) return;
    // The route is found through the workout, so the workout is deleted last.
    if (canWrite(ROUTE_TYPE)) await deleteObjects(ROUTE_TYPE, { workout });
    await deleteObjects(WORKOUT_TYPE, { uuid: workout.uuid });
}
