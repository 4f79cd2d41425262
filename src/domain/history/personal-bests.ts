import {
    type BestEffortKey,
    bestEffortKeySchema,
    type WorkoutSummary,
    type WorkoutType,
} from '../schema';

export type PersonalBestKey = BestEffortKey | 'longest' | 'mostClimbing';

export interface PersonalBest {
    key: PersonalBestKey;
    /** Metres for `longest` and `mostClimbing`, otherwise seconds. */
    value: number;
    workout: WorkoutSummary;
}

function listKeys(type: WorkoutType): PersonalBestKey[] {
    return type === 'run' ? bestEffortKeySchema.options : ['longest', 'mostClimbing'];
}

/** 0 if `workout` has no result for `key`. */
function getValue(workout: WorkoutSummary, key: PersonalBestKey): number {
    if (key === 'longest') return workout.distanceM;
    if (key === 'mostClimbing') return workout.elevGainM;
    return workout.bestEffortsSec[key] ?? 0;
}

/** The earlier workout keeps a tie. */
function selectBetterResult(a: PersonalBest, b: PersonalBest): PersonalBest {
    if (a.value === b.value) return a.workout.startedAt < b.workout.startedAt ? a : b;
    const [lower, higher] = a.value < b.value ? [a, b] : [b, a];
    return a.key === 'longest' || a.key === 'mostClimbing' ? higher : lower;
}

export function listPersonalBests(workouts: WorkoutSummary[], type: WorkoutType): PersonalBest[] {
    const workoutsOfType = workouts.filter((workout) => workout.type === type);

    return listKeys(type).flatMap((key) => {
        const results = workoutsOfType
            .map((workout) => ({ key, value: getValue(workout, key), workout }))
            .filter(({ value }) => value > 0);
        return results.length > 0 ? [results.reduce(selectBetterResult)] : [];
    });
}
