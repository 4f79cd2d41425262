import { addDays, DAYS_PER_WEEK, getWeekday, type LocalDate } from '../dates';
import type { PlanInput, TemplateKey } from '../schema/plan';
import { PLAN_TEMPLATES } from './templates';

type GoalDateInput = Pick<PlanInput, 'templateKey' | 'startDate' | 'longDay'>;

/** From 0, if the weekdays are equal, to 6. */
export function countDaysToWeekday(fromWeekday: number, toWeekday: number): number {
    return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** The first date from `today` on that puts the goal on the plan's last day. */
export function suggestStartDate(today: LocalDate, longDay: number): LocalDate {
    return addDays(today, countDaysToWeekday(getWeekday(today), (longDay + 1) % DAYS_PER_WEEK));
}

/** The start date that makes `raceDate` the last day. `longDay` must be the weekday of `raceDate`. */
export function getStartDateForRace(templateKey: TemplateKey, raceDate: LocalDate): LocalDate {
    return addDays(raceDate, 1 - PLAN_TEMPLATES[templateKey].weekCount * DAYS_PER_WEEK);
}

/** The number of days from `startDate` to the goal. */
export function getGoalDayIndex({ templateKey, startDate, longDay }: GoalDateInput): number {
    const lastWeekIndex = PLAN_TEMPLATES[templateKey].weekCount - 1;
    return lastWeekIndex * DAYS_PER_WEEK + countDaysToWeekday(getWeekday(startDate), longDay);
}

export function getGoalDate(input: GoalDateInput): LocalDate {
    return addDays(input.startDate, getGoalDayIndex(input));
}
