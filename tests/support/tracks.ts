import CheapRuler from 'cheap-ruler';

import { roundTrackPoint, type Pause, type Track, type TrackPoint } from '@/domain/track';

import type { FakeRecordingDevice } from '../../dev/fake-recording-device';

const DEFAULT_ORIGIN: TrackOrigin = { lat: 40, lng: -105, altM: 100 };
const DRIFT_CORRELATION_SEC = 30;

/** A straight part of a track at constant speed. */
export interface TrackLeg {
    durationSec: number;
    speedMps: number;
    /** Clockwise from north. Defaults to 0. */
    headingDeg?: number;
    climbRateMps?: number;
    hr?: number | null;
    /** The position advances, but only the leg's last point is recorded. */
    isPaused?: boolean;
}

export type TrackOrigin = Pick<TrackPoint, 'lat' | 'lng' | 'altM'>;

export interface GpsNoise {
    seed: number;
    /** Standard deviation of the slowly varying error on each axis. */
    driftM?: number;
    /** Standard deviation of the independent error on each axis. */
    jitterM?: number;
}

/** The error of the speed that a receiver reports. */
export interface SpeedError {
    seed: number;
    standardDeviationMps: number;
    /** Defaults to 2 s. */
    correlationSec?: number;
    /** A fraction of the true speed. */
    bias?: number;
}

export interface PointWithSpeed extends TrackPoint {
    speedMps?: number;
}

/** A noise-free 1 Hz track, rounded to the codec's precision, with its first point at t = 0. */
export function createTrack(legs: TrackLeg[], origin: Partial<TrackOrigin> = {}): Track {
    let point: TrackPoint = { t: 0, ...DEFAULT_ORIGIN, ...origin, hr: legs[0]?.hr ?? null };
    const points = [point];
    const pauses: Pause[] = [];

    for (const leg of legs) {
        const { speedMps, headingDeg = 0, climbRateMps = 0, hr = null, isPaused = false } = leg;
        const headingRad = (headingDeg * Math.PI) / 180;
        const endSec = point.t + leg.durationSec;
        if (isPaused) pauses.push({ startSec: point.t, endSec });

        while (point.t < endSec) {
            const altM = point.altM === null ? null : point.altM + climbRateMps;
            point = offsetPoint(
                { ...point, t: point.t + 1, altM, hr },
                speedMps * Math.sin(headingRad),
                speedMps * Math.cos(headingRad),
            );
            if (!isPaused || point.t === endSec) points.push(point);
        }
    }
    return { points: points.map(roundTrackPoint), pauses };
}

/** Legs with turns, hills and a heart rate. Their speeds vary by up to 10% around `speedMps`. */
export function createStreetLegs(durationSec: number, speedMps: number, seed: number): TrackLeg[] {
    const sampleUniform = createRandomGenerator(seed);
    const legs: TrackLeg[] = [];
    let headingDeg = 0;
    let remainingSec = durationSec;
    while (remainingSec > 0) {
        const legSec = Math.min(remainingSec, 20 + Math.floor(100 * sampleUniform()));
        headingDeg += 180 * (sampleUniform() - 0.5);
        legs.push({
            durationSec: legSec,
            speedMps: speedMps * (0.9 + 0.2 * sampleUniform()),
            headingDeg,
            climbRateMps: 0.04 * speedMps * Math.sin(remainingSec / 200),
            hr: 135 + Math.floor(30 * sampleUniform()),
        });
        remainingSec -= legSec;
    }
    return legs;
}

/** Adds first-order Gauss-Markov drift and white jitter. The defaults model a poor phone signal. */
export function addGpsNoise(track: Track, { seed, driftM = 4, jitterM = 0.5 }: GpsNoise): Track {
    const sampleNormal = createNormalGenerator(seed);

    let driftsM = [0, 0, 0];
    let previousSec = -Infinity;
    const points = track.points.map((point) => {
        const decay = Math.exp((previousSec - point.t) / DRIFT_CORRELATION_SEC);
        const innovationM = driftM * Math.sqrt(1 - decay ** 2);
        previousSec = point.t;
        driftsM = driftsM.map((errorM) => decay * errorM + innovationM * sampleNormal());

        const [eastM, northM, upM] = driftsM.map((errorM) => errorM + jitterM * sampleNormal());
        const altM = point.altM === null ? null : point.altM + upM;
        return roundTrackPoint(offsetPoint({ ...point, altM }, eastM, northM));
    });
    return { ...track, points };
}

/** Adds to each point the speed of its leg with a first-order Gauss-Markov error. */
export function addReportedSpeeds(
    points: TrackPoint[],
    legs: TrackLeg[],
    { seed, standardDeviationMps, correlationSec = 2, bias = 0 }: SpeedError,
): PointWithSpeed[] {
    // The complement keeps the error independent of the position error with the same seed.
    const sampleNormal = createNormalGenerator(~seed);
    const decay = Math.exp(-1 / correlationSec);
    const innovationMps = standardDeviationMps * Math.sqrt(1 - decay ** 2);

    let errorMps = standardDeviationMps * sampleNormal();
    const speedsMps = legs
        .flatMap(({ durationSec, speedMps }) => Array<number>(durationSec).fill(speedMps))
        .map((speedMps) => {
            errorMps = decay * errorMps + innovationMps * sampleNormal();
            return Number((speedMps * (1 + bias) + errorMps).toFixed(2));
        });
    return points.map((point) => ({ ...point, speedMps: speedsMps[point.t - 1] }));
}

/** Emits the first of `points` now and the rest at their intervals. Promises settle between. */
export async function replayPoints(
    device: FakeRecordingDevice,
    points: PointWithSpeed[],
): Promise<void> {
    let previousSec = points[0].t;
    for (const { t, lat, lng, altM, speedMps } of points) {
        device.services.clock.advanceTime((t - previousSec) * 1000);
        previousSec = t;
        device.emitSample({ lat, lng, altM, speedMps });
        await Promise.resolve();
    }
}

export function offsetPoint(point: TrackPoint, eastM: number, northM: number): TrackPoint {
    const ruler = new CheapRuler(point.lat, 'meters');
    const [lng, lat] = ruler.offset([point.lng, point.lat], eastM, northM);
    return { ...point, lat, lng: ((lng + 540) % 360) - 180 };
}

/** Moves the points from `startSec` to `endSec`, inclusive, by `eastM`. */
export function displacePoints(track: Track, { startSec, endSec }: Pause, eastM: number): Track {
    const points = track.points.map((point) =>
        point.t >= startSec && point.t <= endSec ? offsetPoint(point, eastM, 0) : point,
    );
    return { ...track, points };
}

export function filterPoints(track: Track, predicate: (point: TrackPoint) => boolean): Track {
    return { ...track, points: track.points.filter(predicate) };
}

/** Box-Muller: mean 0, standard deviation 1. */
function createNormalGenerator(seed: number): () => number {
    const sampleUniform = createRandomGenerator(seed);
    return () =>
        Math.sqrt(-2 * Math.log(1 - sampleUniform())) * Math.cos(2 * Math.PI * sampleUniform());
}

/** Mulberry32: uniform in [0, 1). */
function createRandomGenerator(seed: number): () => number {
    let state = seed;
    return () => {
        state = (state + 0x6d2b79f5) | 0;
        let hash = Math.imul(state ^ (state >>> 15), state | 1);
        hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
        return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
    };
}
