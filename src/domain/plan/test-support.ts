// Shared by the property tests. Time is estimated here independently of estimates.ts.
import * as fc from 'fast-check';

import { addDays } from '../dates';
import {
    DAYS_PER_WEEK_RANGE,
    LONGEST_RIDE_RANGE_KM,
    type PlanDay,
    type PlanInput,
    RECENT_5K_RANGE_SEC,
    type Segment,
    type TemplateKey,
    templateKeySchema,
} from '../schema/plan';
import { generatePlanWorkouts } from './generator';

interface InputConstraints {
    templateKeys?: TemplateKey[];
    recent5kSec?: { min: number; max: number };
    longestRideKm?: { min: number; max: number };
}

const PROPERTY_OPTIONS = { seed: 20270103, numRuns: 40 };

function createInputArbitrary({
    templateKeys = templateKeySchema.options,
    recent5kSec = RECENT_5K_RANGE_SEC,
    longestRideKm = LONGEST_RIDE_RANGE_KM,
}: InputConstraints): fc.Arbitrary<PlanInput> {
    return fc
        .record({
            templateKey: fc.constantFrom(...templateKeys),
            fitnessInput: fc.record({
                recent5kSec: fc.integer(recent5kSec),
                longestRideKm: fc.double({ ...longestRideKm, noNaN: true }),
            }),
            daysPerWeek: fc.integer(DAYS_PER_WEEK_RANGE),
            longDay: fc.nat(6),
            restDay: fc.option(fc.nat(6)),
            startDate: fc.nat(800).map((dayCount) => addDays('2027-01-01', dayCount)),
        })
        .filter(({ longDay, restDay }) => longDay !== restDay);
}

export function assertForAllPlans(
    constraints: InputConstraints,
    assertPlan: (days: PlanDay[], input: PlanInput) => void,
): void {
    const property = fc.property(createInputArbitrary(constraints), (input) => {
        assertPlan(generatePlanWorkouts(input), input);
    });
    fc.assert(property, PROPERTY_OPTIONS);
}

export function getBandCenter({ targetLowSecPerKm, targetHighSecPerKm }: Segment): number {
    return (targetLowSecPerKm + targetHighSecPerKm) / 2;
}

export function getSegmentSec(segment: Segment): number {
    return segment.durationSec ?? ((segment.distanceM ?? NaN) / 1000) * getBandCenter(segment);
}

export function sumSegmentSec(segments: Segment[]): number {
    return segments.reduce((totalSec, segment) => totalSec + getSegmentSec(segment), 0);
}

export function listSegments(days: PlanDay[]): Segment[] {
    return days.flatMap(({ segments }) => segments);
}

export function listSessions(days: PlanDay[]): PlanDay[] {
    return days.filter(({ kind }) => kind !== 'rest');
}

export function listLongSessions(days: PlanDay[]): PlanDay[] {
    return days.filter(({ kind }) => kind === 'long');
}

export function listWeeks(days: PlanDay[]): PlanDay[][] {
    const weekCount = days[days.length - 1].week;
    return Array.from({ length: weekCount }, (_, index) =>
        days.filter(({ week }) => week === index + 1),
    );
}
