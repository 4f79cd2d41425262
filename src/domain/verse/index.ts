import { formatLocalDate, type LocalDate } from '@/domain/dates';

import verses from '../../../assets/verses/verses.json';
import { getDayOfLeapYear, type Verse } from './verse';

export type { Verse };

/** The result depends on the month and the day of `date`, not on its year. */
export function getVerseForDate(date: LocalDate): Verse {
    const dayOfYear = getDayOfLeapYear(formatLocalDate(date, 'MM-DD'));
    const verse: Verse | undefined = verses[dayOfYear - 1];
    if (!verse) throw new RangeError(`date must have the format YYYY-MM-DD, received "${date}"`);
    return verse;
}
