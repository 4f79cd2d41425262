import { getPlanWorkoutStatus } from '@/domain/plan-state';

import { FakeClock } from '../fakeClock';
import { createPlanHistory } from './plan-history';

const TODAY = '2027-01-06';

const { planWorkouts } = createPlanHistory('subscriber', 'user-1', new FakeClock());

test('gives the subscriber intervals in week 4 today', () => {
    const planWorkout = planWorkouts.find(({ date }) => date === TODAY);

    expect(planWorkout).toMatchObject({ week: 4, kind: 'intervals', status: 'scheduled' });
});

test.each([
    [11, 'done'],
    [1, 'skipped'],
    [1, 'missed'],
])('gives the subscriber %i %s', (expectedCount, status) => {
    const days = planWorkouts.filter((day) => getPlanWorkoutStatus(day, TODAY, null) === status);

    expect(days).toHaveLength(expectedCount);
});
