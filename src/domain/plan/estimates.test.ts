import { computeWeeklyVolumes, estimateSegment } from './estimates';

const BAND = { targetLowSecPerKm: 280, targetHighSecPerKm: 320 };
const TIMED_SEGMENT = { ...BAND, durationSec: 600 };
const DISTANCE_SEGMENT = { ...BAND, distanceM: 5000 };

test('estimates distanceM from the centre of the band', () => {
    expect(estimateSegment(TIMED_SEGMENT)).toEqual({ durationSec: 600, distanceM: 2000 });
});

test('estimates durationSec from the centre of the band', () => {
    expect(estimateSegment(DISTANCE_SEGMENT)).toEqual({ durationSec: 1500, distanceM: 5000 });
});

test('sums unordered days by week', () => {
    const days = [
        { week: 2, segments: [] },
        { week: 1, segments: [TIMED_SEGMENT, TIMED_SEGMENT] },
        { week: 1, segments: [DISTANCE_SEGMENT] },
    ];

    expect(computeWeeklyVolumes(days)).toEqual([
        { week: 1, durationSec: 2700, distanceM: 9000 },
        { week: 2, durationSec: 0, distanceM: 0 },
    ]);
});
