import { formatCue } from './cues';

function createSegment(paceSecPerKm, fields) {
    const band = { targetLowSecPerKm: paceSecPerKm - 6, targetHighSecPerKm: paceSecPerKm + 6 };
    return { label: 'work', effort: 'easy', ...band, ...fields };
}

function formatStart(segments, segmentIndex, context, remainder = {}) {
    const { durationSec = null, distanceM = null } = segments[segmentIndex];
    const position = { segmentIndex, remainingSec: durationSec, remainingM: distanceM };
    return formatCue(
        { type: 'segmentStart', ...position, ...remainder },
        { type: 'run', units: 'km', segments, ...context },
    );
}

test('numbers an interval and gives its pace in miles', () => {
    const segments = Array(5).fill(createSegment(294, { effort: 'interval', durationSec: 180 }));

    expect(formatStart(segments, 2, { units: 'mi' })).toBe(
        'Interval 3 of 5. 3 minutes at 7 53 per mile',
    );
});

test.each([
    [365, { durationSec: 60 }, 'Run. 1 minute at 6 oh 5 per kilometer'],
    [360, { durationSec: 4500 }, 'Run. 1 hour 15 minutes at 6 minutes per kilometer'],
    [330, { distanceM: 800 }, 'Run. 800 meters at 5 30 per kilometer'],
    [330, { distanceM: 1000 }, 'Run. 1 kilometer at 5 30 per kilometer'],
    [330, { distanceM: 21_097.5 }, 'Run. 21.1 kilometers at 5 30 per kilometer'],
    [690, { label: 'recover', effort: 'walk', durationSec: 90 }, 'Walk. 90 seconds'],
])('announces %i s/km and %j as "%s"', (paceSecPerKm, fields, expected) => {
    expect(formatStart([createSegment(paceSecPerKm, fields)], 0, {})).toBe(expected);
});

test('gives the speed and the effort of a ride', () => {
    const segment = createSegment(150, { label: 'tempo', effort: 'tempo', durationSec: 600 });

    expect(formatStart([segment], 0, { type: 'ride', units: 'mi' })).toBe(
        'Tempo. 10 minutes at 15 miles per hour. Effort 6 to 7 out of 10',
    );
});

test.each([
    [{ durationSec: 180 }, { remainingSec: 178 }, 'Walk. 3 minutes'],
    [{ durationSec: 180 }, { remainingSec: 50 }, 'Walk. 50 seconds left'],
    [{ distanceM: 800 }, { remainingM: 600 }, 'Walk. 600 meters left'],
])('announces %j with %j as "%s"', (length, remainder, expected) => {
    const segment = createSegment(690, { label: 'recover', effort: 'walk', ...length });

    expect(formatStart([segment], 0, {}, remainder)).toBe(expected);
});

test.each([
    ['run', 'mi', 521, 'Mile 2. 8 minutes 41 seconds'],
    ['walk', 'km', 601, 'Kilometer 2. 10 minutes 1 second'],
    ['ride', 'km', 140, 'Kilometer 2. 25.7 kilometers per hour'],
] as const)('announces a %s split in %s of %i s as "%s"', (type, units, durationSec, expected) => {
    const text = formatCue(
        { type: 'split', units, index: 2, durationSec },
        { type, units, segments: [] },
    );

    expect(text).toBe(expected);
});
