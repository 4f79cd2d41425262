import { z } from 'zod';

import type { Track } from '@/domain/track';

const pointSchema = z.tuple([
    z.int().nonnegative(),
    z.number().min(-90).max(90),
    z.number().min(-180).max(180),
    z.number().nullable(),
    z.number().nonnegative().nullable(),
]);

const pauseSchema = z
    .tuple([z.int().nonnegative(), z.int()])
    .refine(([startSec, endSec]) => endSec >= startSec, 'endSec must not be before startSec')
    .transform(([startSec, endSec]) => ({ startSec, endSec }));

const trackFileSchema = z.object({
    points: z.array(pointSchema).min(2),
    pauses: z.array(pauseSchema).default([]),
});

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch (error) {
        throw new Error(`The file is not JSON: ${(error as SyntaxError).message}`);
    }
}

/**
 * Parses JSON with `points` as [t, lat, lng, altM, hr] arrays and optional `pauses` as
 * [startSec, endSec] arrays. Throws an error whose message names the first invalid value.
 */
export function parseTrackFile(text: string): Track {
    const result = trackFileSchema.safeParse(parseJson(text));
    if (!result.success) {
        const [issue] = result.error.issues;
        throw new Error(`${z.core.toDotPath(issue.path) || 'The file'}: ${issue.message}`);
    }

    const points = result.data.points.map(([t, lat, lng, altM, hr]) => ({ t, lat, lng, altM, hr }));
    const unorderedIndex = points.findIndex(({ t }, index) => t <= points[index - 1]?.t);
    if (unorderedIndex !== -1) {
        throw new Error(`points[${unorderedIndex}]: t must be greater than in the previous point`);
    }
    return { points, pauses: result.data.pauses };
}

export function serializeTrackFile({ points, pauses }: Track): string {
    return JSON.stringify({
        points: points.map(({ t, lat, lng, altM, hr }) => [t, lat, lng, altM, hr]),
        pauses: pauses.map(({ startSec, endSec }) => [startSec, endSec]),
    });
}
