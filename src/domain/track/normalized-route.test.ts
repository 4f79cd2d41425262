import * as fc from 'fast-check';

import {
    addGpsNoise,
    createStreetLegs,
    createTrack,
    displacePoints,
    filterPoints,
} from '../../../tests/support/tracks';
import { analyzeTrack, createNormalizedRoute } from '.';
import { selectVisibleLines } from './normalized-route';

const SEED = 123_456_789;

const createLeg = (lengthM, headingDeg) => ({ durationSec: lengthM / 4, speedMps: 4, headingDeg });
const analyzeLegs = (legs) => analyzeTrack(createTrack(legs), 'run');
const computeClearanceM = (lines, x, y) =>
    Math.min(...lines.flat().map((point) => Math.hypot(point.x - x, point.y - y)));

test('hides at least 200 m around the start and the end for any seed', () => {
    const analysis = analyzeLegs([createLeg(1000, 0), createLeg(1000, 90)]);

    fc.assert(
        fc.property(fc.integer({ min: 0, max: 2 ** 32 - 1 }), (seed) => {
            const lines = selectVisibleLines(analysis, seed);

            expect(lines).toHaveLength(1);
            expect(computeClearanceM(lines, 0, 0)).toBeGreaterThan(200);
            expect(computeClearanceM(lines, 1000, 1000)).toBeGreaterThan(200);
        }),
        { seed: 1 },
    );
});

test('shifts the hidden circles by the seed', () => {
    const analysis = analyzeLegs([createLeg(2000, 0)]);

    const clearancesM = [1, 2, 3, 4, 5].map((seed) =>
        computeClearanceM(selectVisibleLines(analysis, seed), 0, 0),
    );

    expect(Math.max(...clearancesM) - Math.min(...clearancesM)).toBeGreaterThan(50);
});

describe('a route that passes its start again', () => {
    const track = createTrack([createLeg(1000, 0), createLeg(3000, 180)]);

    test('hides the second pass', () => {
        const lines = selectVisibleLines(analyzeTrack(track, 'run'), SEED);

        expect(lines).toHaveLength(2);
        expect(computeClearanceM(lines, 0, 0)).toBeGreaterThan(200);
    });

    test('draws no line across the hidden circle in a signal gap', () => {
        const gapTrack = filterPoints(track, ({ t }) => t < 350 || t > 650);

        expect(createNormalizedRoute(analyzeTrack(gapTrack, 'run'), SEED)).toHaveLength(2);
    });
});

test('hides the true start after wrong first fixes', () => {
    const track = displacePoints(
        createTrack([createLeg(2000, 0)]),
        { startSec: 0, endSec: 9 },
        2000,
    );

    const lines = selectVisibleLines(analyzeTrack(track, 'run'), SEED);

    expect(computeClearanceM(lines, -2000, 0)).toBeGreaterThan(200);
});

test('does not depend on the path inside a hidden circle', () => {
    const visibleLegs = [createLeg(1000, 0), createLeg(1000, 90)];
    const detourLegs = [createLeg(152, 270), createLeg(152, 90), ...visibleLegs];

    expect(createNormalizedRoute(analyzeLegs(detourLegs), SEED)).toEqual(
        createNormalizedRoute(analyzeLegs(visibleLegs), SEED),
    );
});

test('scales the visible part alone to the range 0 to 1', () => {
    const route = createNormalizedRoute(analyzeLegs([createLeg(2000, 0)]), SEED);

    expect(route).toEqual([{ x: [0, 0], y: [1, 0] }]);
});

test.each([
    ['stays near its start', [createLeg(180, 0), createLeg(180, 180)]],
    ['has one point', []],
])('is empty for a track that %s', (_, legs) => {
    expect(createNormalizedRoute(analyzeLegs(legs), SEED)).toEqual([]);
});

describe('a long route with 40 pauses', () => {
    const legs = Array.from({ length: 40 }, (_, seed) => [
        ...createStreetLegs(400, 3, seed),
        { durationSec: 10, speedMps: 1, isPaused: true },
    ]).flat();
    const analysis = analyzeTrack(addGpsNoise(createTrack(legs), { seed: 1 }), 'run');

    test('keeps 20 lines', () => {
        expect(createNormalizedRoute(analysis, SEED)).toHaveLength(20);
    });

    test('has at most 150 points', () => {
        const route = createNormalizedRoute(analysis, SEED);

        expect(route.flatMap(({ x }) => x).length).toBeLessThanOrEqual(150);
    });

    test('has at most 3 decimals', () => {
        expect(JSON.stringify(createNormalizedRoute(analysis, SEED))).not.toMatch(/\.\d{4}/);
    });
});
