import {
    DAYS_PER_WEEK,
    formatLocalDate,
    getWeekStartDate,
    listWeekDates,
    type LocalDate,
} from '@/domain/dates';
import { computeTotals } from '@/domain/history';
import type { Units, WorkoutSummary } from '@/domain/schema';
import { formatNumber } from '@/domain/units';
import { i18n } from '@/locale';
import {
    describeElevation,
    describeTotalDistance,
    describeTotalDuration,
    formatMeasurement,
} from '@/locale/measurements';

import { type CardContent, createCard, createDeepLink, type TimelineDay } from './content';

function createWeekCard(
    dates: LocalDate[],
    recentWorkouts: WorkoutSummary[],
    units: Units,
): CardContent {
    const workouts = recentWorkouts.filter(({ localDate }) => dates.includes(localDate));
    const { distanceM, movingSec, workoutCount } = computeTotals(workouts);
    const elevGainM = workouts.reduce((sumM, workout) => sumM + workout.elevGainM, 0);
    const dailyDistancesM = dates.map(
        (date) => computeTotals(workouts.filter(({ localDate }) => localDate === date)).distanceM,
    );
    const maxDistanceM = Math.max(...dailyDistancesM, 1);
    const distance = describeTotalDistance(distanceM, units);

    return createCard({
        url: createDeepLink('/you'),
        icon: 'week',
        headline: distance,
        caption: i18n.t('home.thisWeek'),
        inlineLabel: i18n.t('widgets.week.inline', { distance: formatMeasurement(distance) }),
        bars: dates.map((date, index) => ({
            widthFraction: 1 / DAYS_PER_WEEK,
            heightFraction: dailyDistancesM[index] / maxDistanceM,
            isHighlighted: dailyDistancesM[index] > 0,
            label: formatLocalDate(date, 'dd').charAt(0),
        })),
        details: [
            { label: i18n.t('widgets.week.workouts'), value: formatNumber(workoutCount) },
            { label: i18n.t('workout.metric.time'), ...describeTotalDuration(movingSec) },
            { label: i18n.t('workout.metric.elevation'), ...describeElevation(elevGainM, units) },
        ],
    });
}

export function listWeekCards(
    days: TimelineDay[],
    recentWorkouts: WorkoutSummary[],
    units: Units,
    firstWeekday: number,
): CardContent[] {
    const cardsByDate: Record<LocalDate, CardContent> = {};
    for (const { date } of days) {
        if (date in cardsByDate) continue;
        const weekDates = listWeekDates(getWeekStartDate(date, firstWeekday));
        const card = createWeekCard(weekDates, recentWorkouts, units);
        for (const weekDate of weekDates) cardsByDate[weekDate] = card;
    }
    return days.map(({ date }) => cardsByDate[date]);
}
