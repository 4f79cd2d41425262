import * as fc from 'fast-check';

import { splitSchema } from '@/domain/schema';

import { addGpsNoise, createTrack, filterPoints } from '../../../tests/support/tracks';
import { analyzeTrack, computeSplits } from '.';

const computeLegSplits = (legs, units) =>
    computeSplits(analyzeTrack(createTrack(legs), 'run'), units);

test('cuts 1.2 miles into a full split and a partial split', () => {
    const splits = computeLegSplits([{ durationSec: 1200, speedMps: 1.609344 }], 'mi');

    expect(splits).toMatchObject([
        { index: 1, unit: 'mi', distanceM: 1609.344, durationSec: 1000 },
        { index: 2, unit: 'mi', distanceM: expect.closeTo(321.9, 0), durationSec: 200 },
    ]);
});

test('gives each split its own heart rate and elevation change', () => {
    const legs = [
        { durationSec: 400, speedMps: 2.5, climbRateMps: 0.05, hr: 160 },
        { durationSec: 250, speedMps: 4, climbRateMps: -0.04, hr: 130 },
    ];

    expect(computeLegSplits(legs, 'km')).toMatchObject([
        { avgHr: 160, elevDeltaM: expect.closeTo(20, 0) },
        { avgHr: 130, elevDeltaM: expect.closeTo(-10, 0) },
    ]);
});

test('excludes a stop from the duration of a split', () => {
    const halfLeg = { durationSec: 125, speedMps: 4 };

    const splits = computeLegSplits([halfLeg, { durationSec: 90, speedMps: 0 }, halfLeg], 'km');

    expect(splits).toMatchObject([{ durationSec: 250 }]);
});

test('joins a 2 m remainder to the last full split', () => {
    const splits = computeLegSplits([{ durationSec: 501, speedMps: 2 }], 'km');

    expect(splits).toMatchObject([{ distanceM: expect.closeTo(1002, 0), durationSec: 501 }]);
});

test('interpolates splits inside a signal gap', () => {
    const track = filterPoints(
        createTrack([{ durationSec: 350, speedMps: 10 }]),
        ({ t }) => t < 20 || t > 330,
    );

    const splits = computeSplits(analyzeTrack(track, 'ride'), 'km');

    expect(splits.map(({ durationSec }) => durationSec)).toEqual([100, 100, 100, 50]);
});

test('returns no split without distance', () => {
    expect(computeLegSplits([{ durationSec: 60, speedMps: 0 }], 'km')).toEqual([]);
});

describe('for any track', () => {
    const legArbitrary = fc.record({
        durationSec: fc.integer({ min: 1, max: 400 }),
        speedMps: fc.constantFrom(0, 0.3, 1.2, 3, 9),
        headingDeg: fc.nat(359),
        hr: fc.option(fc.integer({ min: 60, max: 200 })),
        isPaused: fc.constantFrom(false, false, false, true),
    });
    const resultArbitrary = fc
        .record({
            legs: fc.array(legArbitrary),
            seed: fc.nat(),
            driftM: fc.nat(6),
            intervalSec: fc.constantFrom(1, 5, 200),
            units: fc.constantFrom('mi', 'km'),
        })
        .map(({ legs, seed, driftM, intervalSec, units }) => {
            const noisyTrack = addGpsNoise(createTrack(legs), {
                seed,
                driftM,
                jitterM: driftM / 8,
            });
            const track = filterPoints(noisyTrack, ({ t }) => t % intervalSec === 0);
            const analysis = analyzeTrack(track, 'run');
            return { stats: analysis.stats, splits: computeSplits(analysis, units) };
        });
    const assertProperty = (predicate) =>
        fc.assert(fc.property(resultArbitrary, predicate), { seed: 1 });
    const sumField = (splits, key) => splits.reduce((sum, split) => sum + split[key], 0);

    test('the distances sum to distanceM', () => {
        assertProperty(({ splits, stats }) => {
            expect(sumField(splits, 'distanceM')).toBeCloseTo(stats.distanceM, 6);
        });
    });

    test('the durations sum to movingSec', () => {
        assertProperty(({ splits, stats }) => {
            expect(sumField(splits, 'durationSec')).toBe(stats.movingSec);
        });
    });

    test('the durations sum to at most durationSec', () => {
        assertProperty(({ splits, stats }) => {
            expect(sumField(splits, 'durationSec')).toBeLessThanOrEqual(stats.durationSec);
        });
    });

    test('every split satisfies splitSchema', () => {
        assertProperty(({ splits }) => {
            expect(splitSchema.array().parse(splits)).toEqual(splits);
        });
    });
});
