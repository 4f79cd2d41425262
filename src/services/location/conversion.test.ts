import { convertLocations, convertPermission } from './conversion';

function createLocation(coords = {}) {
    return {
        timestamp: 1_000,
        coords: {
            latitude: 40,
            longitude: -105,
            altitude: 1_600,
            accuracy: 5,
            altitudeAccuracy: 3,
            ...coords,
        },
    };
}

describe('convertLocations', () => {
    test('converts a complete fix', () => {
        expect(convertLocations([createLocation()])).toEqual([
            { timestampMs: 1_000, lat: 40, lng: -105, altM: 1_600, accuracyM: 5 },
        ]);
    });

    test.each([
        { altitude: 12, altitudeAccuracy: -1, expected: null },
        { altitude: 0, altitudeAccuracy: 0, expected: null },
        { altitude: 0, altitudeAccuracy: 3, expected: 0 },
        { altitude: 12, altitudeAccuracy: 0, expected: 12 },
    ])(
        'converts altitude $altitude with accuracy $altitudeAccuracy to $expected',
        ({ expected, ...coords }) => {
            expect(convertLocations([createLocation(coords)])[0].altM).toBe(expected);
        },
    );

    test.each([
        { speed: 2.5, expected: 2.5 },
        { speed: -1, expected: undefined },
        { speed: 0, expected: undefined },
        { speed: null, expected: undefined },
    ])('converts speed $speed to $expected', ({ speed, expected }) => {
        expect(convertLocations([createLocation({ speed })])[0].speedMps).toBe(expected);
    });

    test('converts an accuracy of 0 to null', () => {
        expect(convertLocations([createLocation({ accuracy: 0 })])[0].accuracyM).toBeNull();
    });

    test('drops a fix with a negative accuracy', () => {
        expect(convertLocations([createLocation({ accuracy: -1 })])).toEqual([]);
    });
});

describe('convertPermission', () => {
    test.each([
        [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
        [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
        [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
        [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
        [{ granted: false, canAskAgain: true }, 'undetermined'],
        [{ granted: false, canAskAgain: false }, 'denied'],
    ])('converts %j to %s', (response, expected) => {
        expect(convertPermission(response)).toBe(expected);
    });
});
