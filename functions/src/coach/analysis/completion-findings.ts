import { estimateSegment, estimateSession } from '@/domain/plan';

import type { Finding } from './finding';
import type { MeasuredWorkout } from './measure-workout';
import { isSegmentComplete } from './segments';

/** Low enough that an omitted cool-down alone is not a shortened session. */
const MIN_UNGUIDED_DURATION_FRACTION = 0.65;
const MIN_STARTED_BLOCK_SEC = 60;

function analyzeSingleSegment(workout: MeasuredWorkout): Finding[] {
    const { mainSegment, stats, block, sessionType } = workout;
    if (!isSegmentComplete(mainSegment, stats.durationSec, stats.distanceM)) {
        const measure = mainSegment.distanceM === undefined ? 'durationSec' : 'distanceM';
        const planned = estimateSegment(mainSegment)[measure];
        return [{ type: 'cutShort', measure, actual: stats[measure], planned }];
    }

    const { distanceM, movingSec } = block ?? stats;
    return sessionType === 'goal' ? [{ type: 'goalFinished', distanceM, movingSec }] : [];
}

function analyzeUnguidedSession({ session, stats }: MeasuredWorkout): Finding[] {
    const planned = estimateSession(session.segments).durationSec;
    const actual = stats.durationSec;
    if (actual >= MIN_UNGUIDED_DURATION_FRACTION * planned) return [{ type: 'unguided' }];
    return [{ type: 'unguided' }, { type: 'cutShort', measure: 'durationSec', actual, planned }];
}

function analyzeBlock({ segments, mainIndexes, mainSegment }: MeasuredWorkout): Finding[] {
    const measured = segments.at(mainIndexes[0]);
    if (measured?.isComplete) return [];

    const actualSec = measured?.durationSec ?? 0;
    if (actualSec < MIN_STARTED_BLOCK_SEC) return [{ type: 'mainSetMissed' }];
    const plannedSec = estimateSegment(mainSegment).durationSec;
    return [{ type: 'blockCutShort', actualSec, plannedSec }];
}

function analyzeRepeatCount({ segments, mainIndexes }: MeasuredWorkout): Finding[] {
    const plannedCount = mainIndexes.length;
    const completedCount = mainIndexes.filter((index) => segments.at(index)?.isComplete).length;
    if (completedCount === 0) return [{ type: 'mainSetMissed' }];

    const type = completedCount === plannedCount ? 'repeatsCompleted' : 'repeatsCutShort';
    return [{ type, completedCount, plannedCount }];
}

/** Compares the recorded length of the session with the planned length. */
export function analyzeCompletion(workout: MeasuredWorkout): Finding[] {
    if (workout.session.segments.length === 1) return analyzeSingleSegment(workout);
    if (workout.segments.length === 0) return analyzeUnguidedSession(workout);
    return workout.mainIndexes.length === 1 ? analyzeBlock(workout) : analyzeRepeatCount(workout);
}
