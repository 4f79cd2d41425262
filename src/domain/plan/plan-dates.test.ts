import { getGoalDate, getStartDateForRace, suggestStartDate } from './plan-dates';

test.each([
    ['2027-01-03', 6, '2027-01-03'],
    ['2027-01-04', 6, '2027-01-10'],
    ['2027-01-03', 0, '2027-01-04'],
])('suggestStartDate(%s, %d) is %s', (today, longDay, expectedDate) => {
    expect(suggestStartDate(today, longDay)).toBe(expectedDate);
});

test('getStartDateForRace makes raceDate the last day', () => {
    expect(getStartDateForRace('first-5k', '2027-02-27')).toBe('2027-01-03');
});

test.each([
    [6, '2027-02-27'],
    [0, '2027-02-21'],
])('getGoalDate with longDay %d is %s in the last week', (longDay, expectedDate) => {
    expect(getGoalDate({ templateKey: 'first-5k', startDate: '2027-01-03', longDay })).toBe(
        expectedDate,
    );
});
