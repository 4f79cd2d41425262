import type { WorkoutType } from '@/domain/schema';

import { interpolateValue } from './geometry';
import { TrackFilter } from './track-filter';
import type { Track, TrackAnalysis, TrackSample, WorkoutStats } from './types';

export function computeWorkoutStats(track: Track, type: WorkoutType): WorkoutStats {
    const filter = new TrackFilter(type);
    filter.addTrack(track);
    return filter.getStats(track.endSec);
}

/** Filters `track` once. Splits, best efforts, routes and charts derive from the result. */
export function analyzeTrack(track: Track, type: WorkoutType): TrackAnalysis {
    const filter = new TrackFilter(type);
    const { odometer } = filter;
    const samples: TrackSample[] = [];
    const lines: TrackSample[][] = [];
    let previous: TrackSample | null = null;

    filter.addTrack(track, ({ t, hr }) => {
        const { altM, hrWeightSec } = filter;
        const { distanceM, movingSec, lineCount } = odometer;
        const sample: TrackSample = {
            t,
            x: odometer.anchorX,
            y: odometer.anchorY,
            distanceM,
            movingSec,
            altM,
            hr: hrWeightSec > 0 ? hr : null,
            hrWeightSec,
        };
        if (previous !== null && movingSec - previous.movingSec > t - previous.t) {
            backfillSamples(samples, sample);
        }
        samples.push(sample);
        previous = sample;

        if (lines.length < lineCount) lines.push([sample]);
        else if (odometer.anchorSec === t) lines[lineCount - 1].push(sample);
    });

    return {
        type,
        stats: filter.getStats(track.endSec),
        samples,
        lines: lines.filter((line) => line.length > 1),
    };
}

/**
 * The odometer reports movement inside the stop radius late, all in `next`. This spreads it over
 * the samples in which it occurred, so that no split or best effort contains an instant jump.
 */
function backfillSamples(samples: TrackSample[], next: TrackSample): void {
    const { distanceM, movingSec } = samples[samples.length - 1];
    const durationSec = next.movingSec - movingSec;
    const startSec = next.t - durationSec;
    for (let index = samples.length - 1; index >= 0 && samples[index].t > startSec; index--) {
        const sample = samples[index];
        const offsetSec = sample.t - startSec;
        sample.distanceM = interpolateValue(distanceM, next.distanceM, offsetSec / durationSec);
        sample.movingSec = movingSec + offsetSec;
    }
}
