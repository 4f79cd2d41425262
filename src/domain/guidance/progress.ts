import { z } from 'zod';

const boundarySchema = z.object({ activeSec: z.int(), distanceM: z.number() });

/** The number of full splits, and the moving time at the end of the last one. */
const splitTotalSchema = z.object({ splitCount: z.int(), movingSec: z.int() });

export const guidanceProgressSchema = z.object({
    /** The start of each started segment, followed by the end of the last segment. */
    boundaries: z.array(boundarySchema),
    splitTotals: z.object({ mi: splitTotalSchema, km: splitTotalSchema }),
});

export type SegmentBoundary = z.infer<typeof boundarySchema>;

/** The state that outlives a process. A field that changes is replaced, never mutated. */
export type GuidanceProgress = z.infer<typeof guidanceProgressSchema>;

export const INITIAL_PROGRESS: GuidanceProgress = {
    boundaries: [],
    splitTotals: { mi: { splitCount: 0, movingSec: 0 }, km: { splitCount: 0, movingSec: 0 } },
};
