import { z } from 'zod';

import { guidanceProgressSchema } from '@/domain/guidance';
import { workoutSchema } from '@/domain/schema';
import { segmentSchema } from '@/domain/schema/plan';
import { heartRateTotalsSchema, type TrackPoint } from '@/domain/track';
import type { StoredFormat } from '@/storage/typed-storage';

const metadataSchema = workoutSchema.pick({
    id: true,
    type: true,
    planWorkoutId: true,
    startedAt: true,
    utcOffsetMin: true,
});

/** The moment of a write, on the recording's time axis and on the wall clock. */
const checkpointSchema = z.object({ elapsedMs: z.number().nonnegative(), wallTimeMs: z.number() });

const guidanceSchema = z.object({
    segments: z.array(segmentSchema),
    progress: guidanceProgressSchema.optional(),
});

const headerSchema = z.object({
    metadata: metadataSchema,
    pauses: z.array(z.object({ startSec: z.int(), endSec: z.int() })),
    pauseStartSec: z.int().nullable(),
    // Unreadable guidance must not make the recording unreadable.
    guidance: guidanceSchema.catch({ segments: [] }),
    checkpoint: checkpointSchema,
});

const optionalNumberSchema = z.number().nullable();

/** t, lat, lng, altM, hr, accuracyM. */
const pointTupleSchema = z.tuple([
    z.int(),
    z.number(),
    z.number(),
    optionalNumberSchema,
    optionalNumberSchema,
    optionalNumberSchema,
]);

const chunkSchema = z.object({
    recordingId: z.string(),
    points: z.array(pointTupleSchema),
    /** The totals of the whole recording at this write. */
    heartRateWithoutFix: heartRateTotalsSchema.optional(),
    checkpoint: checkpointSchema,
});

export type RecordingMetadata = z.infer<typeof metadataSchema>;
export type Checkpoint = z.infer<typeof checkpointSchema>;
export type JournaledGuidance = z.infer<typeof guidanceSchema>;
export type JournalHeader = z.infer<typeof headerSchema>;
export type JournalChunk = z.infer<typeof chunkSchema>;
type PointTuple = z.infer<typeof pointTupleSchema>;

export const HEADER_FORMAT: StoredFormat<JournalHeader> = {
    name: 'journal-header',
    version: 1,
    schema: headerSchema,
};

export const CHUNK_FORMAT: StoredFormat<JournalChunk> = {
    name: 'journal-chunk',
    version: 1,
    schema: chunkSchema,
};

export function packPoint({ t, lat, lng, altM, hr, accuracyM }: TrackPoint): PointTuple {
    return [t, lat, lng, altM, hr, accuracyM ?? null];
}

export function unpackPoint([t, lat, lng, altM, hr, accuracyM]: PointTuple): TrackPoint {
    return { t, lat, lng, altM, hr, accuracyM: accuracyM ?? undefined };
}
