import { gpx as convertToGeoJson } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

import { createGpx } from '.';

const METADATA = {
    title: 'Morning run',
    notes: '',
    type: 'run',
    startedAt: Date.parse('2027-01-06T12:00Z'),
};
const TRACK = {
    points: [
        { t: 0, lat: 51.5, lng: -0.000001, altM: 10.5, hr: 120 },
        { t: 1, lat: 51.50003, lng: 0, altM: -0.4, hr: null },
        { t: 61, lat: 51.501, lng: 0.001, altM: null, hr: 131 },
        { t: 62, lat: 51.50103, lng: 0.001, altM: 12, hr: 132 },
    ],
    pauses: [{ startSec: 1, endSec: 61 }],
};

function parseGpx(xml) {
    const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
        xml,
        'text/xml',
    );
    return convertToGeoJson(document).features;
}

test('preserves the points, in one segment for each part between pauses', () => {
    const [feature] = parseGpx(createGpx(METADATA, TRACK));

    expect(feature.geometry.coordinates).toEqual([
        [
            [-0.000001, 51.5, 10.5],
            [0, 51.50003, -0.4],
        ],
        [
            [0.001, 51.501],
            [0.001, 51.50103, 12],
        ],
    ]);
});

test('preserves the times around a pause', () => {
    const [feature] = parseGpx(createGpx(METADATA, TRACK));

    expect(feature.properties.coordinateProperties.times).toEqual([
        ['2027-01-06T12:00:00.000Z', '2027-01-06T12:00:01.000Z'],
        ['2027-01-06T12:01:01.000Z', '2027-01-06T12:01:02.000Z'],
    ]);
});

test('preserves the heart rate and its gaps', () => {
    const [feature] = parseGpx(createGpx(METADATA, TRACK));

    expect(feature.properties.coordinateProperties.heart).toEqual([
        [120, null],
        [131, 132],
    ]);
});

test('preserves a title with markup characters and emoji', () => {
    const [feature] = parseGpx(createGpx({ ...METADATA, title: '<b>5K</b> & "tea" 🏃‍♀️' }, TRACK));

    expect(feature.properties.name).toBe('<b>5K</b> & "tea" 🏃‍♀️');
});

test('omits control characters, which XML forbids', () => {
    const [feature] = parseGpx(createGpx({ ...METADATA, notes: 'a\u0000b\u000Bc' }, TRACK));

    expect(feature.properties.desc).toBe('abc');
});

test('is well-formed for a track without points', () => {
    expect(parseGpx(createGpx(METADATA, { points: [], pauses: [] }))).toEqual([]);
});
