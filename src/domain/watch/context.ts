// Phone to watch, through `updateApplicationContext`: the system delivers only the latest value.
// The watch never sends a context, because the library would echo it in place of this one.
import { z } from 'zod';

import { recordIdSchema, segmentSchema, sportSchema, unitsSchema } from '../schema';
import { audioFileNameSchema } from './verse-audio';
import { WATCH_FORMAT_VERSION } from './version';

/** The context covers this many local dates, starting with today. */
export const WATCH_CONTEXT_DAY_COUNT = 14;
/** Apple documents no limit. The smallest that is reported for any payload is 65,536 bytes. */
const MAX_WATCH_CONTEXT_BYTES = 60_000;

const watchSettingsSchema = z.object({
    units: unitsSchema,
    healthSync: z.boolean(),
    segmentCues: z.boolean(),
    paceAlerts: z.boolean(),
    splitAnnouncements: z.boolean(),
    cueHaptics: z.boolean(),
});

/** The texts come from src/locale, in the units of the settings. */
export const watchSegmentSchema = segmentSchema.extend({
    /** From `getSegmentName`. */
    name: z.string().min(1),
    /** From `formatTargetRange`. */
    targetText: z.string().min(1),
    /** From `formatCue`, for a `segmentStart` cue with the segment's whole length remaining. */
    startCueText: z.string().min(1),
});

export const watchPlanWorkoutSchema = z.object({
    id: recordIdSchema,
    date: z.iso.date(),
    sport: sportSchema,
    /** From `getSessionTitle`. */
    title: z.string().min(1),
    segments: z.array(watchSegmentSchema).min(1),
});

export const watchVerseSchema = z.object({
    date: z.iso.date(),
    reference: z.string().min(1),
    text: z.string().min(1),
    audioFile: audioFileNameSchema,
});

export const watchAccountSchema = z.object({
    userId: z.string().min(1),
    settings: watchSettingsSchema,
    /** The active plan's `scheduled` sessions, without rest days. Empty without a subscription. */
    planWorkouts: z.array(watchPlanWorkoutSchema).max(WATCH_CONTEXT_DAY_COUNT),
    /** The watch uses only those whose date has a plan workout. */
    verses: z.array(watchVerseSchema).max(WATCH_CONTEXT_DAY_COUNT),
});

export const watchContextSchema = z.object({
    version: z.literal(WATCH_FORMAT_VERSION),
    /** `null` after sign-out. */
    account: watchAccountSchema.nullable(),
});

export type WatchSegment = z.infer<typeof watchSegmentSchema>;
export type WatchPlanWorkout = z.infer<typeof watchPlanWorkoutSchema>;
export type WatchVerse = z.infer<typeof watchVerseSchema>;
export type WatchAccount = z.infer<typeof watchAccountSchema>;
type WatchContext = z.infer<typeof watchContextSchema>;

/** A property list stores a string in one byte per character only if all of it is ASCII. */
function serializeAsAscii(context: WatchContext): string {
    return JSON.stringify(context).replace(
        /[\u0080-\uffff]/g,
        (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}

function removeLatestPlanWorkout(account: WatchAccount): WatchAccount {
    const planWorkouts = [...account.planWorkouts].sort((a, b) => a.date.localeCompare(b.date));
    return { ...account, planWorkouts: planWorkouts.slice(0, -1) };
}

/**
 * Returns the argument of `updateApplicationContext`. It is JSON, because a property list cannot
 * contain `null`. The latest plan workouts are omitted until it fits MAX_WATCH_CONTEXT_BYTES.
 */
export function encodeWatchContext(account: WatchAccount | null): { context: string } {
    const value = watchContextSchema.parse({ version: WATCH_FORMAT_VERSION, account });
    const context = serializeAsAscii(value);
    if (context.length > MAX_WATCH_CONTEXT_BYTES && account?.planWorkouts.length) {
        return encodeWatchContext(removeLatestPlanWorkout(account));
    }
    return { context };
}
