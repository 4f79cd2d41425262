import { z } from 'zod';

export const heartRateTotalsSchema = z.object({
    /** The sum of each heart rate times its duration in seconds. */
    weightedSum: z.number(),
    totalSec: z.int(),
    maxHr: z.number(),
});

export type HeartRateTotals = z.infer<typeof heartRateTotalsSchema>;
