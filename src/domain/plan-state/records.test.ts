import { planSchema, planWorkoutSchema } from '../schema';
import { createPlanRecords } from './records';

const options = {
    planId: 'plan-1',
    userId: 'owner',
    input: {
        templateKey: 'first-5k',
        fitnessInput: { recent5kSec: 1800 },
        daysPerWeek: 3,
        longDay: 0,
        startDate: '2027-01-04',
    },
    utcOffsetMin: -300,
    nowMs: Date.parse('2027-01-01'),
};

test('creates records that satisfy their schemas', () => {
    const { plan, planWorkouts } = createPlanRecords(options);

    expect(planSchema.parse(plan)).toEqual(plan);
    expect(planWorkoutSchema.array().parse(planWorkouts)).toEqual(planWorkouts);
});

test('derives each id from planId and the day index', () => {
    const { planWorkouts } = createPlanRecords(options);

    expect([planWorkouts[0].id, planWorkouts[55].id]).toEqual(['plan-1_000', 'plan-1_055']);
});

test.each([
    ['2027-01-04T12:00-05:00', 0],
    ['2027-01-10T23:59-05:00', 2],
    ['2027-01-11T00:00-05:00', 3],
])('at %s skips the %i sessions before the local date', (time, expectedCount) => {
    const { planWorkouts } = createPlanRecords({ ...options, nowMs: Date.parse(time) });

    expect(planWorkouts.filter(({ status }) => status === 'skipped')).toHaveLength(expectedCount);
});
