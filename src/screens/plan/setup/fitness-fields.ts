import { parseDistanceKm, parseRaceTimeSec } from '@/domain/plan';
import {
    type FitnessInput,
    LONGEST_RIDE_RANGE_KM,
    RECENT_5K_RANGE_SEC,
    type Sport,
    type Units,
    type WorkoutSummary,
} from '@/domain/schema';
import { formatDistance, formatDuration, METERS_PER_UNIT } from '@/domain/units';

interface RecordedWorkouts {
    /** The runs that hold a personal best. */
    bestRuns: WorkoutSummary[];
    recentWorkouts: WorkoutSummary[];
}

/** How the one fitness value of a sport is typed and shown. Values are in the unit of `name`. */
export interface FitnessField {
    name: keyof FitnessInput;
    range: { min: number; max: number };
    defaultValue: number;
    step: number;
    parseValue(text: string): number | null;
    formatValue(value: number): string;
    /** An infinite result means that no workout qualifies. */
    findRecordedValue(workouts: RecordedWorkouts): number;
}

export function getFitnessField(sport: Sport, units: Units): FitnessField {
    if (sport === 'run') {
        return {
            name: 'recent5kSec',
            range: RECENT_5K_RANGE_SEC,
            defaultValue: 30 * 60,
            step: 30,
            parseValue: parseRaceTimeSec,
            formatValue: formatDuration,
            findRecordedValue: ({ bestRuns }) =>
                Math.min(...bestRuns.flatMap(({ bestEffortsSec }) => bestEffortsSec['5k'] ?? [])),
        };
    }

    const kmPerUnit = METERS_PER_UNIT[units] / METERS_PER_UNIT.km;
    return {
        name: 'longestRideKm',
        // Whole units inside the schema's range, so that the displayed limits are valid.
        range: {
            min: Math.ceil(LONGEST_RIDE_RANGE_KM.min / kmPerUnit) * kmPerUnit,
            max: Math.floor(LONGEST_RIDE_RANGE_KM.max / kmPerUnit) * kmPerUnit,
        },
        defaultValue: 40,
        step: 5 * kmPerUnit,
        parseValue: (text) => parseDistanceKm(text, units),
        formatValue: (distanceKm) => formatDistance(distanceKm * METERS_PER_UNIT.km, units, 0),
        findRecordedValue({ recentWorkouts }) {
            const rides = recentWorkouts.filter(({ type }) => type === 'ride');
            return Math.max(...rides.map(({ distanceM }) => distanceM / METERS_PER_UNIT.km));
        },
    };
}
