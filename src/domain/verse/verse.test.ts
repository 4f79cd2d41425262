import { addDays } from '@/domain/dates';

import { getVerseForDate } from '.';

function listReferences(startDate, dayCount) {
    return Array.from(
        { length: dayCount },
        (_, index) => getVerseForDate(addDays(startDate, index)).reference,
    );
}

describe('getVerseForDate', () => {
    test.each([
        ['2027-01-01', 1],
        ['2027-02-28', 59],
        ['2027-03-01', 61],
        ['2027-12-31', 366],
        ['2028-02-29', 60],
        ['2028-03-01', 61],
        ['2028-12-31', 366],
    ])('maps %s to dayOfYear %i', (date, expectedDayOfYear) => {
        expect(getVerseForDate(date).dayOfYear).toBe(expectedDayOfYear);
    });

    test.each([
        ['2027-01-01', 'Isaiah 43:18-19'],
        ['2027-12-25', 'Luke 2:11'],
    ])('returns the seasonal passage for %s', (date, expectedReference) => {
        expect(getVerseForDate(date).reference).toBe(expectedReference);
    });

    test('returns the same verses from March to December in common and leap years', () => {
        expect(listReferences('2028-03-01', 306)).toEqual(listReferences('2027-03-01', 306));
    });

    test('returns a distinct verse for each day of a leap year', () => {
        expect(new Set(listReferences('2028-01-01', 366)).size).toBe(366);
    });

    test('omits the verse of 29 February from a common year', () => {
        const { reference } = getVerseForDate('2028-02-29');

        expect(listReferences('2027-01-01', 365)).not.toContain(reference);
    });

    test('throws a RangeError for an unparsable date', () => {
        expect(() => getVerseForDate('tomorrow')).toThrow(RangeError);
    });
});
