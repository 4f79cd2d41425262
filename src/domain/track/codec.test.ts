import * as fc from 'fast-check';

import { addGpsNoise, createStreetLegs, createTrack } from '../../../tests/support/tracks';
import { decodeTrack, encodeTrack, roundTrackPoint } from '.';

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const timeArbitrary = fc.integer({ min: -600, max: 100_000 });
const rangesArbitrary = fc.array(fc.record({ startSec: timeArbitrary, endSec: timeArbitrary }));
const pointArbitrary = fc.record(
    {
        t: timeArbitrary,
        lat: createNumberArbitrary(-90, 90),
        lng: createNumberArbitrary(-180, 180),
        altM: fc.option(createNumberArbitrary(-500, 9000)),
        hr: fc.option(fc.integer({ min: 0, max: 255 })),
        accuracyM: createNumberArbitrary(0, 5000),
    },
    { requiredKeys: ['t', 'lat', 'lng', 'altM', 'hr'] },
);
const trackArbitrary = fc.record(
    {
        points: fc.array(pointArbitrary, { size: 'medium' }),
        pauses: rangesArbitrary,
        segmentTimes: rangesArbitrary,
        endSec: timeArbitrary,
    },
    { requiredKeys: ['points', 'pauses'] },
);

const VERSION_1_TEXT = 'AXUCogVjYmRufDFJ7dTzSWoNGyem/N8wMeU2PwPDXKZ4BmZWS2ZGe0cA';
const VERSION_1_TRACK = {
    points: [
        { t: 0, lat: 40, lng: -105, altM: 100.5, hr: null, accuracyM: 4.7 },
        { t: 1, lat: 40.000027, lng: -105.000001, altM: null, hr: 142 },
    ],
    pauses: [{ startSec: 2, endSec: 30 }],
    segmentTimes: [{ startSec: 0, endSec: 31 }],
    endSec: 32,
};

test('round-trips any track to the precision of roundTrackPoint', () => {
    fc.assert(
        fc.property(trackArbitrary, (track) => {
            const expectedTrack = { ...track, points: track.points.map(roundTrackPoint) };

            expect(decodeTrack(encodeTrack(track))).toEqual(expectedTrack);
        }),
        { seed: 1, numRuns: 300 },
    );
});

test('decodes a stored track of format version 1', () => {
    expect(decodeTrack(VERSION_1_TEXT)).toStrictEqual(VERSION_1_TRACK);
});

test('adds no optional field to an empty track', () => {
    const track = { points: [], pauses: [] };

    expect(decodeTrack(encodeTrack(track))).toStrictEqual(track);
});

test('encodes a noisy 12 h track with accuracies in under 300 kB', () => {
    const track = addGpsNoise(createTrack(createStreetLegs(12 * 3600, 3, 1)), { seed: 1 });
    const accuraciesDm = fc.sample(fc.integer({ min: 30, max: 300 }), {
        seed: 1,
        numRuns: track.points.length,
    });
    const points = track.points.map((point, index) => ({
        ...point,
        accuracyM: accuraciesDm[index] / 10,
    }));

    expect(encodeTrack({ ...track, points }).length).toBeLessThan(300_000);
});

test('refuses to encode a non-finite coordinate', () => {
    const points = [{ t: 0, lat: NaN, lng: 0, altM: null, hr: null }];

    expect(() => encodeTrack({ points, pauses: [] })).toThrow('lat must be finite, received NaN');
});

describe('invalid input', () => {
    const bytes = [...Buffer.from(VERSION_1_TEXT, 'base64')];
    const encodeBytes = (values) => Buffer.from(values).toString('base64');

    test.each([
        ['an empty string', '', 'byte count must exceed 5, received 0'],
        ['text that is not base64', '{"points":[]}', 'Cannot decode encodedTrack'],
        ['an unknown version', encodeBytes(bytes.with(0, 2)), 'version must be 1, received 2'],
        ['a truncated payload', encodeBytes(bytes.slice(0, -1)), 'checksum does not match'],
    ])('rejects %s', (_, text, expectedMessage) => {
        expect(() => decodeTrack(text)).toThrow(expectedMessage);
    });

    test('rejects any single changed byte', () => {
        fc.assert(
            fc.property(
                fc.nat(bytes.length - 1),
                fc.integer({ min: 1, max: 255 }),
                (index, mask) => {
                    const text = encodeBytes(bytes.with(index, bytes[index] ^ mask));

                    expect(() => decodeTrack(text)).toThrow('Cannot decode encodedTrack');
                },
            ),
            { seed: 1 },
        );
    });
});

describe('roundTrackPoint', () => {
    test('keeps 1e-6 degrees and 0.1 m', () => {
        const point = {
            t: 1.2,
            lat: 1.23456789,
            lng: -1.23456749,
            altM: 9.87,
            hr: 140.6,
            accuracyM: 4.74,
        };

        expect(roundTrackPoint(point)).toEqual({
            t: 1,
            lat: 1.234568,
            lng: -1.234567,
            altM: 9.9,
            hr: 141,
            accuracyM: 4.7,
        });
    });

    test('removes non-finite optional values', () => {
        const point = { t: 0, lat: 0, lng: 0, altM: NaN, hr: NaN, accuracyM: Infinity };

        expect(roundTrackPoint(point)).toStrictEqual({
            t: 0,
            lat: 0,
            lng: 0,
            altM: null,
            hr: null,
        });
    });
});
