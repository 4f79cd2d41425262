import { generatePlanWorkouts, PLAN_TEMPLATES } from '.';
import { planDaySchema } from '../schema/plan';
import { getBandCenter, listSegments, listSessions, listWeeks } from './test-support';

const generatePlan = (overrides = {}) =>
    generatePlanWorkouts({
        templateKey: 'first-5k',
        fitnessInput: { recent5kSec: 1800, longestRideKm: 40 },
        daysPerWeek: 3,
        longDay: 6,
        startDate: '2027-01-03',
        ...overrides,
    });

describe('First 5K with a 30:00 5K and 3 days', () => {
    test('has 8 weeks of 3 sessions', () => {
        const sessionCounts = listWeeks(generatePlan()).map((week) => listSessions(week).length);

        expect(sessionCounts).toEqual([3, 3, 3, 3, 3, 3, 3, 3]);
    });

    test('has an easy pace of 7:30 /km', () => {
        const runSegments = listSegments(generatePlan()).filter(({ label }) => label === 'work');

        expect(new Set(runSegments.map(getBandCenter))).toEqual(new Set([450]));
    });

    test('starts with run and walk intervals', () => {
        const [{ segments }] = listSessions(generatePlan());

        expect(segments.slice(1, 4)).toMatchObject([
            { effort: 'easy', durationSec: 60 },
            { effort: 'walk', durationSec: 90 },
            { effort: 'easy', durationSec: 60 },
        ]);
    });

    test('peaks at 30 min of continuous running', () => {
        const { segments } = generatePlan().find(({ focus }) => focus === 'peak');

        expect(segments[1]).toMatchObject({ effort: 'easy', durationSec: 1800 });
    });
});

test('fills the days of First 5K beyond 3 with walks', () => {
    const [firstWeek] = listWeeks(generatePlan({ daysPerWeek: 6 }));

    const walks = listSessions(firstWeek).filter(({ segments }) =>
        segments.every(({ effort }) => effort === 'walk'),
    );

    expect(walks).toHaveLength(3);
});

test.each([
    ['first-5k', 8],
    ['faster-5k', 8],
    ['first-10k', 10],
    ['faster-10k', 10],
    ['first-half-marathon', 12],
    ['first-marathon', 18],
    ['first-50k', 20],
    ['first-long-ride', 8],
    ['build-endurance', 10],
    ['first-metric-century', 12],
    ['gran-fondo-prep', 14],
    ['first-century', 16],
])('%s has %d weeks', (templateKey, weekCount) => {
    expect(listWeeks(generatePlan({ templateKey }))).toHaveLength(weekCount);
});

test.each(Object.keys(PLAN_TEMPLATES))('%s satisfies planDaySchema', (templateKey) => {
    const days = generatePlan({ templateKey, daysPerWeek: 6 });

    expect(planDaySchema.array().safeParse(days).error).toBeUndefined();
});

test.each([
    ['templateKey', { templateKey: 'first-mile' }],
    ['daysPerWeek', { daysPerWeek: 7 }],
    ['longDay', { longDay: 7 }],
    ['restDay', { restDay: 6 }],
    ['startDate', { startDate: '2027-02-30' }],
    ['recent5kSec', { fitnessInput: { longestRideKm: 40 } }],
    ['recent5kSec', { fitnessInput: { recent5kSec: NaN } }],
    ['longestRideKm', { templateKey: 'first-century', fitnessInput: { recent5kSec: 1800 } }],
])('throws a RangeError that names %s for %j', (parameterName, overrides) => {
    expect(() => generatePlan(overrides)).toThrow(RangeError);
    expect(() => generatePlan(overrides)).toThrow(parameterName);
});
