import {
    computeSpeedMps,
    formatDistance,
    formatDuration,
    formatElevation,
    formatElevationChange,
    formatPace,
    formatSpeed,
    formatTotalDistance,
} from '.';

test('rounds a pace of 359.6 s/km to 6:00', () => {
    expect(formatPace(1000 / 359.6, 'km')).toBe('6:00');
});

test('converts a pace of 300 s/km to 8:03 per mile', () => {
    expect(formatPace(1000 / 300, 'mi')).toBe('8:03');
});

test('formats the pace of a zero distance as a placeholder', () => {
    expect(formatPace(computeSpeedMps(0, 600), 'km')).toBe('—');
});

test.each([
    [0, '0:00'],
    [59.6, '1:00'],
    [2530, '42:10'],
    [3599.6, '1:00:00'],
    [43_200, '12:00:00'],
])('formats a duration of %d s as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
    ['mi', '3.11'],
    ['km', '5.00'],
])('formats 5000 m in %s as %s', (units, expected) => {
    expect(formatDistance(5000, units)).toBe(expected);
});

test.each([
    [0, '0'],
    [9440, '9.4'],
    [1_186_400, '1,186'],
])('formats a total of %d m as %s km', (distanceM, expected) => {
    expect(formatTotalDistance(distanceM, 'km')).toBe(expected);
});

test('formats 10 m/s as 22.4 mph', () => {
    expect(formatSpeed(10, 'mi')).toBe('22.4');
});

test('formats elevation in feet when units is mi', () => {
    expect(formatElevation(451, 'mi')).toBe('1,480');
});

test.each([
    [12, '+12'],
    [-8, '−8'],
    [-0.3, '0'],
])('formats an elevation change of %d m as %s', (deltaM, expected) => {
    expect(formatElevationChange(deltaM, 'km')).toBe(expected);
});
