import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { type Workout, workoutSchema } from '@/domain/schema';
import { decodeTrack } from '@/domain/track';

import { getWorkoutRef } from '../community/references';
import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import type { StravaUploadTask } from '../tasks/task';
import { sendAuthorizedRequest } from './access-token';
import { hasErrorReason } from './api/request';
import { createUpload, fetchUpload, type UploadResult } from './api/uploads';
import { isUploadPending } from './request-upload';

/** Both delays double with each repetition. */
const FIRST_POLL_DELAY_SEC = 2;
const FIRST_RETRY_DELAY_SEC = 15;
const MAX_POLL_COUNT = 10;
const MAX_FAILURE_COUNT = 3;

const QUARTER_HOUR_SEC = 15 * 60;
const DAY_SEC = 24 * 60 * 60;
/** Allows for a difference between the server's clock and Strava's. */
const RATE_LIMIT_MARGIN_SEC = 5;

type StepResult =
    | Exclude<UploadResult, { status: 'processing' }>
    | { status: 'pending'; nextTask: StravaUploadTask; delaySec: number };

/** Strava's limits reset at each quarter hour and at midnight UTC. */
function getRateLimitDelaySec(error: unknown, nowMs: number): number | null {
    const getDelaySec = (periodSec: number): number =>
        periodSec - (Math.floor(nowMs / 1000) % periodSec) + RATE_LIMIT_MARGIN_SEC;
    if (hasErrorReason(error, 'quarterHourRateLimit')) return getDelaySec(QUARTER_HOUR_SEC);
    if (hasErrorReason(error, 'dailyRateLimit')) return getDelaySec(DAY_SEC);
    return null;
}

function planRetry(task: StravaUploadTask, error: unknown, nowMs: number): StepResult {
    const rateLimitDelaySec = getRateLimitDelaySec(error, nowMs);
    if (rateLimitDelaySec !== null) {
        return { status: 'pending', nextTask: task, delaySec: rateLimitDelaySec };
    }

    const failureCount = task.failureCount + 1;
    if (failureCount >= MAX_FAILURE_COUNT) return { status: 'failed', message: String(error) };
    return {
        status: 'pending',
        nextTask: { ...task, failureCount },
        delaySec: FIRST_RETRY_DELAY_SEC * 2 ** task.failureCount,
    };
}

function planPoll(task: StravaUploadTask, uploadId: string): StepResult {
    if (task.pollCount >= MAX_POLL_COUNT) {
        const message = `uploadId ${uploadId} has no result after ${task.pollCount} polls`;
        return { status: 'failed', message };
    }
    return {
        status: 'pending',
        nextTask: { ...task, uploadId, pollCount: task.pollCount + 1, failureCount: 0 },
        delaySec: FIRST_POLL_DELAY_SEC * 2 ** task.pollCount,
    };
}

async function runStep(
    dependencies: FunctionDependencies,
    task: StravaUploadTask,
    snapshot: DocumentSnapshot,
): Promise<StepResult> {
    const settings = dependencies.getStravaSettings();
    const upload = await sendAuthorizedRequest(dependencies, task.userId, async (accessToken) => {
        if (task.uploadId !== null) return fetchUpload(settings, accessToken, task.uploadId);
        const trackDocument = await snapshot.ref.collection('tracks').doc('raw').get();
        const track = decodeTrack(trackDocument.get('encodedTrack'));
        return createUpload(settings, accessToken, workoutSchema.parse(snapshot.data()), track);
    });

    if (!upload) return { status: 'failed', message: 'stravaLinked is false' };
    return upload.status === 'processing' ? planPoll(task, upload.uploadId) : upload;
}

/** Does nothing if the workout was deleted, or if a repeated task has already completed it. */
function storeResult(
    { firestore }: FunctionDependencies,
    workoutId: string,
    fields: Pick<Workout, 'stravaStatus' | 'stravaActivityId'>,
): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
        const workout = await transaction.get(getWorkoutRef(firestore, workoutId));
        if (workout.exists && workout.get('stravaStatus') !== 'done') {
            transaction.update(workout.ref, addDocumentMetadata(fields));
        }
    });
}

/** Sends the file or polls once, then stores the result or enqueues the next step. */
export async function runStravaUpload(
    dependencies: FunctionDependencies,
    task: StravaUploadTask,
): Promise<void> {
    const { firestore, getNowMs, enqueueTask } = dependencies;
    const workout = await getWorkoutRef(firestore, task.workoutId).get();
    if (!isUploadPending(workout)) return;

    const result = await runStep(dependencies, task, workout).catch((error: unknown) =>
        planRetry(task, error, getNowMs()),
    );
    switch (result.status) {
        case 'pending':
            return enqueueTask(result.nextTask, { delaySec: result.delaySec });
        case 'done':
            return storeResult(dependencies, workout.id, {
                stravaStatus: 'done',
                stravaActivityId: result.activityId,
            });
        case 'failed':
            warn(`The Strava upload of workoutId ${workout.id} failed: ${result.message}`);
            return storeResult(dependencies, workout.id, { stravaStatus: 'failed' });
    }
}
