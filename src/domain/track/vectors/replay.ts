import type { WorkoutType } from '@/domain/schema';

import { type Pause, TrackAccumulator } from '..';

const CHECKPOINT_INTERVAL_SEC = 20;

export interface TrackVectorInput {
    type: WorkoutType;
    /** `[t, lat, lng, altM, hr, accuracyM]` */
    samples: [number, number, number, number | null, number | null, number | null][];
    /** One entry for each of `samples`. */
    reportedSpeedsMps: (number | null)[];
    pauses: Pause[];
}

/** The live values just after the sample at `t`. */
export interface TrackCheckpoint {
    t: number;
    distanceM: number;
    movingSec: number;
    elevGainM: number;
    speedMps: number | null;
}

function roundResult(value: number): number {
    return Number(value.toFixed(4));
}

/** The reference runner of the vectors in this directory, which the Swift port also passes. */
export function replayTrackVector({
    type,
    samples,
    reportedSpeedsMps,
    pauses,
}: TrackVectorInput): TrackCheckpoint[] {
    const accumulator = new TrackAccumulator(type);
    const checkpoints: TrackCheckpoint[] = [];
    let pauseIndex = 0;

    for (const [index, [t, lat, lng, altM, hr, accuracyM]] of samples.entries()) {
        while (pauseIndex < pauses.length && pauses[pauseIndex].startSec < t) {
            accumulator.addPause(pauses[pauseIndex]);
            pauseIndex += 1;
        }
        accumulator.addPoint(
            { t, lat, lng, altM, hr, accuracyM: accuracyM ?? undefined },
            reportedSpeedsMps[index] ?? undefined,
        );
        if (t % CHECKPOINT_INTERVAL_SEC !== 0) continue;

        const { distanceM, movingSec, elevGainM } = accumulator.getStats();
        const speedMps = accumulator.getCurrentSpeedMps(t);
        checkpoints.push({
            t,
            distanceM: roundResult(distanceM),
            movingSec,
            elevGainM: roundResult(elevGainM),
            speedMps: speedMps === null ? null : roundResult(speedMps),
        });
    }
    return checkpoints;
}
