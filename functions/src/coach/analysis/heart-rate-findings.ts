import type { Sport } from '@/domain/schema/plan';

import type { Finding } from './finding';
import type { MeasuredWorkout } from './measure-workout';
import { isEasySession } from './session-outline';
import { divideSpan } from './span';

const MIN_BLOCK_SEC = 24 * 60;
/** Heart rate rises at the start of every workout, so this part is excluded. */
const WARM_UP_SEC = 8 * 60;
const MIN_DRIFT_RATIO: Record<Sport, number> = { run: 1.06, ride: 1.1 };
const MAX_STEADY_DIFFERENCE_BPM = 3;
/** A larger gain in speed, measured or adjusted for terrain, explains a higher heart rate. */
const MAX_SPEED_RATIO = 1.02;

/** Covers steady easy sessions only: at tempo or race effort, a rising heart rate is expected. */
export function analyzeHeartRate(workout: MeasuredWorkout): Finding[] {
    const { block, sessionType, sport } = workout;
    if (!block || block.movingSec < MIN_BLOCK_SEC || !isEasySession(sessionType)) return [];

    const steadyPart = divideSpan(workout, block, WARM_UP_SEC / block.movingSec)?.[1];
    const halves = steadyPart && divideSpan(workout, steadyPart, 0.5);
    if (!halves) return [];

    const [first, second] = halves;
    const { avgHr: firstHr } = first;
    const { avgHr: secondHr } = second;
    if (firstHr === null || secondHr === null) return [];
    if (Math.abs(secondHr - firstHr) <= MAX_STEADY_DIFFERENCE_BPM) {
        return [{ type: 'steadyHeartRate', firstHr, secondHr }];
    }

    const speedRatio = Math.max(
        second.speedMps / first.speedMps,
        second.flatSpeedMps / first.flatSpeedMps,
    );
    const isDrift = secondHr / firstHr >= MIN_DRIFT_RATIO[sport] && speedRatio <= MAX_SPEED_RATIO;
    return isDrift ? [{ type: 'heartRateDrift', firstHr, secondHr }] : [];
}
