import { addDays, formatLocalTime, getLocalDate, getMidnightMs, getWeekStartDate } from '.';

const NEW_YORK_OFFSET_MIN = -300;
const START_MS = Date.parse('2027-01-11T02:30:00Z');

test('derives the local date from the UTC offset', () => {
    expect(getLocalDate(START_MS, NEW_YORK_OFFSET_MIN)).toBe('2027-01-10');
});

test('formats the clock time at the UTC offset', () => {
    expect(formatLocalTime(START_MS, NEW_YORK_OFFSET_MIN)).toBe('9:30 PM');
});

test('returns local midnight in epoch milliseconds', () => {
    expect(getMidnightMs('2027-01-10', NEW_YORK_OFFSET_MIN)).toBe(Date.parse('2027-01-10T05:00Z'));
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
