import { randomLcg, randomNormal } from 'd3-random';

import { roundTrackPoint, type Track, type TrackPoint } from '@/domain/track';

import { createStreetRoute } from '../simulation/street-route';

export interface TrackProfile {
    distanceM: number;
    /** On level ground, at a steady effort. */
    speedMps: number;
    reliefM: number;
    /** At `speedMps`; `null` for a workout without a sensor. */
    hr: number | null;
    /** Alternates fast and slow parts between a warm-up and a cool-down. */
    hasIntervals?: boolean;
}

export const SAMPLE_INTERVAL_SEC = 3;
const GRADE_WINDOW_M = 40;
export const INITIAL_HR = 88;
/** The fraction of the difference from its target that the heart rate closes in one sample. */
export const HR_RESPONSE = 0.09;
const INTERVAL_PERIOD_SEC = 300;
const FAST_INTERVAL_SEC = 180;

/** 1 is a steady effort. `progress` is the completed fraction of the distance. */
function getEffort({ hasIntervals }: TrackProfile, t: number, progress: number): number {
    if (!hasIntervals) return 0.97 + 0.06 * progress;
    if (progress < 0.18 || progress > 0.85) return 0.9;
    return t % INTERVAL_PERIOD_SEC < FAST_INTERVAL_SEC ? 1.22 : 0.8;
}

/** One lap of a street route. Speed and heart rate follow the effort and the hills. */
export function generateTrack(profile: TrackProfile, seed: number): Track {
    const route = createStreetRoute({ seed, lengthM: profile.distanceM, reliefM: profile.reliefM });
    const getNoise = randomNormal.source(randomLcg(seed))();

    const points: TrackPoint[] = [];
    let distanceM = 0;
    let effortDrift = 0;
    let hr = INITIAL_HR;
    for (let t = 0; distanceM < profile.distanceM; t += SAMPLE_INTERVAL_SEC) {
        const position = route.getPosition(distanceM);
        points.push(roundTrackPoint({ t, ...position, hr: profile.hr === null ? null : hr }));

        const grade =
            (route.getPosition(distanceM + GRADE_WINDOW_M).altM - position.altM) / GRADE_WINDOW_M;
        effortDrift = 0.97 * effortDrift + 0.006 * getNoise();
        const effort = getEffort(profile, t, distanceM / profile.distanceM) + effortDrift;
        const targetHr = (profile.hr ?? INITIAL_HR) + 110 * (effort - 1) + 120 * grade;

        hr += HR_RESPONSE * (targetHr - hr) + 0.4 * getNoise();
        distanceM += profile.speedMps * effort * Math.exp(-2.5 * grade) * SAMPLE_INTERVAL_SEC;
    }
    return { points, pauses: [] };
}
