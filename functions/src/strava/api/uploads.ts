import { gzipSync } from 'node:zlib';

import { z } from 'zod';

import { createGpx } from '@/domain/gpx';
import type { Workout, WorkoutType } from '@/domain/schema';
import { listAcceptedFixes, type Track } from '@/domain/track';

import { sendRequest, type StravaSettings } from './request';

const SPORT_TYPES: Record<WorkoutType, string> = {
    run: 'Run',
    ride: 'Ride',
    hike: 'Hike',
    walk: 'Walk',
};

const DUPLICATE_ERROR_PATTERN = /duplicate of (?:activity |<a href=['"]\/activities\/)(\d+)/;

export type UploadResult =
    | { status: 'processing'; uploadId: string }
    | { status: 'done'; activityId: number }
    | { status: 'failed'; message: string };

const uploadResponseSchema = z.object({
    id_str: z.string(),
    activity_id: z.int().nullish(),
    error: z.string().nullish(),
});

function convertUpload(upload: z.infer<typeof uploadResponseSchema>): UploadResult {
    if (upload.activity_id) return { status: 'done', activityId: upload.activity_id };
    if (!upload.error) return { status: 'processing', uploadId: upload.id_str };

    const duplicateMatch = DUPLICATE_ERROR_PATTERN.exec(upload.error);
    if (duplicateMatch) return { status: 'done', activityId: Number(duplicateMatch[1]) };
    return { status: 'failed', message: upload.error };
}

/** Strava computes the distance from the points, so a rejected fix would lengthen the activity. */
function removeRejectedFixes(track: Track, type: WorkoutType): Track {
    return { ...track, points: listAcceptedFixes(track.points, type) };
}

export async function createUpload(
    settings: StravaSettings,
    accessToken: string,
    workout: Workout,
    track: Track,
): Promise<UploadResult> {
    // notes can be private, and the API cannot set the visibility of an activity.
    const gpx = createGpx({ ...workout, notes: '' }, removeRejectedFixes(track, workout.type));
    const body = new FormData();
    body.append('file', new Blob([gzipSync(gpx)]), `${workout.id}.gpx.gz`);
    body.append('data_type', 'gpx.gz');
    body.append('name', workout.title);
    body.append('sport_type', SPORT_TYPES[workout.type]);
    body.append('external_id', workout.id);

    const url = `${settings.apiUrl}/uploads`;
    const options = { method: 'POST', headers: { Authorization: `Bearer ${accessToken}` }, body };
    return convertUpload(await sendRequest(settings, url, options, uploadResponseSchema));
}

export async function fetchUpload(
    settings: StravaSettings,
    accessToken: string,
    uploadId: string,
): Promise<UploadResult> {
    const url = `${settings.apiUrl}/uploads/${uploadId}`;
    const options = { headers: { Authorization: `Bearer ${accessToken}` } };
    return convertUpload(await sendRequest(settings, url, options, uploadResponseSchema));
}
