import { getWatchWorkoutTrack, parseWatchWorkoutFile, parseWatchWorkoutFileName } from '.';
import planWorkout from '../../../tests/watch/fixtures/plan-workout.json';
import signedOutWorkout from '../../../tests/watch/fixtures/signed-out-workout.json';
import treadmillWorkout from '../../../tests/watch/fixtures/treadmill-workout.json';
import { computeWorkoutStats } from '../track';

// FormatTests.swift checks that the watch encodes exactly these fixtures.
test.each([planWorkout, signedOutWorkout, treadmillWorkout])(
    'decodes the watch’s encoding of $id',
    (file) => {
        expect(parseWatchWorkoutFile(JSON.stringify(file))).toEqual({ status: 'valid', file });
    },
);

test.each([
    ['an empty file', ''],
    ['a truncated file', JSON.stringify(planWorkout).slice(0, -1)],
    ['a file without samples', JSON.stringify({ ...planWorkout, samples: undefined })],
    ['an id that is a path', JSON.stringify({ ...planWorkout, id: '../workout1' })],
])('reports %s as corrupt', (_, text) => {
    expect(parseWatchWorkoutFile(text)).toEqual({ status: 'corrupt' });
});

test('distinguishes an unknown version from corruption', () => {
    expect(parseWatchWorkoutFile('{"version":2}')).toEqual({ status: 'unknownVersion' });
});

test('converts samples to a track', () => {
    expect(getWatchWorkoutTrack(planWorkout)).toEqual({
        points: [
            { t: 0, lat: 40.000001, lng: -105.000002, altM: 1600.5, hr: 142, accuracyM: 4.5 },
            { t: 31, lat: 40.000028, lng: -105, altM: null, hr: null },
        ],
        pauses: [{ startSec: 10, endSec: 30 }],
        endSec: 90,
        segmentTimes: [{ startSec: 0, endSec: 90 }],
    });
});

test('a workout without samples has the average and maximum of heartRateWithoutFix', () => {
    const stats = computeWorkoutStats(getWatchWorkoutTrack(treadmillWorkout), 'run');

    expect(stats).toMatchObject({ avgHr: 145, maxHr: 160 });
});

test('omits segmentTimes from the track of an unguided workout', () => {
    expect(getWatchWorkoutTrack(signedOutWorkout).segmentTimes).toBeUndefined();
});

test.each([
    ['a-b_c-0f3e.json', { workoutId: 'a-b_c', transferId: '0f3e' }],
    ['notes.json', null],
    ['a-0f3e.txt', null],
])('parses the file name %s', (fileName, expected) => {
    expect(parseWatchWorkoutFileName(fileName)).toEqual(expected);
});
