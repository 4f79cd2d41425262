import { getMainSegment, getTrainingPaces } from './targets';

test('derives run paces from recent5kSec', () => {
    expect(getTrainingPaces('run', { recent5kSec: 1500 })).toEqual({
        easy: 375,
        tempo: 324,
        interval: 294,
    });
});

test.each([
    [5, 15],
    [40, 22],
    [160, 26.5],
])('derives from a longestRideKm of %d an easy speed of %d km/h', (longestRideKm, expectedKph) => {
    expect(3600 / getTrainingPaces('ride', { longestRideKm }).easy).toBeCloseTo(expectedKph, 0);
});

test('selects the segment with the highest effort as the main segment', () => {
    const segments = [{ effort: 'easy' }, { effort: 'tempo' }, { effort: 'recovery' }];

    expect(getMainSegment(segments)).toBe(segments[1]);
});

test('has no main segment for a rest day', () => {
    expect(getMainSegment([])).toBeNull();
});
