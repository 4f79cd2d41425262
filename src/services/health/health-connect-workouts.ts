import {
    deleteRecordsByUuids,
    ExerciseType,
    getGrantedPermissions,
    type ExerciseSessionRecord,
    insertRecords,
    readRecords,
    RecordingMethod,
} from 'react-native-health-connect';

import type { WorkoutType } from '@/domain/schema';

import type { HealthRoutePoint, HealthWorkout, HealthWorkoutKey } from '.';

export const WRITTEN_RECORD_TYPES = ['ExerciseSession', 'Distance', 'HeartRate'] as const;

/** The library requires an altitude, so a missing one is written as 0 with this accuracy. */
const UNKNOWN_ALTITUDE_ACCURACY_M = 10_000;
/** Each record of a workout starts at `startedAt`, and a time range cannot be empty. */
const SEARCH_RANGE_MS = 1000;

const EXERCISE_TYPES: Record<WorkoutType, number> = {
    run: ExerciseType.RUNNING,
    ride: ExerciseType.BIKING,
    hike: ExerciseType.HIKING,
    walk: ExerciseType.WALKING,
};

type RouteLocation = NonNullable<ExerciseSessionRecord['exerciseRoute']>['route'][number];

export async function listWritableTypes(): Promise<string[]> {
    const permissions = await getGrantedPermissions();
    return permissions
        .filter(({ accessType }) => accessType === 'write')
        .map(({ recordType }) => recordType);
}

function formatTime(timeMs: number): string {
    return new Date(timeMs).toISOString();
}

function createLocation({ timeMs, lat, lng, altM, accuracyM }: HealthRoutePoint): RouteLocation {
    const verticalAccuracyM = altM === null ? UNKNOWN_ALTITUDE_ACCURACY_M : accuracyM;
    return {
        time: formatTime(timeMs),
        latitude: lat,
        longitude: lng,
        altitude: { value: altM ?? 0, unit: 'meters' },
        horizontalAccuracy: { value: accuracyM, unit: 'meters' },
        verticalAccuracy: { value: verticalAccuracyM, unit: 'meters' },
    };
}

export async function writeWorkout(workout: HealthWorkout): Promise<void> {
    const writableTypes = await listWritableTypes();
    const sharedFields = {
        startTime: formatTime(workout.startedAt),
        endTime: formatTime(workout.endedAt),
        // Health Connect keeps one record for each record type and clientRecordId.
        metadata: {
            clientRecordId: workout.id,
            recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        },
    };

    // A route without its permission would fail the whole session.
    const route = writableTypes.includes('ExerciseRoute') ? workout.route : [];
    await insertRecords([
        {
            ...sharedFields,
            recordType: 'ExerciseSession',
            exerciseType: EXERCISE_TYPES[workout.type],
            title: workout.title,
            exerciseRoute: { route: route.map(createLocation) },
        },
    ]);

    if (workout.distanceM > 0 && writableTypes.includes('Distance')) {
        const distance = { value: workout.distanceM, unit: 'meters' } as const;
        await insertRecords([{ ...sharedFields, recordType: 'Distance', distance }]);
    }
    if (workout.heartRates.length > 0 && writableTypes.includes('HeartRate')) {
        const samples = workout.heartRates.map(({ timeMs, hr }) => ({
            time: formatTime(timeMs),
            beatsPerMinute: hr,
        }));
        await insertRecords([{ ...sharedFields, recordType: 'HeartRate', samples }]);
    }
}

export async function deleteWorkout({ id, startedAt }: HealthWorkoutKey): Promise<void> {
    const writableTypes = await listWritableTypes();
    for (const recordType of WRITTEN_RECORD_TYPES.filter((type) => writableTypes.includes(type))) {
        // Deleting an absent record fails. Write permission lets an app read its own records.
        const { records } = await readRecords(recordType, {
            timeRangeFilter: {
                operator: 'between',
                startTime: formatTime(startedAt),
                endTime: formatTime(startedAt + SEARCH_RANGE_MS),
            },
        });
        if (records.some(({ metadata }) => metadata?.clientRecordId === id)) {
            await deleteRecordsByUuids(recordType, [], [id]);
        }
    }
}
