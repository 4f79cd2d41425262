import { resumePlan } from './resume';
import { createPlanWorkout } from './test-support';

const plan = { startDate: '2027-01-04' };
const monday = createPlanWorkout();
const tuesday = createPlanWorkout({ id: 'tuesday', date: '2027-01-05', kind: 'rest' });
const wednesday = createPlanWorkout({ id: 'wednesday', date: '2027-01-06' });
const records = { plan, planWorkouts: [wednesday, monday, tuesday] };

test.each([
    ['2027-01-07', ['2027-01-12', '2027-01-13']],
    ['2027-01-13', ['2027-01-12', '2027-01-13']],
    ['2027-01-14', ['2027-01-19', '2027-01-20']],
])('on %s moves the frozen 5 and 6 January to %j', (resumeDate, expectedDates) => {
    const changes = resumePlan(records, '2027-01-05', resumeDate);

    expect(changes.planWorkouts.map(({ date }) => date)).toEqual(expectedDates);
});

test('moves startDate by the same number of weeks', () => {
    expect(resumePlan(records, '2027-01-05', '2027-01-14').plan.startDate).toBe('2027-01-18');
});

test('moves nothing if only a rest day has passed', () => {
    expect(resumePlan(records, '2027-01-05', '2027-01-06')).toBeNull();
});

test('moves nothing if the plan has not started', () => {
    expect(resumePlan(records, '2026-12-01', '2027-01-04')).toBeNull();
});

test('does not move a session that was done on freezeDate', () => {
    const planWorkouts = [{ ...monday, status: 'done' }, tuesday, wednesday];

    const changes = resumePlan({ plan, planWorkouts }, '2027-01-04', '2027-01-08');

    expect(changes.planWorkouts.map(({ id }) => id)).toEqual(['tuesday', 'wednesday']);
});

describe('a plan with a race date', () => {
    const raceRecords = { ...records, plan: { ...plan, hasRaceDate: true } };

    test('skips the frozen sessions before resumeDate, on their own dates', () => {
        const changes = resumePlan(raceRecords, '2027-01-04', '2027-01-06');

        expect(changes.planWorkouts).toEqual([{ ...monday, status: 'skipped' }]);
    });

    test('leaves a session from before freezeDate missed', () => {
        const changes = resumePlan(raceRecords, '2027-01-05', '2027-01-14');

        expect(changes.planWorkouts.map(({ id }) => id)).toEqual(['wednesday']);
    });

    test('keeps startDate and stores resumeDate', () => {
        expect(resumePlan(raceRecords, '2027-01-05', '2027-01-14').plan).toEqual({
            hasRaceDate: true,
            startDate: '2027-01-04',
            resumeDate: '2027-01-14',
        });
    });
});
