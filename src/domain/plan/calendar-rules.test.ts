import { generatePlanWorkouts } from '.';
import { getWeekday } from '../dates';
import {
    assertForAllPlans,
    listLongSessions,
    listSegments,
    listSessions,
    listWeeks,
    sumSegmentSec,
} from './test-support';

const GOAL_DISTANCES_M = {
    'first-5k': 5000,
    'faster-5k': 5000,
    'first-10k': 10_000,
    'faster-10k': 10_000,
    'first-half-marathon': 21_097.5,
    'first-marathon': 42_195,
    'first-50k': 50_000,
    'first-long-ride': 50_000,
    'build-endurance': 80_000,
    'first-metric-century': 100_000,
    'gran-fondo-prep': 120_000,
    'first-century': 160_934,
};

const isHardSession = ({ kind }) => ['intervals', 'tempo', 'long'].includes(kind);

describe('calendar', () => {
    test('has one entry for each date from startDate', () => {
        assertForAllPlans({}, (days, { startDate }) => {
            const dayOffsets = days.map(
                ({ date }) => (Date.parse(date) - Date.parse(startDate)) / 86_400_000,
            );

            expect(dayOffsets).toEqual([...days.keys()]);
        });
    });

    test('has 7 entries in each week', () => {
        assertForAllPlans({}, (days) => {
            expect(new Set(listWeeks(days).map((week) => week.length))).toEqual(new Set([7]));
        });
    });

    test('has daysPerWeek sessions in each week', () => {
        assertForAllPlans({}, (days, { daysPerWeek }) => {
            const sessionCounts = listWeeks(days).map((week) => listSessions(week).length);

            expect(new Set(sessionCounts)).toEqual(new Set([daysPerWeek]));
        });
    });

    test('has one long session on longDay in each week', () => {
        assertForAllPlans({}, (days, { longDay }) => {
            expect(listLongSessions(days)).toEqual(
                days.filter(({ date }) => getWeekday(date) === longDay),
            );
        });
    });

    test('has no session on restDay', () => {
        assertForAllPlans({}, (days, { restDay }) => {
            expect(listSessions(days).map(({ date }) => getWeekday(date))).not.toContain(restDay);
        });
    });

    test('has no hard sessions on consecutive days', () => {
        assertForAllPlans({}, (days) => {
            const daysAfterHardSession = days
                .slice(1)
                .filter((_, index) => isHardSession(days[index]));

            expect(daysAfterHardSession.filter(isHardSession)).toEqual([]);
        });
    });
});

describe('goal', () => {
    test('is the last long session', () => {
        assertForAllPlans({}, (days, { templateKey }) => {
            expect(listLongSessions(days).at(-1).segments).toMatchObject([
                { distanceM: GOAL_DISTANCES_M[templateKey] },
            ]);
        });
    });

    test('is followed only by recovery sessions of at most 30 min', () => {
        assertForAllPlans({}, (days) => {
            const goalDate = listLongSessions(days).at(-1).date;
            const violations = listSessions(days)
                .filter(({ date }) => date > goalDate)
                .filter(
                    ({ kind, segments }) => kind !== 'recovery' || sumSegmentSec(segments) > 1800,
                );

            expect(violations).toEqual([]);
        });
    });

    test('is preceded by 6 days without a session over 45 min', () => {
        assertForAllPlans({}, (days) => {
            const goalIndex = days.indexOf(listLongSessions(days).at(-1));
            const durationsSec = days
                .slice(goalIndex - 6, goalIndex)
                .map(({ segments }) => sumSegmentSec(segments));

            expect(Math.max(...durationsSec)).toBeLessThanOrEqual(2700);
        });
    });
});

describe('output', () => {
    test('has no identical consecutive weeks', () => {
        assertForAllPlans({}, (days) => {
            const serializedWeeks = listWeeks(days).map((week) =>
                JSON.stringify(listSegments(week)),
            );

            expect(
                serializedWeeks.filter((week, index) => week === serializedWeeks[index - 1]),
            ).toEqual([]);
        });
    });

    test('is deterministic', () => {
        assertForAllPlans({}, (days, input) => {
            expect(JSON.stringify(generatePlanWorkouts(input))).toBe(JSON.stringify(days));
        });
    });

    test('contains no undefined value', () => {
        assertForAllPlans({}, (days) => {
            expect([...days, ...listSegments(days)].flatMap(Object.values)).not.toContain(
                undefined,
            );
        });
    });
});
