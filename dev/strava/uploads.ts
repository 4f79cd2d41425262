import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import { type Athlete, createId, type Endpoint, type Upload } from './athletes';
import { createErrorResponse, respondWithFaults } from './faults';

const FIRST_POINT_TIME_PATTERN = /<trkpt.*?<time>(.+?)<\/time>/s;

const uploadFormSchema = z.object({
    file: z.instanceof(Blob),
    data_type: z.enum(['gpx', 'gpx.gz']),
    name: z.string(),
    sport_type: z.enum(['Run', 'Ride', 'Hike', 'Walk']),
    external_id: z.string(),
});

async function processFile(
    athlete: Athlete,
    form: z.infer<typeof uploadFormSchema>,
): Promise<Pick<Upload, 'activityId' | 'error'>> {
    const bytes = Buffer.from(await form.file.arrayBuffer());
    const gpx = (form.data_type === 'gpx.gz' ? gunzipSync(bytes) : bytes).toString();

    const error = athlete.nextUploadError;
    athlete.nextUploadError = null;
    if (error) return { activityId: null, error };

    const startTime = FIRST_POINT_TIME_PATTERN.exec(gpx)?.[1];
    if (!startTime) return { activityId: null, error: 'The file is empty.' };
    const duplicate = athlete.activities.find((activity) => activity.startTime === startTime);
    if (duplicate) {
        return {
            activityId: null,
            error: `${form.external_id} duplicate of activity ${duplicate.id}`,
        };
    }

    const id = createId();
    athlete.activities.push({ id, name: form.name, sportType: form.sport_type, startTime, gpx });
    return { activityId: id, error: null };
}

function serializeUpload(upload: Upload, isProcessed: boolean): Record<string, unknown> {
    const ids = { id: upload.id, id_str: String(upload.id), external_id: upload.externalId };
    if (!isProcessed) {
        const status = 'Your activity is still being processed.';
        return { ...ids, status, error: null, activity_id: null };
    }
    const status = upload.error
        ? 'There was an error processing your activity.'
        : 'Your activity is ready.';
    return { ...ids, status, error: upload.error, activity_id: upload.activityId };
}

async function respondIfAuthorized(
    athletes: Athlete[],
    request: Request,
    endpoint: Endpoint,
    createResponse: (athlete: Athlete) => Response | Promise<Response>,
): Promise<Response> {
    const accessToken = request.headers.get('Authorization')?.match(/^Bearer (.+)/)?.[1];
    const athlete = athletes.find((candidate) => candidate.accessToken === accessToken);
    if (!athlete || athlete.accessExpiresAtMs <= Date.now()) {
        return createErrorResponse(401, 'Athlete', 'access_token');
    }
    if (!athlete.scopes.includes('activity:write')) {
        return createErrorResponse(401, 'AccessToken', 'activity:write_permission', 'missing');
    }
    return respondWithFaults(athlete, endpoint, () => createResponse(athlete));
}

export function createUpload(athletes: Athlete[], request: Request): Promise<Response> {
    return respondIfAuthorized(athletes, request, 'upload', async (athlete) => {
        // React Native's global declaration of FormData lacks Node's iterator.
        const entries = (await request.formData()) as unknown as Iterable<[string, unknown]>;
        const form = uploadFormSchema.safeParse(Object.fromEntries(entries));
        if (!form.success) {
            return createErrorResponse(400, 'Upload', form.error.issues[0].path.join('.'));
        }

        const upload: Upload = {
            id: createId(),
            externalId: form.data.external_id,
            remainingPollCount: athlete.processingPollCount,
            ...(await processFile(athlete, form.data)),
        };
        athlete.uploads.push(upload);
        return Response.json(serializeUpload(upload, false), { status: 201 });
    });
}

export function pollUpload(
    athletes: Athlete[],
    request: Request,
    uploadId: number,
): Promise<Response> {
    return respondIfAuthorized(athletes, request, 'poll', (athlete) => {
        const upload = athlete.uploads.find(({ id }) => id === uploadId);
        if (!upload) return createErrorResponse(404, 'Upload', 'id');
        upload.remainingPollCount -= 1;
        return Response.json(serializeUpload(upload, upload.remainingPollCount < 0));
    });
}
