import { addGpsNoise, createStreetLegs, createTrack } from '../../../tests/support/tracks';
import { analyzeTrack, createRouteShape } from '.';

const northThenEast = analyzeTrack(
    createTrack([
        { durationSec: 400, speedMps: 4 },
        { durationSec: 200, speedMps: 4, headingDeg: 90 },
    ]),
    'run',
);

test('draws north upward and both axes on one scale', () => {
    expect(createRouteShape(northThenEast, 'km').lines).toEqual([
        { x: [0, 0, expect.closeTo(0.5)], y: [1, 0, 0] },
    ]);
});

test('has a marker at each full kilometre', () => {
    expect(createRouteShape(northThenEast, 'km').markers).toEqual([
        { x: 0, y: expect.closeTo(0.375), unitCount: 1 },
        { x: expect.closeTo(0.25), y: 0, unitCount: 2 },
    ]);
});

test('has a marker at each full mile', () => {
    expect(createRouteShape(northThenEast, 'mi').markers).toEqual([
        { x: expect.closeTo(0.006, 3), y: 0, unitCount: 1 },
    ]);
});

test('draws one continuous line across the antimeridian', () => {
    const track = createTrack([{ durationSec: 100, speedMps: 3, headingDeg: 90 }], {
        lng: 179.999,
    });

    expect(createRouteShape(analyzeTrack(track, 'run'), 'km').lines).toEqual([
        { x: [0, 1], y: [0, 0] },
    ]);
});

test('has at most 600 points after 12 h', () => {
    const track = addGpsNoise(createTrack(createStreetLegs(12 * 3600, 3, 1)), { seed: 1 });

    const [{ x }] = createRouteShape(analyzeTrack(track, 'run'), 'km').lines;

    expect(x.length).toBeLessThanOrEqual(600);
});

test('is empty without a fix', () => {
    const analysis = analyzeTrack({ points: [], pauses: [] }, 'run');

    expect(createRouteShape(analysis, 'km')).toEqual({ lines: [], markers: [] });
});
