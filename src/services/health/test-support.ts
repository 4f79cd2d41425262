import type { HealthWorkout } from '.';

const STARTED_AT = Date.UTC(2027, 0, 6, 7);

export const TEST_RIDE: HealthWorkout = {
    id: 'workout-1',
    type: 'ride',
    title: 'Morning ride',
    startedAt: STARTED_AT,
    endedAt: Date.UTC(2027, 0, 6, 8),
    distanceM: 25_000,
    heartRates: [{ timeMs: STARTED_AT, hr: 140 }],
    route: [{ timeMs: STARTED_AT, lat: 39.8, lng: -89.6, altM: null, accuracyM: 5 }],
};
