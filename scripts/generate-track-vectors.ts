// Records the TypeScript filter's results on synthetic tracks, for the watch's port to reproduce.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { WorkoutType } from '@/domain/schema';
import { roundTrackPoint, type Track } from '@/domain/track';
import { replayTrackVector, type TrackVectorInput } from '@/domain/track/vectors/replay';

import {
    addGpsNoise,
    addReportedSpeeds,
    createStreetLegs,
    createTrack,
    displacePoints,
    filterPoints,
    type PointWithSpeed,
    type TrackLeg,
} from '../tests/support/tracks';

interface TrackWithSpeeds extends Track {
    points: PointWithSpeed[];
}

const OUTPUT_PATH = path.join(__dirname, '../src/domain/track/vectors/tracks.json');
const DURATION_SEC = 240;

function createNoisyTrack(speedMps: number, seed: number): Track {
    return addGpsNoise(createTrack(createStreetLegs(DURATION_SEC, speedMps, seed)), { seed });
}

/** The speed is 4% too low, and absent for 8 s of every 50 s. */
function createTrackWithSpeeds(legs: TrackLeg[], seed: number): TrackWithSpeeds {
    const track = displacePoints(
        addGpsNoise(createTrack(legs), { seed }),
        { startSec: 38, endSec: 39 },
        200,
    );
    const points = addReportedSpeeds(track.points, legs, {
        seed,
        standardDeviationMps: 0.25,
        bias: -0.04,
    }).map((point) => (point.t % 50 < 42 ? point : { ...point, speedMps: undefined }));
    return { ...track, points };
}

function varyAccuracy(track: Track): Track {
    const points = track.points.map((point) => ({
        ...point,
        accuracyM: 3 + (point.t % 55),
        altM: point.t % 7 === 0 ? null : point.altM,
    }));
    return { ...track, points };
}

const cleanRun = createTrack(createStreetLegs(DURATION_SEC, 3.2, 1));
const runWithStop = createTrack([
    { durationSec: 80, speedMps: 3 },
    { durationSec: 80, speedMps: 0 },
    { durationSec: 80, speedMps: 3 },
]);
const runWithPause = createTrack([
    { durationSec: 70, speedMps: 3, climbRateMps: 0.15 },
    { durationSec: 60, speedMps: 5, climbRateMps: 0.5, isPaused: true },
    { durationSec: 70, speedMps: 3, climbRateMps: 0.15 },
]);
const runWithOutliers = displacePoints(
    displacePoints(createNoisyTrack(3, 6), { startSec: 50, endSec: 52 }, 200),
    { startSec: 120, endSec: 140 },
    300,
);
const antimeridianRide = createTrack([{ durationSec: 160, speedMps: 12, headingDeg: 45 }], {
    lat: -65,
    lng: 179.99,
});

const runWithSpeeds = createTrackWithSpeeds(
    [
        { durationSec: 70, speedMps: 3 },
        { durationSec: 25, speedMps: 0 },
        { durationSec: 60, speedMps: 4 },
        { durationSec: 3, speedMps: 4, isPaused: true },
        { durationSec: 90, speedMps: 2.5 },
    ],
    9,
);

const TRACKS: [name: string, type: WorkoutType, track: TrackWithSpeeds][] = [
    ['a clean run', 'run', cleanRun],
    ['a noisy run', 'run', createNoisyTrack(3.2, 2)],
    ['a noisy ride', 'ride', createNoisyTrack(14, 3)],
    ['a noisy walk', 'walk', createNoisyTrack(1.3, 4)],
    [
        'a climb below moving speed',
        'hike',
        createTrack([{ durationSec: 160, speedMps: 0.4, climbRateMps: 0.15 }]),
    ],
    ['a stop in a noisy run', 'run', addGpsNoise(runWithStop, { seed: 5 })],
    ['movement during a pause', 'run', runWithPause],
    ['a short and a long burst of outliers', 'run', runWithOutliers],
    ['a wrong first fix', 'run', displacePoints(cleanRun, { startSec: 0, endSec: 0 }, 2000)],
    [
        'sparse fixes with a gap',
        'run',
        filterPoints(createNoisyTrack(3, 7), ({ t }) => t % 5 === 0 && (t < 100 || t > 150)),
    ],
    ['varying accuracy and missing altitudes', 'run', varyAccuracy(createNoisyTrack(3, 8))],
    ['a ride across the antimeridian', 'ride', antimeridianRide],
    ['reported speeds with outliers, a stop and a pause', 'run', runWithSpeeds],
];

const lines = TRACKS.map(([name, type, { points, pauses }]) => {
    const input: TrackVectorInput = {
        type,
        pauses,
        samples: points
            .map(roundTrackPoint)
            .map(({ t, lat, lng, altM, hr, accuracyM }) => [
                t,
                lat,
                lng,
                altM,
                hr,
                accuracyM ?? null,
            ]),
        reportedSpeedsMps: points.map(({ speedMps }) => speedMps ?? null),
    };
    return JSON.stringify({ name, expectedCheckpoints: replayTrackVector(input), ...input });
});
writeFileSync(OUTPUT_PATH, `{"version":1,"vectors":[\n${lines.join(',\n')}\n]}\n`);
