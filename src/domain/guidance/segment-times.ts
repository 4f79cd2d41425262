import type { Pause, TimeRange } from '../track';
import type { SegmentBoundary } from './progress';

/** A time at which a pause started maps to the start of that pause. */
function convertToElapsedSec(activeSec: number, pauses: Pause[]): number {
    let elapsedSec = activeSec;
    for (const { startSec, endSec } of pauses) {
        if (startSec < elapsedSec) elapsedSec += endSec - startSec;
    }
    return elapsedSec;
}

/** One range per started segment, pauses included. An unfinished segment ends with the track. */
export function computeSegmentTimes(
    boundaries: SegmentBoundary[],
    segmentCount: number,
    track: { pauses: Pause[]; endSec: number },
): TimeRange[] {
    const timesSec = boundaries.map(({ activeSec }) =>
        convertToElapsedSec(activeSec, track.pauses),
    );
    return timesSec
        .slice(0, segmentCount)
        .map((startSec, index) => ({ startSec, endSec: timesSec[index + 1] ?? track.endSec }));
}
