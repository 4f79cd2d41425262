import { getMonth, getWeekStartDate } from '@/domain/dates';
import { groupIntoWeeks, type TrainingWeek } from '@/domain/history';
import type { WorkoutType } from '@/domain/schema';
import { readSummaries } from '@/storage/workout-index';

import type { AccountContext } from '../account-context';
import { getHistoryOverview } from './get-history-overview';

export interface TrainingWeekOptions {
    type: WorkoutType;
    firstWeekday: number;
    /** Counts only the months that have a workout of `type`. */
    monthCount: number;
}

/** The whole weeks that overlap the newest `monthCount` months, newest first. */
export function listTrainingWeeks(
    account: AccountContext,
    { type, firstWeekday, monthCount }: TrainingWeekOptions,
): TrainingWeek[] {
    const { months } = getHistoryOverview(account, type);
    const oldestMonth = months.slice(0, monthCount).at(-1);
    if (!oldestMonth) return [];

    const startDate = getWeekStartDate(`${oldestMonth}-01`, firstWeekday);
    const workouts = readSummaries(
        account.storage,
        months.filter((month) => month >= getMonth(startDate)),
    ).filter((workout) => workout.type === type && workout.localDate >= startDate);
    return groupIntoWeeks(workouts, firstWeekday);
}
