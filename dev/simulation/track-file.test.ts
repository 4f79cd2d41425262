import { parseTrackFile } from './track-file';

const POINTS = [
    [0, 40, -105, 1600.5, 120],
    [2, 40.0001, -105, null, null],
];

test('converts point arrays to track points', () => {
    const text = JSON.stringify({ points: POINTS, pauses: [[0, 1]] });

    expect(parseTrackFile(text).points).toEqual([
        { t: 0, lat: 40, lng: -105, altM: 1600.5, hr: 120 },
        { t: 2, lat: 40.0001, lng: -105, altM: null, hr: null },
    ]);
});

test('converts pause arrays to pauses', () => {
    const text = JSON.stringify({ points: POINTS, pauses: [[0, 1]] });

    expect(parseTrackFile(text).pauses).toEqual([{ startSec: 0, endSec: 1 }]);
});

test('rejects text that is not JSON', () => {
    expect(() => parseTrackFile('<gpx />')).toThrow('The file is not JSON');
});

test.each([
    ['missing points', {}, 'points: '],
    ['a single point', { points: [POINTS[0]] }, 'points: '],
    ['a latitude above 90', { points: [POINTS[0], [1, 91, 0, null, null]] }, 'points[1][1]: '],
    ['unordered times', { points: [POINTS[1], POINTS[0]] }, 'points[1]: t must be greater'],
    ['a reversed pause', { points: POINTS, pauses: [[2, 1]] }, 'pauses[0]: endSec must not'],
])('names the invalid value for %s', (_, content, expectedMessage) => {
    expect(() => parseTrackFile(JSON.stringify(content))).toThrow(expectedMessage);
});
