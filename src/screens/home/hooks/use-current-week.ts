import { DAYS_PER_WEEK, getWeekStartDate, listWeekDates, type LocalDate } from '@/domain/dates';
import { computeTotals } from '@/domain/history';
import { computePlannedDistanceM } from '@/domain/plan-schedule';
import { usePlanSchedule } from '@/hooks/use-plan';
import { useSettings } from '@/hooks/use-settings';
import { useWorkoutSummaries } from '@/hooks/use-workouts';

export interface WeekDay {
    date: LocalDate;
    isToday: boolean;
    state: 'recorded' | 'planned' | 'empty';
}

interface CurrentWeek {
    days: WeekDay[];
    distanceM: number;
    plannedDistanceM: number;
}

export function useCurrentWeek(today: LocalDate): CurrentWeek {
    const { firstWeekday } = useSettings();
    const dates = listWeekDates(getWeekStartDate(today, firstWeekday));
    const workouts = useWorkoutSummaries({
        startDate: dates[0],
        endDate: dates[DAYS_PER_WEEK - 1],
    });
    const schedule = usePlanSchedule();
    const planDays = schedule && !schedule.isFrozen ? schedule.days : [];
    const sessions = planDays.filter(
        ({ date, kind, status }) => dates.includes(date) && kind !== 'rest' && status !== 'skipped',
    );

    function getState(date: LocalDate): WeekDay['state'] {
        if (workouts.some(({ localDate }) => localDate === date)) return 'recorded';
        return date >= today && sessions.some((session) => session.date === date)
            ? 'planned'
            : 'empty';
    }

    return {
        days: dates.map((date) => ({ date, isToday: date === today, state: getState(date) })),
        distanceM: computeTotals(workouts).distanceM,
        plannedDistanceM: computePlannedDistanceM(sessions),
    };
}
