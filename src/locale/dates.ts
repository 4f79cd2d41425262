import {
    countDaysBetween,
    DAYS_PER_WEEK,
    formatLocalDate,
    formatLocalTime,
    getLocalDate,
    type LocalDate,
} from '@/domain/dates';
import type { Workout } from '@/domain/schema';
import { type ClockService, getToday } from '@/services/clock';

import { i18n } from '.';
import { joinDetails } from './measurements';

/** "Jan 14", with the year if it differs from that of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return formatLocalDate(date, isSameYear ? 'MMM D' : 'MMM D, YYYY');
}

/** "Today", "Yesterday", the weekday within the last week, otherwise the date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const ageDays = countDaysBetween(date, today);
    if (ageDays === 0) return i18n.t('common.today');
    if (ageDays === 1) return i18n.t('common.yesterday');
    if (ageDays > 1 && ageDays < DAYS_PER_WEEK) return formatLocalDate(date, 'dddd');
    return formatShortDate(date, today);
}

/** "Jan 11–17" or "Dec 28–Jan 3", with the year if it differs from that of `today`. */
export function formatDateRange(
    startDate: LocalDate,
    endDate: LocalDate,
    today: LocalDate,
): string {
    const startMonth = formatLocalDate(startDate, 'MMM ');
    return `${formatLocalDate(startDate, 'MMM D')}–${formatShortDate(endDate, today).replace(startMonth, '')}`;
}

/** "Today 6:05 AM · Run", in the time zone of the recording. */
export function formatWorkoutCaption(
    { localDate, startedAt, utcOffsetMin, type, source }: Workout,
    today: LocalDate,
): string {
    const startTime = `${formatRelativeDate(localDate, today)} ${formatLocalTime(startedAt, utcOffsetMin)}`;
    const details = [startTime, i18n.t(`workout.type.${type}`)];
    return joinDetails(
        source === 'watch' ? [...details, i18n.t('connections.watch.source')] : details,
    );
}

/** The time of day for an event of today, otherwise its date. */
export function formatEventTime(timeMs: number, clock: ClockService): string {
    const utcOffsetMin = clock.getUtcOffsetMin(timeMs);
    const date = getLocalDate(timeMs, utcOffsetMin);
    const today = getToday(clock);
    return date === today ? formatLocalTime(timeMs, utcOffsetMin) : formatShortDate(date, today);
}
