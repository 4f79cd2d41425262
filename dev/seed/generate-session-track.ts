import { randomLcg, randomNormal } from 'd3-random';

import { estimateSegment, estimateSession } from '@/domain/plan';
import type { Effort, Segment } from '@/domain/schema';
import { roundTrackPoint, type Track, type TrackPoint } from '@/domain/track';

import { createStreetRoute } from '../simulation/street-route';
import { HR_RESPONSE, INITIAL_HR, SAMPLE_INTERVAL_SEC } from './generate-track';

const RELIEF_M = 14;
const HR_BY_EFFORT: Record<Effort, number> = {
    walk: 108,
    recovery: 132,
    easy: 143,
    tempo: 165,
    interval: 178,
    race: 172,
};

/** A street route that follows `segments`, near the centre of each target band. */
export function generateSessionTrack(segments: Segment[], seed: number): Track {
    const lengthM = estimateSession(segments).distanceM;
    const route = createStreetRoute({ seed, lengthM, reliefM: RELIEF_M });
    const getNoise = randomNormal.source(randomLcg(seed))();

    let t = 0;
    let distanceM = 0;
    let speedDrift = 0;
    let hr = INITIAL_HR;
    const points: TrackPoint[] = [roundTrackPoint({ t, ...route.getPosition(0), hr })];
    const segmentTimes: Track['segmentTimes'] = [];

    for (const segment of segments) {
        const estimate = estimateSegment(segment);
        const speedMps = estimate.distanceM / estimate.durationSec;
        const startSec = t;
        const endSec = t + (segment.durationSec ?? Infinity);
        const endDistanceM = distanceM + (segment.distanceM ?? Infinity);

        while (t < endSec && distanceM < endDistanceM) {
            speedDrift = 0.97 * speedDrift + 0.004 * getNoise();
            t += SAMPLE_INTERVAL_SEC;
            distanceM += speedMps * (1 + speedDrift) * SAMPLE_INTERVAL_SEC;
            hr += HR_RESPONSE * (HR_BY_EFFORT[segment.effort] - hr) + 0.4 * getNoise();
            points.push(roundTrackPoint({ t, ...route.getPosition(distanceM), hr }));
        }
        segmentTimes.push({ startSec, endSec: t });
    }
    return { points, pauses: [], segmentTimes };
}
