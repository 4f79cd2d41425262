import { parseDistanceKm, parseRaceTimeSec } from './parsers';

describe('parseRaceTimeSec', () => {
    test.each([
        ['30:00', 1800],
        ['30', 1800],
        [' 30.15 ', 1815],
        ['30,15', 1815],
        ['30 15', 1815],
        ['30,5', 1830],
        ['30.75', 1845],
        ['30 min', 1800],
        ['30:15 Min', 1815],
        ['0:30:00', 1800],
        ['1:00:00', 3600],
        ['60:00', 3600],
        ['30m15s', 1815],
        ['30 minutes 5 seconds', 1805],
        ['30’15”', 1815],
        ['1 h', 3600],
    ])('reads "%s" as %d s', (text, expectedSec) => {
        expect(parseRaceTimeSec(text)).toBe(expectedSec);
    });

    test.each(['', ' ', 'fast', '30:', '30:5', '30:75', '3 0', '-30', '.', '1e3', '5 km'])(
        'returns null for "%s"',
        (text) => {
            expect(parseRaceTimeSec(text)).toBeNull();
        },
    );
});

describe('parseDistanceKm', () => {
    test.each([
        ['42,5', 'km', 42.5],
        [' 42.5 km ', 'mi', 42.5],
        ['40K', 'mi', 40],
        ['26 mi', 'km', 41.84],
        ['26 miles', 'km', 41.84],
        ['26', 'mi', 41.84],
    ])('reads "%s" with units %s as %d km', (text, units, expectedKm) => {
        expect(parseDistanceKm(text, units)).toBeCloseTo(expectedKm, 2);
    });

    test.each(['', 'far', 'km', '-5', '4.2.5', '40 m'])('returns null for "%s"', (text) => {
        expect(parseDistanceKm(text, 'km')).toBeNull();
    });
});
