import { DAYS_PER_WEEK, getWeekStartDate, listWeekDates, type LocalDate } from '@/domain/dates';
import { computeTotals } from '@/domain/history';
import { useSettings } from '@/hooks/use-settings';
import { useWorkoutSummaries } from '@/hooks/use-workouts';

export interface WeekDay {
    date: LocalDate;
    isToday: boolean;
    hasWorkout: boolean;
}

export function useCurrentWeek(today: LocalDate): { days: WeekDay[]; distanceM: number } {
    const { firstWeekday } = useSettings();
    const dates = listWeekDates(getWeekStartDate(today, firstWeekday));
    const workouts = useWorkoutSummaries({
        startDate: dates[0],
        endDate: dates[DAYS_PER_WEEK - 1],
    });

    return {
        days: dates.map((date) => ({
            date,
            isToday: date === today,
            hasWorkout: workouts.some(({ localDate }) => localDate === date),
        })),
        distanceM: computeTotals(workouts).distanceM,
    };
}
