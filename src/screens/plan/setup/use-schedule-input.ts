import { useState } from 'react';

import { addDays, DAYS_PER_WEEK, getWeekday, type LocalDate } from '@/domain/dates';
import { getStartDateForRace, type PlanTemplate, suggestStartDate } from '@/domain/plan';
import { useToday } from '@/hooks/use-today';

const SATURDAY = 6;
/** A near race date can skip at most this share of a plan's first weeks. */
const MAX_SKIPPED_FRACTION = 0.25;
const MAX_START_DELAY_DAYS = 360;

export type DateAnchor = 'start' | 'race';

export interface ScheduleState {
    daysPerWeek: number;
    longDay: number;
    restDay: number | null;
    /** The selected day of rest is also the long day, so the plan has no fixed day of rest. */
    hasRestDayConflict: boolean;
    startDate: LocalDate;
    anchor: DateAnchor;
    /** The start date or the race date, according to `anchor`. */
    date: LocalDate;
    minDate: LocalDate;
    maxDate: LocalDate;
    setDaysPerWeek(daysPerWeek: number): void;
    setLongDay(weekday: number): void;
    setRestDay(weekday: number | null): void;
    setAnchor(anchor: DateAnchor): void;
    setDate(date: LocalDate): void;
}

export function useScheduleInput({ key, weekCount }: PlanTemplate): ScheduleState {
    const today = useToday();
    const [daysPerWeek, setDaysPerWeek] = useState(4);
    const [preferredLongDay, setLongDay] = useState(SATURDAY);
    const [preferredRestDay, setRestDay] = useState<number | null>(null);
    const [anchor, setAnchor] = useState<DateAnchor>('start');
    const [selectedDates, setSelectedDates] = useState<Partial<Record<DateAnchor, LocalDate>>>({});

    const isRace = anchor === 'race';
    const anchorOffsetDays = isRace ? weekCount * DAYS_PER_WEEK - 1 : 0;
    const skippableDays = isRace ? Math.floor(weekCount * MAX_SKIPPED_FRACTION) * DAYS_PER_WEEK : 0;
    const date =
        selectedDates[anchor] ??
        addDays(suggestStartDate(today, preferredLongDay), anchorOffsetDays);
    const longDay = isRace ? getWeekday(date) : preferredLongDay;

    return {
        daysPerWeek,
        longDay,
        restDay: preferredRestDay === longDay ? null : preferredRestDay,
        hasRestDayConflict: preferredRestDay === longDay,
        startDate: isRace ? getStartDateForRace(key, date) : date,
        anchor,
        date,
        minDate: addDays(today, anchorOffsetDays - skippableDays),
        maxDate: addDays(today, anchorOffsetDays + MAX_START_DELAY_DAYS),
        setDaysPerWeek,
        setLongDay,
        setRestDay,
        setAnchor,
        setDate: (newDate) => setSelectedDates({ ...selectedDates, [anchor]: newDate }),
    };
}
