import type { Workout } from '@/domain/schema';

/**
 * `unavailable`: the device has no health store, or Health Connect is not installed. HealthKit does
 * not reveal a refusal to read, so iOS reports the step permission as `granted` once the prompt has
 * been answered, and a refusal reads as 0 steps.
 */
export type HealthPermission = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export type HealthWorkoutKey = Pick<Workout, 'id' | 'startedAt'>;

export interface HealthHeartRate {
    timeMs: number;
    hr: number;
}

export interface HealthRoutePoint {
    timeMs: number;
    lat: number;
    lng: number;
    altM: number | null;
    accuracyM: number;
}

/** In each list, `timeMs` increases strictly, from `startedAt` inclusive to `endedAt` exclusive. */
export interface HealthWorkout
    extends HealthWorkoutKey, Pick<Workout, 'type' | 'title' | 'distanceM'> {
    endedAt: number;
    heartRates: HealthHeartRate[];
    route: HealthRoutePoint[];
}

export interface HealthService {
    readonly storeName: 'appleHealth' | 'healthConnect';
    getStepPermission(): Promise<HealthPermission>;
    /** The permission to write workouts, regardless of that for distance, heart rate and route. */
    getWritePermission(): Promise<HealthPermission>;
    /** Asks to read steps and to write workouts. Resolves to the step permission. */
    requestPermissions(): Promise<HealthPermission>;
    /** The store's deduplicated total over all sources from `startMs` to `endMs`. */
    getStepCount(startMs: number, endMs: number): Promise<number>;
    /**
     * Idempotent by `workout.id`. Omits each kind of data that the user has denied. Like
     * `deleteWorkout`, it requires that `getWritePermission` has resolved to `granted`.
     */
    writeWorkout(workout: HealthWorkout): Promise<void>;
    /** Removes whatever this app has written for the workout, if anything. */
    deleteWorkout(key: HealthWorkoutKey): Promise<void>;
    /** Opens the screen where the user grants access, or Health Connect's page in the store. */
    openSettings(): Promise<void>;
}
