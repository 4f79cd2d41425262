import type { LocalDate } from '@/domain/dates';
import { getToday } from '@/services/clock';

import { useClockValue } from './use-clock-value';

/** The local date. It changes at midnight, and when the clock or the time zone changes. */
export function useToday(): LocalDate {
    return useClockValue(getToday);
}
