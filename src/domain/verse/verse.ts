import { countDaysBetween } from '@/domain/dates';

export interface Verse {
    /** 1 to 366, counted in a leap year: 29 February is 60 and 1 March is always 61. */
    dayOfYear: number;
    /** For example `Isaiah 40:30-31`. */
    reference: string;
    text: string;
    /** A file name in assets/verses, and a key of `VERSE_AUDIO_ASSETS`. */
    audioFile: string;
}

const LEAP_YEAR = 2000;

/** Returns `Verse.dayOfYear` for `monthDay`, which has the format `MM-DD`. */
export function getDayOfLeapYear(monthDay: string): number {
    return countDaysBetween(`${LEAP_YEAR}-01-01`, `${LEAP_YEAR}-${monthDay}`) + 1;
}
