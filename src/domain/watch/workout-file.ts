// Watch to phone, through `transferFile`. react-native-watch-connectivity copies each file to
// `Documents/FilesReceived/` and keeps its metadata only in memory, so the file is self-contained.
// The copy fails if the name exists, so each attempt is named `<workoutId>-<transferId>.json`.
import { z } from 'zod';

import { recordIdSchema, workoutTypeSchema } from '../schema';
import { heartRateTotalsSchema, type Track } from '../track';
import { WATCH_FORMAT_VERSION } from './version';

/** A workout id can contain hyphens, and a transfer id cannot. */
const FILE_NAME_PATTERN = /^([A-Za-z0-9_-]{1,128})-([A-Za-z0-9]+)\.json$/;

const timeSecSchema = z.int().nonnegative();
const timeRangeSchema = z.object({ startSec: timeSecSchema, endSec: timeSecSchema });

/** `[t, lat, lng, altM, hr, accuracyM]`: an unfiltered TrackPoint at the codec's precision. */
const sampleSchema = z.tuple([
    timeSecSchema,
    z.number(),
    z.number(),
    z.number().nullable(),
    z.int().nullable(),
    z.number().nullable(),
]);

export const watchWorkoutFileSchema = z.object({
    version: z.literal(WATCH_FORMAT_VERSION),
    /** The workout's id, and its `HKMetadataKeySyncIdentifier`. */
    id: recordIdSchema,
    /** The account in the watch's context at Start; `null` if there was none. */
    userId: z.string().min(1).nullable(),
    type: workoutTypeSchema,
    planWorkoutId: recordIdSchema.nullable(),
    /** Epoch milliseconds. */
    startedAt: z.int().nonnegative(),
    utcOffsetMin: z.int(),
    samples: z.array(sampleSchema),
    pauses: z.array(timeRangeSchema),
    /** Elapsed seconds at Finish, pauses included. */
    endSec: timeSecSchema,
    /** One range for each started plan segment; empty for an unguided workout. */
    segmentTimes: z.array(timeRangeSchema),
    /** Absent if `samples` carry every heart rate. */
    heartRateWithoutFix: heartRateTotalsSchema.optional(),
    /** If true, the phone does not write the workout to the health store. */
    isHealthSaved: z.boolean(),
    /** If true, the phone does not play the verse automatically. */
    hasPlayedVerse: z.boolean(),
});

export type WatchWorkoutFile = z.infer<typeof watchWorkoutFileSchema>;

export type WatchWorkoutFileResult =
    | { status: 'valid'; file: WatchWorkoutFile }
    /** From a newer watch app. The phone keeps it for a later release and does not acknowledge it. */
    | { status: 'unknownVersion' }
    /** Truncated or malformed. The phone does not acknowledge it, so the watch sends it again. */
    | { status: 'corrupt' };

/** Returns `null` if `fileName` is not that of a workout file. */
export function parseWatchWorkoutFileName(
    fileName: string,
): { workoutId: string; transferId: string } | null {
    const match = FILE_NAME_PATTERN.exec(fileName);
    return match && { workoutId: match[1], transferId: match[2] };
}

export function parseWatchWorkoutFile(text: string): WatchWorkoutFileResult {
    let value: unknown;
    try {
        value = JSON.parse(text);
    } catch {
        return { status: 'corrupt' };
    }

    const header = z.object({ version: z.int() }).safeParse(value);
    if (header.success && header.data.version !== WATCH_FORMAT_VERSION) {
        return { status: 'unknownVersion' };
    }
    const result = watchWorkoutFileSchema.safeParse(value);
    return result.success ? { status: 'valid', file: result.data } : { status: 'corrupt' };
}

export function getWatchWorkoutTrack(file: WatchWorkoutFile): Track {
    const { samples, pauses, endSec, segmentTimes, heartRateWithoutFix } = file;
    return {
        points: samples.map(([t, lat, lng, altM, hr, accuracyM]) => ({
            t,
            lat,
            lng,
            altM,
            hr,
            accuracyM: accuracyM ?? undefined,
        })),
        pauses,
        endSec,
        segmentTimes: segmentTimes.length > 0 ? segmentTimes : undefined,
        heartRateWithoutFix,
    };
}
