import { generatePlanWorkouts, PLAN_TEMPLATES } from '@/domain/plan';

import {
    formatEffort,
    formatSegmentLength,
    formatTargetRange,
    getFitnessLevelText,
    getSegmentName,
    getSessionPurpose,
    getSessionTitle,
    getTemplateBadge,
} from './plan-sessions';

const generatePlan = (templateKey) =>
    generatePlanWorkouts({
        templateKey,
        fitnessInput: { recent5kSec: 1500, longestRideKm: 50 },
        daysPerWeek: 5,
        longDay: 6,
        startDate: '2027-01-03',
    });

/** The plan starts on a Sunday, so `weekday` is also the index in the week. */
const getDay = (templateKey, week, weekday) => generatePlan(templateKey)[(week - 1) * 7 + weekday];

test.each([
    ['Rest', 'first-5k', 1, 0],
    ['Recovery walk', 'first-5k', 1, 1],
    ['6 × 90 s run and walk', 'first-5k', 2, 2],
    ['30 min run', 'first-5k', 7, 6],
    ['Easy run', 'faster-10k', 5, 1],
    ['20 min tempo', 'faster-10k', 5, 2],
    ['5 × 3 min intervals', 'faster-10k', 5, 4],
    ['Long run', 'faster-10k', 5, 6],
    ['Race day: 10K', 'faster-10k', 10, 6],
    ['Race day: Half marathon', 'first-half-marathon', 12, 6],
    ['Race day: Marathon', 'first-marathon', 18, 6],
    ['3 × 5 min climbs', 'gran-fondo-prep', 2, 2],
    ['Recovery spin', 'first-century', 1, 3],
    ['The big ride: 100 mi', 'first-century', 16, 6],
])('"%s" is the title in %s, week %d, weekday %d', (expectedTitle, templateKey, week, weekday) => {
    const day = getDay(templateKey, week, weekday);

    expect(getSessionTitle(day, PLAN_TEMPLATES[templateKey].sport, 'mi')).toBe(expectedTitle);
});

test.each(Object.values(PLAN_TEMPLATES))(
    'every day of $key has a one-sentence purpose',
    ({ key, sport }) => {
        const purposes = generatePlan(key).map((day) => getSessionPurpose(day, sport));

        expect(purposes.filter((purpose) => !/^[A-Z][^.]+\.$/.test(purpose))).toEqual([]);
    },
);

test.each([
    ['run', 'on your feet'],
    ['ride', 'in the saddle'],
])('the purpose of a long %s contains "%s"', (sport, expectedText) => {
    expect(getSessionPurpose({ kind: 'long', segments: [] }, sport)).toContain(expectedText);
});

test.each([
    ['faster-10k', 0, 'Warm-up'],
    ['faster-10k', 2, 'Recover'],
    ['faster-10k', 5, 'Interval 3 of 5'],
    ['faster-10k', 10, 'Cool-down'],
    ['first-5k', 0, 'Warm-up walk'],
    ['first-5k', 1, 'Run 1 of 2'],
    ['first-5k', 2, 'Walk'],
    ['first-century', 0, 'Ride'],
])('in a session of %s, segment %d is named "%s"', (templateKey, index, expectedName) => {
    const { segments } = getDay(templateKey, 5, 4);

    expect(getSegmentName(segments, index, PLAN_TEMPLATES[templateKey].sport)).toBe(expectedName);
});

test.each([
    [{ durationSec: 180 }, 'km', '3 min'],
    [{ durationSec: 90 }, 'km', '90 s'],
    [{ durationSec: 150 }, 'km', '2 min 30 s'],
    [{ distanceM: 800 }, 'mi', '800 m'],
    [{ distanceM: 7242 }, 'mi', '4.5 mi'],
    [{ distanceM: 10_000 }, 'km', '10 km'],
])('formats the length %j with units %s as "%s"', (segment, units, expectedText) => {
    expect(formatSegmentLength(segment, units)).toBe(expectedText);
});

test.each([
    [288, 300, 'run', 'mi', '7:43–8:03 /mi'],
    [288, 300, 'run', 'km', '4:48–5:00 /km'],
    [140, 160, 'ride', 'mi', '14–16 mph'],
])(
    'formats the band %d to %d s/km of a %s with units %s as "%s"',
    (low, high, sport, units, expectedText) => {
        const segment = { targetLowSecPerKm: low, targetHighSecPerKm: high };

        expect(formatTargetRange(segment, sport, units)).toBe(expectedText);
    },
);

test('formats an effort as an RPE range', () => {
    expect(formatEffort({ effort: 'tempo' })).toBe('Effort 6–7 of 10');
});

test.each([
    ['mi', '13.1'],
    ['km', '21.1'],
])('the half marathon badge with units %s is "%s"', (units, expectedBadge) => {
    expect(getTemplateBadge('first-half-marathon', units)).toBe(expectedBadge);
});

test('describes a fitness level for its sport', () => {
    expect(getFitnessLevelText('ride', 'regular')).toEqual({
        label: 'Most weeks',
        description: 'Two hours on the bike feels comfortable.',
    });
});
