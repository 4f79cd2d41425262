import { array, assert, constantFrom, property, record, tuple } from 'fast-check';

import { listWeekDates } from '../dates';
import { applyPlanEdit, canLinkWorkout, canSwapDays } from './edits';
import { createPlanWorkout, createSegment } from './test-support';

const monday = createPlanWorkout();
const tuesday = createPlanWorkout({ id: 'tuesday', date: '2027-01-05' });

describe('canSwapDays', () => {
    test.each([
        ['2027-01-04', true],
        ['2027-01-05', true],
        ['2027-01-06', false],
    ])('for 4 and 5 January on %s is %s', (today, expected) => {
        expect(canSwapDays(monday, tuesday, today)).toBe(expected);
    });

    test.each([{ week: 2 }, { planId: 'plan-2' }, { status: 'done' }, { id: 'monday' }])(
        'is false if either day has %j',
        (overrides) => {
            const otherDay = { ...tuesday, ...overrides };

            expect(canSwapDays(monday, otherDay, '2027-01-04')).toBe(false);
            expect(canSwapDays(otherDay, monday, '2027-01-04')).toBe(false);
        },
    );
});

describe('canLinkWorkout', () => {
    test.each([
        ['run', 'run', ['easy'], true],
        ['ride', 'ride', ['easy'], true],
        ['ride', 'run', ['easy'], false],
        ['walk', 'run', ['walk', 'easy'], false],
        ['walk', 'run', ['walk'], true],
        ['run', 'run', ['walk'], true],
        ['hike', 'run', ['walk'], false],
    ])('for a %s in a %s plan with efforts %j is %s', (type, sport, efforts, expected) => {
        const day = createPlanWorkout({ segments: efforts.map(createSegment) });

        expect(canLinkWorkout(day, { sport }, { type, localDate: '2027-01-04' })).toBe(expected);
    });

    test.each([{ date: '2027-01-05' }, { kind: 'rest', segments: [] }])(
        'is false for a day with %j',
        (overrides) => {
            const workout = { type: 'run', localDate: '2027-01-04' };

            expect(canLinkWorkout(createPlanWorkout(overrides), { sport: 'run' }, workout)).toBe(
                false,
            );
        },
    );
});

describe('applyPlanEdit', () => {
    const swap = {
        type: 'swap',
        moves: [
            { planWorkoutId: 'monday', date: '2027-01-05' },
            { planWorkoutId: 'tuesday', date: '2027-01-04' },
        ],
    };
    const skip = { type: 'skip', planWorkoutId: 'monday' };
    const unskip = { type: 'unskip', planWorkoutId: 'monday' };
    const link = { type: 'link', planWorkoutId: 'monday', workoutId: 'workout-1' };

    test('exchanges the dates of a swap', () => {
        expect(applyPlanEdit([monday, tuesday], swap)).toEqual([
            { ...monday, date: '2027-01-05' },
            { ...tuesday, date: '2027-01-04' },
        ]);
    });

    test('skips a session', () => {
        expect(applyPlanEdit([monday, tuesday], skip)).toEqual([{ ...monday, status: 'skipped' }]);
    });

    test('schedules a skipped session again', () => {
        expect(applyPlanEdit([{ ...monday, status: 'skipped' }], unskip)).toEqual([monday]);
    });

    test.each(['scheduled', 'skipped'])('marks a %s session done with a link', (status) => {
        expect(applyPlanEdit([{ ...monday, status }], link)).toEqual([
            { ...monday, status: 'done', workoutId: 'workout-1' },
        ]);
    });

    test.each([swap, skip, link])('ignores a repeated $type', (edit) => {
        const editedDays = applyPlanEdit([monday, tuesday], edit);

        expect(applyPlanEdit(editedDays, edit)).toEqual([]);
    });

    test.each([swap, skip, unskip, link])('ignores $type for a done session', (edit) => {
        const doneDay = { ...monday, status: 'done', workoutId: 'workout-2' };

        expect(applyPlanEdit([doneDay, tuesday], edit)).toEqual([]);
    });

    test.each([skip, link])('ignores $type for a rest day', (edit) => {
        expect(applyPlanEdit([{ ...monday, kind: 'rest' }], edit)).toEqual([]);
    });

    test.each([swap, skip, unskip, link])('ignores $type for an unknown id', (edit) => {
        expect(applyPlanEdit([tuesday], edit)).toEqual([]);
    });

    test('keeps one entry on each date after any sequence of swaps', () => {
        const dates = listWeekDates('2027-01-04').slice(0, 3);
        const days = dates.map((date) => createPlanWorkout({ id: date, date }));
        const move = record({
            planWorkoutId: constantFrom(...dates),
            date: constantFrom(...dates),
        });
        const applyMoves = (currentDays, moves) => {
            const changes = applyPlanEdit(currentDays, { type: 'swap', moves });
            return currentDays.map((day) => changes.find(({ id }) => id === day.id) ?? day);
        };

        assert(
            property(array(tuple(move, move), { minLength: 30 }), (swaps) => {
                const swappedDays = swaps.reduce(applyMoves, days);

                expect(swappedDays.map(({ date }) => date).sort()).toEqual(dates);
            }),
            { seed: 1 },
        );
    });
});
