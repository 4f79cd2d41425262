import { PLAN_TEMPLATES } from '.';
import {
    assertForAllPlans,
    getBandCenter,
    getSegmentSec,
    listLongSessions,
    listSegments,
    listWeeks,
    sumSegmentSec,
} from './test-support';

const listTemplateKeys = (sport) =>
    Object.keys(PLAN_TEMPLATES).filter((key) => PLAN_TEMPLATES[key].sport === sport);
const RUN_KEYS = listTemplateKeys('run');
const RIDE_KEYS = listTemplateKeys('ride');

const listWeeklySec = (days) => listWeeks(days).map((week) => sumSegmentSec(listSegments(week)));
const isQualitySession = ({ kind }) => kind === 'intervals' || kind === 'tempo';
const listTrainingLongSegments = (days) => listSegments(listLongSessions(days).slice(0, -1));
const getPeakDistanceM = (days) =>
    Math.max(...listTrainingLongSegments(days).map(({ distanceM }) => distanceM));
const getPeakDurationSec = (days) => Math.max(...listTrainingLongSegments(days).map(getSegmentSec));

describe('intensity', () => {
    test.each([
        ['easy', 'work', 1.25],
        ['recovery', 'work', 1.25],
        ['tempo', 'tempo', 1.08],
        ['intervals', 'work', 0.98],
    ])('centres the band of %s %s segments on 5K pace × %d', (kind, label, multiplier) => {
        assertForAllPlans({ templateKeys: RUN_KEYS }, (days, { fitnessInput }) => {
            const expectedSecPerKm = (fitnessInput.recent5kSec / 5) * multiplier;
            const violations = listSegments(days.filter((day) => day.kind === kind))
                .filter((segment) => segment.label === label)
                .filter((segment) => Math.abs(getBandCenter(segment) - expectedSecPerKm) > 0.5);

            expect(violations).toEqual([]);
        });
    });

    test('gives intervals and tempo a warm-up and a cool-down', () => {
        assertForAllPlans({}, (days) => {
            const violations = days
                .filter(isQualitySession)
                .filter(
                    ({ segments }) =>
                        segments[0].label !== 'warmup' || segments.at(-1).label !== 'cooldown',
                );

            expect(violations).toEqual([]);
        });
    });

    test('keeps at least 75% of the time easy', () => {
        assertForAllPlans({}, (days) => {
            const segments = listSegments(days);
            const easySecPerKm = getBandCenter(segments.find(({ effort }) => effort === 'easy'));
            const easySegments = segments.filter(
                (segment) => getBandCenter(segment) >= easySecPerKm,
            );

            expect(sumSegmentSec(easySegments) / sumSegmentSec(segments)).toBeGreaterThanOrEqual(
                0.75,
            );
        });
    });
});

describe('weekly time', () => {
    test('exceeds the highest earlier week by at most 15% before the last week', () => {
        assertForAllPlans({}, (days) => {
            const weeklySec = listWeeklySec(days);
            const growthRatios = weeklySec
                .slice(1, -1)
                .map(
                    (durationSec, index) =>
                        durationSec / Math.max(...weeklySec.slice(0, index + 1)),
                );

            expect(Math.max(...growthRatios)).toBeLessThanOrEqual(1.15);
        });
    });

    test('drops by 15% or more at least every fourth week', () => {
        assertForAllPlans({}, (days) => {
            const weekTypes = listWeeklySec(days).map((durationSec, index, weeklySec) =>
                durationSec <= 0.85 * weeklySec[index - 1] ? 'light' : 'full',
            );

            expect(weekTypes.join()).not.toContain('full,full,full,full');
        });
    });

    test.each([
        ['first-half-marathon', 2],
        ['first-marathon', 3],
        ['first-50k', 3],
        ['first-century', 2],
    ])('of %s, without the goal, drops in each of the last %d weeks', (templateKey, weekCount) => {
        assertForAllPlans({ templateKeys: [templateKey] }, (days) => {
            const goal = listLongSessions(days).at(-1);
            const taperRatios = listWeeklySec(days.filter((day) => day !== goal))
                .map((durationSec, index, weeklySec) => durationSec / weeklySec[index - 1])
                .slice(-weekCount);

            expect(Math.max(...taperRatios)).toBeLessThanOrEqual(0.85);
        });
    });
});

describe('long sessions', () => {
    test.each([
        ['first-half-marathon', 18_000, {}],
        ['first-marathon', 32_000, { recent5kSec: { min: 780, max: 1560 } }],
        ['first-50k', 37_000, { recent5kSec: { min: 780, max: 1920 } }],
        ['first-metric-century', 80_000, { longestRideKm: { min: 20, max: 300 } }],
        ['first-century', 130_000, { longestRideKm: { min: 20, max: 300 } }],
    ])('of %s peak at %d m if no limit applies', (templateKey, expectedM, fitnessRange) => {
        assertForAllPlans({ templateKeys: [templateKey], ...fitnessRange }, (days) => {
            expect(getPeakDistanceM(days)).toBe(expectedM);
        });
    });

    test.each([
        ['first-marathon', 3.5],
        ['first-50k', 5],
    ])('of %s last at most %d h', (templateKey, maxHours) => {
        assertForAllPlans({ templateKeys: [templateKey] }, (days) => {
            expect(getPeakDurationSec(days)).toBeLessThanOrEqual(maxHours * 3600);
        });
    });

    test('of a ride plan start at no more than longestRideKm', () => {
        assertForAllPlans({ templateKeys: RIDE_KEYS }, (days, { fitnessInput }) => {
            const [{ distanceM }] = listTrainingLongSegments(days);

            expect(distanceM).toBeLessThanOrEqual(fitnessInput.longestRideKm * 1000);
        });
    });

    test('of a ride plan start within 1 km of a longestRideKm of up to 30', () => {
        const constraints = { templateKeys: RIDE_KEYS, longestRideKm: { min: 5, max: 30 } };

        assertForAllPlans(constraints, (days, { fitnessInput }) => {
            const [{ distanceM }] = listTrainingLongSegments(days);

            expect(fitnessInput.longestRideKm - distanceM / 1000).toBeLessThan(1);
        });
    });
});
