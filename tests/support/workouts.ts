import { nanoid } from 'nanoid';

import { createTrack } from './tracks';

export function createWorkout(overrides = {}) {
    return {
        id: 'workout-1',
        userId: 'owner',
        type: 'run',
        source: 'phone',
        startedAt: Date.UTC(2027, 0, 6, 7),
        localDate: '2027-01-06',
        utcOffsetMin: 0,
        durationSec: 1800,
        movingSec: 1750,
        distanceM: 5012.5,
        elevGainM: 42,
        avgHr: 151,
        maxHr: 172,
        avgPaceSecPerKm: 349.1,
        bestEffortsSec: { mile: 540, '5k': 1745 },
        normalizedRoute: [{ x: [0, 1], y: [0, 0.5] }],
        title: 'Morning run',
        notes: '',
        visibility: 'private',
        planWorkoutId: null,
        healthSynced: false,
        stravaStatus: 'none',
        createdAt: Date.UTC(2027, 0, 6, 8),
        ...overrides,
    };
}

/** A run of 1,800 m in 600 s with a unique id. */
export function createRecording(overrides = {}) {
    return {
        id: nanoid(),
        type: 'run',
        source: 'phone',
        startedAt: Date.UTC(2027, 0, 6, 7),
        utcOffsetMin: 0,
        track: createTrack([{ durationSec: 600, speedMps: 3, hr: 150 }]),
        planWorkoutId: null,
        ...overrides,
    };
}
