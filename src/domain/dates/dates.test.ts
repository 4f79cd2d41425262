import { addDays, formatLocalTime, getLocalDate, getWeekStartDate, resolveLocalTimeMs } from '.';

const NEW_YORK_OFFSET_MIN = -300;
const START_MS = Date.parse('2027-01-11T02:30:00Z');

test('derives the local date from the UTC offset', () => {
    expect(getLocalDate(START_MS, NEW_YORK_OFFSET_MIN)).toBe('2027-01-10');
});

test('formats the clock time at the UTC offset', () => {
    expect(formatLocalTime(START_MS, NEW_YORK_OFFSET_MIN)).toBe('9:30 PM');
});

test.each([
    [0, '2027-03-14T05:00Z'],
    [360, '2027-03-14T10:00Z'],
])('resolves minute %d of the day on which DST starts in New York', (minuteOfDay, expected) => {
    const timeZone = {
        getUtcOffsetMin: (timeMs) => (timeMs < Date.parse('2027-03-14T07:00Z') ? -300 : -240),
    };

    expect(resolveLocalTimeMs('2027-03-14', minuteOfDay, timeZone)).toBe(Date.parse(expected));
});

test('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
    [0, '2027-01-10'],
    [1, '2027-01-04'],
    [6, '2027-01-09'],
])('with firstWeekday %d, the week of Sunday 10 January starts on %s', (weekday, expected) => {
    expect(getWeekStartDate('2027-01-10', weekday)).toBe(expected);
});
