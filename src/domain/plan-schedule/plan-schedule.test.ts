import { createPlanSchedule, getStartableSession, listSwapTargets } from '.';
import { createPlanRecords } from '../plan-state';

/** Starts on Monday 4 January. The long run is on Saturday, and Sunday is the day of rest. */
const RECORDS = createPlanRecords({
    planId: 'plan',
    userId: 'user',
    input: {
        templateKey: 'faster-5k',
        fitnessInput: { recent5kSec: 1500 },
        daysPerWeek: 4,
        longDay: 6,
        restDay: 0,
        startDate: '2027-01-04',
    },
    utcOffsetMin: 0,
    nowMs: Date.parse('2027-01-04T00:00Z'),
});

test('today’s scheduled session is startable', () => {
    const schedule = createPlanSchedule(RECORDS, '2027-01-09', null);

    expect(getStartableSession(schedule)).toMatchObject({ kind: 'long' });
});

test('a frozen plan has no startable session', () => {
    const schedule = createPlanSchedule(RECORDS, '2027-01-09', '2027-01-09');

    expect(getStartableSession(schedule)).toBeNull();
});

test('a frozen plan stays in the week of the lapse', () => {
    expect(createPlanSchedule(RECORDS, '2027-06-01', '2027-01-12')).toMatchObject({
        currentWeek: 2,
        isComplete: false,
    });
});

test('a plan whose goal was missed is complete without the goal', () => {
    expect(createPlanSchedule(RECORDS, '2027-03-01', null)).toMatchObject({
        isComplete: true,
        isGoalDone: false,
    });
});

test('the day of rest is not a swap target', () => {
    const schedule = createPlanSchedule(RECORDS, '2027-01-08', null);

    const targets = listSwapTargets(schedule, schedule.days[5]);

    expect(targets.map(({ date }) => date)).toEqual(['2027-01-08']);
});

test('a missed session can be swapped only with a rest day', () => {
    const schedule = createPlanSchedule(RECORDS, '2027-01-06', null);
    const missedDay = schedule.days.find(({ currentStatus }) => currentStatus === 'missed');

    const targetKinds = listSwapTargets(schedule, missedDay).map(({ kind }) => kind);

    expect(new Set(targetKinds)).toEqual(new Set(['rest']));
});
