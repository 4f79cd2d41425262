import type { ChangeCursor, ServerTime } from '@/domain/schema';

/** An upper bound for the delay between the server timestamp of a write and its commit. */
const OVERLAP_SEC = 60;

function isAfter(time: ServerTime, otherTime: ServerTime): boolean {
    if (time.seconds !== otherTime.seconds) return time.seconds > otherTime.seconds;
    return time.nanoseconds > otherTime.nanoseconds;
}

/**
 * `documentTimes` are the ascending times of the documents that a listener has received after
 * `startTime`. Returns `null` if there are none.
 */
export function createChangeCursor(
    startTime: ServerTime,
    documentTimes: ServerTime[],
): ChangeCursor | null {
    const latestTime = documentTimes.at(-1);
    if (!latestTime) return null;

    const { seconds, nanoseconds } = latestTime;
    const earliestLateTime = { seconds: seconds - OVERLAP_SEC, nanoseconds };
    const overlapStartTime = isAfter(startTime, earliestLateTime) ? startTime : earliestLateTime;
    return {
        endTime: { seconds, nanoseconds },
        overlapStartTime,
        overlapCount: documentTimes.filter((time) => isAfter(time, overlapStartTime)).length,
    };
}
