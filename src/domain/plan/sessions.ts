import type { PlanDay, Segment, Sport } from '../schema/plan';
import { METERS_PER_UNIT } from '../units';
import type { PlanContext } from './context';
import { estimateSession } from './estimates';
import type { Target } from './targets';
import type { Phase, RepeatSet } from './templates/types';

export type Session = Pick<PlanDay, 'kind' | 'segments' | 'focus'>;

const WARMUP_WALK_MINUTES = 5;
const MIN_FUELING_MINUTES = 90;
const MAX_SPEED_REPEAT_MINUTES = 1.5;
const MIN_INTERVAL_COUNT = 3;

/** Pairs of warm-up and cool-down minutes. */
const FULL_WARMUP_AND_COOLDOWN: Record<Sport, [number, number]> = { run: [10, 10], ride: [15, 10] };
const SHORT_WARMUP_AND_COOLDOWN: [number, number] = [10, 5];

export function getSessionMinutes({ segments }: Session): number {
    return estimateSession(segments).durationSec / 60;
}

function createTimedSegment(label: Segment['label'], minutes: number, target: Target): Segment {
    return { label, durationSec: minutes * 60, ...target };
}

/** `repeatCount` copies of `work`, with a copy of `recover` between each pair. */
function repeatSegment(work: Segment, recover: Segment, repeatCount: number): Segment[] {
    return Array.from({ length: 2 * repeatCount - 1 }, (_, index) => ({
        ...(index % 2 === 0 ? work : recover),
    }));
}

function getRecoverMinutes(sport: Sport, [type, , repeatMinutes]: RepeatSet): number {
    if (type === 'runWalk') return repeatMinutes <= 2 ? 1.5 : 2;
    if (type !== 'intervals') return sport === 'run' ? 2 : 4;
    if (sport === 'ride') return Math.max(2, repeatMinutes);
    if (repeatMinutes <= MAX_SPEED_REPEAT_MINUTES) return 1.5;
    return repeatMinutes <= 3 ? 2 : 3;
}

export function createSteadySession(
    { targets }: PlanContext,
    effort: 'easy' | 'recovery' | 'walk',
    minutes: number,
): Session {
    const label = effort === 'walk' ? 'recover' : 'work';
    return {
        kind: effort === 'easy' ? 'easy' : 'recovery',
        segments: [createTimedSegment(label, minutes, targets[effort])],
    };
}

export function createLongSession(
    { targets }: PlanContext,
    phase: Phase,
    distanceKm: number,
): Session {
    const session: Session = {
        kind: 'long',
        segments: [{ label: 'work', distanceM: distanceKm * METERS_PER_UNIT.km, ...targets.easy }],
    };
    if (phase === 'light' || phase === 'taper') return { ...session, focus: phase };
    if (getSessionMinutes(session) >= MIN_FUELING_MINUTES) return { ...session, focus: 'fueling' };
    return session;
}

export function createGoalSession({ template, targets }: PlanContext): Session {
    return {
        kind: 'long',
        segments: [{ label: 'work', distanceM: template.goalDistanceM, ...targets.race }],
        focus: template.goalPaceZone === 'easy' ? 'finishGoal' : 'timeGoal',
    };
}

export function createRunWalkSession(
    { targets }: PlanContext,
    kind: 'easy' | 'long',
    repeatSet: RepeatSet,
): Session {
    const [, repeatCount, repeatMinutes] = repeatSet;
    const run = createTimedSegment('work', repeatMinutes, targets.easy);
    const walk = createTimedSegment('recover', getRecoverMinutes('run', repeatSet), targets.walk);
    const segments = [
        createTimedSegment('warmup', WARMUP_WALK_MINUTES, targets.walk),
        ...repeatSegment(run, walk, repeatCount),
        createTimedSegment('cooldown', WARMUP_WALK_MINUTES, targets.walk),
    ];
    return repeatCount > 1 ? { kind, segments, focus: 'runWalk' } : { kind, segments };
}

function assembleQualitySession(
    { template, targets }: PlanContext,
    repeatSet: RepeatSet,
    [warmupMinutes, cooldownMinutes]: [number, number],
): Session {
    const [type, repeatCount, repeatMinutes] = repeatSet;
    const work =
        type === 'intervals'
            ? createTimedSegment('work', repeatMinutes, targets.interval)
            : createTimedSegment('tempo', repeatMinutes, targets.tempo);
    const recoverMinutes = getRecoverMinutes(template.sport, repeatSet);
    const recover = createTimedSegment('recover', recoverMinutes, targets.recovery);
    const segments = [
        createTimedSegment('warmup', warmupMinutes, targets.easy),
        ...repeatSegment(work, recover, repeatCount),
        createTimedSegment('cooldown', cooldownMinutes, targets.recovery),
    ];

    if (type === 'tempo') return { kind: 'tempo', segments };
    if (type === 'climbing') return { kind: 'tempo', segments, focus: 'climbing' };
    if (repeatMinutes > MAX_SPEED_REPEAT_MINUTES) return { kind: 'intervals', segments };
    return { kind: 'intervals', segments, focus: 'speed' };
}

/**
 * An interval or tempo session of at most `maxMinutes`. The warm-up and cool-down are shortened
 * first, then repeats are removed. Returns `null` if too few repeats fit.
 */
export function createQualitySession(
    context: PlanContext,
    repeatSet: RepeatSet,
    maxMinutes: number,
): Session | null {
    const [type, repeatCount, repeatMinutes] = repeatSet;
    const { sport } = context.template;
    const fullSession = assembleQualitySession(context, repeatSet, FULL_WARMUP_AND_COOLDOWN[sport]);
    if (getSessionMinutes(fullSession) <= maxMinutes) return fullSession;

    const minRepeatCount = type === 'intervals' ? MIN_INTERVAL_COUNT : 1;
    for (let count = repeatCount; count >= minRepeatCount; count--) {
        const reducedSet: RepeatSet = [type, count, repeatMinutes];
        const session = assembleQualitySession(context, reducedSet, SHORT_WARMUP_AND_COOLDOWN);
        if (getSessionMinutes(session) <= maxMinutes) return session;
    }
    return null;
}
