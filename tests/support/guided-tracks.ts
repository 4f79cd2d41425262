import { generatePlanWorkouts } from '@/domain/plan';
import type { PlanDay, Segment, TemplateKey } from '@/domain/schema/plan';
import type { TimeRange, Track } from '@/domain/track';

import type { CoachInput } from '../../functions/src/coach';
import { addGpsNoise, createTrack, type GpsNoise, type TrackLeg } from './tracks';

const STEP_SEC = 5;

export interface SessionPosition {
    segment: Segment;
    /** The number of a work or tempo segment, from 1; 0 for any other segment. */
    repeatNumber: number;
    /** The completed fraction of `segment`. */
    progress: number;
    elapsedSec: number;
    distanceM: number;
}

/** The athlete's behavior for the next STEP_SEC. */
export interface AthleteStep {
    /** A multiple of the pace at the center of the band: above 1 is slower. */
    paceRatio?: number;
    grade?: number;
    hr?: number | null;
    /** `stop` leaves the segment clock running, `pause` freezes it, and `skip` ends the segment. */
    action?: 'stop' | 'pause' | 'skip';
}

export interface GuidedTrackOptions {
    getStep?: (position: SessionPosition) => AthleteStep;
    /** The elapsed time at which the athlete taps Finish, if the session has not ended. */
    finishSec?: number;
    noise?: GpsNoise;
}

/** A 1 Hz track with `segmentTimes`. By default it follows the center of every band. */
export function createGuidedTrack(
    segments: readonly Segment[],
    { getStep = () => ({}), finishSec = Infinity, noise }: GuidedTrackOptions = {},
): Track {
    const legs: TrackLeg[] = [];
    const segmentTimes: TimeRange[] = [];
    let elapsedSec = 0;
    let distanceM = 0;
    let repeatCount = 0;

    for (const segment of segments) {
        if (elapsedSec >= finishSec) break;
        const isRepeat = segment.label === 'work' || segment.label === 'tempo';
        if (isRepeat) repeatCount += 1;
        const repeatNumber = isRepeat ? repeatCount : 0;
        const centerMps = 2000 / (segment.targetLowSecPerKm + segment.targetHighSecPerKm);
        const plannedLength = segment.durationSec ?? segment.distanceM ?? 0;
        const startSec = elapsedSec;
        let completedLength = 0;

        while (completedLength < plannedLength && elapsedSec < finishSec) {
            const progress = completedLength / plannedLength;
            const step = getStep({ segment, repeatNumber, progress, elapsedSec, distanceM });
            const { paceRatio = 1, grade = 0, hr, action } = step;
            if (action === 'skip') break;

            const speedMps = action ? 0 : centerMps / paceRatio;
            const isPaused = action === 'pause';
            const climbRateMps = grade * speedMps;
            legs.push({ durationSec: STEP_SEC, speedMps, climbRateMps, hr, isPaused });
            elapsedSec += STEP_SEC;
            distanceM += speedMps * STEP_SEC;
            if (!isPaused) completedLength += segment.durationSec ? STEP_SEC : speedMps * STEP_SEC;
        }
        segmentTimes.push({ startSec, endSec: elapsedSec });
    }

    const track = { ...createTrack(legs), segmentTimes };
    return noise ? addGpsNoise(track, noise) : track;
}

/** The sessions of a 4-day plan for a 25:00 5K or a longest ride of 40 km. */
export function listPlanSessions(templateKey: TemplateKey, recent5kSec: number = 1500): PlanDay[] {
    return generatePlanWorkouts({
        templateKey,
        fitnessInput: { recent5kSec, longestRideKm: 40 },
        daysPerWeek: 4,
        longDay: 6,
        startDate: '2027-01-03',
    }).filter(({ kind }) => kind !== 'rest');
}

function findSession(templateKey: TemplateKey, week: number, kind: PlanDay['kind']): PlanDay {
    const session = listPlanSessions(templateKey).find(
        (day) => day.week === week && day.kind === kind,
    );
    if (!session) throw new RangeError(`${templateKey} has no ${kind} session in week ${week}`);
    return session;
}

export type SampleSession = Pick<CoachInput, 'type' | 'session'>;

/** Run bands center on 6:15 /km (easy), 5:24 /km (tempo) and 4:54 /km (intervals, race). */
export const SAMPLE_SESSIONS = {
    /** 40 min. */
    easyRun: { type: 'run', session: findSession('faster-5k', 6, 'easy') },
    longRun: { type: 'run', session: findSession('faster-5k', 1, 'long') },
    /** 5 × 3 min. */
    intervalRun: { type: 'run', session: findSession('faster-5k', 5, 'intervals') },
    /** 4 × 30 s. */
    strideRun: { type: 'run', session: findSession('first-10k', 2, 'intervals') },
    /** 20 min. */
    tempoRun: { type: 'run', session: findSession('faster-5k', 6, 'tempo') },
    /** 8 × 1 min. */
    runWalk: { type: 'run', session: findSession('first-5k', 1, 'long') },
    walk: { type: 'run', session: findSession('first-5k', 1, 'recovery') },
    race: { type: 'run', session: findSession('faster-5k', 8, 'long') },
    easyRide: { type: 'ride', session: findSession('first-long-ride', 1, 'easy') },
    longRide: { type: 'ride', session: findSession('first-long-ride', 1, 'long') },
    intervalRide: { type: 'ride', session: findSession('first-long-ride', 5, 'intervals') },
    tempoRide: { type: 'ride', session: findSession('first-long-ride', 6, 'tempo') },
    climbingRide: { type: 'ride', session: findSession('gran-fondo-prep', 2, 'tempo') },
} satisfies Record<string, SampleSession>;

/** A guided workout in kilometers with no next session. */
export function createCoachInput(
    { type, session }: SampleSession,
    options: GuidedTrackOptions = {},
): CoachInput {
    return {
        workoutId: 'workout-1',
        type,
        units: 'km',
        track: createGuidedTrack(session.segments, options),
        session,
        nextSession: null,
        localDate: session.date,
    };
}

export function removeGuidance(input: CoachInput): CoachInput {
    return { ...input, track: { ...input.track, segmentTimes: undefined } };
}
