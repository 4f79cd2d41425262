import dayjs, { type Dayjs, extend } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

extend(utcPlugin);

/** A calendar date without a time zone, as `YYYY-MM-DD`. Its string order is its date order. */
export type LocalDate = string;

/** `YYYY-MM`. Its string order is its date order. */
export type Month = string;

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_MINUTE = 60_000;
export const DAYS_PER_WEEK = 7;

/** The UTC fields of the result are the clock reading at `utcOffsetMin`. */
function getLocalClockTime(timeMs: number, utcOffsetMin: number): Dayjs {
    return dayjs.utc(timeMs + utcOffsetMin * MS_PER_MINUTE);
}

export function getLocalDate(timeMs: number, utcOffsetMin: number): LocalDate {
    return getLocalClockTime(timeMs, utcOffsetMin).format(LOCAL_DATE_FORMAT);
}

export function getLocalHour(timeMs: number, utcOffsetMin: number): number {
    return getLocalClockTime(timeMs, utcOffsetMin).hour();
}

/** The epoch milliseconds at which the clocks of `timeZone` show `minuteOfDay` on `date`. */
export function resolveLocalTimeMs(
    date: LocalDate,
    minuteOfDay: number,
    timeZone: { getUtcOffsetMin(timeMs: number): number },
): number {
    const clockTimeMs = dayjs.utc(date).valueOf() + minuteOfDay * MS_PER_MINUTE;
    // Near a DST change, the first estimate uses the offset from the wrong side of the change.
    const estimateMs = clockTimeMs - timeZone.getUtcOffsetMin(clockTimeMs) * MS_PER_MINUTE;
    return clockTimeMs - timeZone.getUtcOffsetMin(estimateMs) * MS_PER_MINUTE;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    return dayjs.utc(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
    return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function getMonth(date: LocalDate): Month {
    return date.slice(0, 'YYYY-MM'.length);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
    return dayjs.utc(date).day();
}

export function getWeekStartDate(date: LocalDate, firstWeekday: number): LocalDate {
    return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function listWeekDates(weekStartDate: LocalDate): LocalDate[] {
    return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStartDate, index));
}

/** `template` uses Day.js format tokens. */
export function formatLocalDate(date: LocalDate, template: string): string {
    return dayjs.utc(date).format(template);
}

export function formatLocalTime(timeMs: number, utcOffsetMin: number): string {
    return getLocalClockTime(timeMs, utcOffsetMin).format('h:mm A');
}

export function formatWeekday(weekday: number, template: 'ddd' | 'dddd'): string {
    return dayjs.utc(0).day(weekday).format(template);
}
