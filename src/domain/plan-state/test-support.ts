import type { Effort, PlanWorkout, Segment } from '../schema';

export function createSegment(effort: Effort): Segment {
    return {
        label: 'work',
        durationSec: 1800,
        targetLowSecPerKm: 435,
        targetHighSecPerKm: 465,
        effort,
    };
}

export function createPlanWorkout(overrides: Partial<PlanWorkout> = {}): PlanWorkout {
    return {
        id: 'monday',
        userId: 'owner',
        planId: 'plan-1',
        week: 1,
        date: '2027-01-04',
        kind: 'easy',
        segments: [createSegment('easy')],
        status: 'scheduled',
        workoutId: null,
        ...overrides,
    };
}
