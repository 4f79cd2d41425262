import { DAYS_PER_WEEK, getWeekday } from '../dates';
import type { PlanInput } from '../schema/plan';
import { countDaysToWeekday } from './plan-dates';

/** `primary` and `secondary` days take the week's first and second repeat sets. */
export type DayRole = 'long' | 'primary' | 'secondary' | 'easy' | 'recovery' | 'rest';

// An offset is the number of days after `longDay`.
const EXTRA_OFFSETS_BY_PRIORITY = [2, 4, 3, 1, 6];

/** The offsets of the primary and secondary days: not adjacent to each other or to `longDay`. */
function getRepeatSetOffsets(restOffset: number | null): [number, number] {
    if (restOffset === 3) return [2, 5];
    if (restOffset === 5) return [2, 4];
    return [3, 5];
}

/**
 * The roles of the 7 days from `startDate`. Every week repeats them, so the spacing of hard days
 * also holds across week boundaries.
 */
export function createWeekLayout({
    daysPerWeek,
    longDay,
    restDay,
    startDate,
}: PlanInput): DayRole[] {
    const restOffset = typeof restDay === 'number' ? countDaysToWeekday(longDay, restDay) : null;
    const [primaryOffset, secondaryOffset] = getRepeatSetOffsets(restOffset);
    const rolesByOffset = new Map<number, DayRole>([
        [0, 'long'],
        [primaryOffset, 'primary'],
        [secondaryOffset, 'secondary'],
    ]);

    const extraOffsets = EXTRA_OFFSETS_BY_PRIORITY.filter(
        (offset) => offset !== restOffset && !rolesByOffset.has(offset),
    ).slice(0, daysPerWeek - rolesByOffset.size);
    extraOffsets.forEach((offset, index) => {
        rolesByOffset.set(offset, index === 0 ? 'easy' : 'recovery');
    });

    const startOffset = countDaysToWeekday(longDay, getWeekday(startDate));
    return Array.from(
        { length: DAYS_PER_WEEK },
        (_, dayIndex) => rolesByOffset.get((startOffset + dayIndex) % DAYS_PER_WEEK) ?? 'rest',
    );
}
