import { getLocalDate, getLocalHour } from '@/domain/dates';
import { isLongEnoughForCoachNote, type Workout, workoutSchema } from '@/domain/schema';
import {
    analyzeTrack,
    computeBestEfforts,
    computeSplits,
    createNormalizedRoute,
    encodeTrack,
    type Track,
    type TrackAnalysis,
} from '@/domain/track';
import { getSessionTitle } from '@/locale/plan-sessions';
import { getDefaultWorkoutTitle } from '@/locale/workout-title';
import { trackFormat, workoutFormat } from '@/storage/formats';
import { addToHealthBacklog } from '@/storage/health-backlog';
import { addToIndex } from '@/storage/workout-index';
import { isWorkoutDeleted, storeWorkouts } from '@/storage/workouts';
import { createWorkoutOperation } from '@/sync';

import type { AccountContext } from '../account-context';
import { requestCoachNote } from '../coach-note';
import { linkSavedWorkout } from '../plan';
import { getPlanWorkout } from '../plan/get-plan-workout';
import { createDefaultSettings, getSettings } from '../settings';

export interface FinishedRecording extends Pick<
    Workout,
    'id' | 'type' | 'source' | 'startedAt' | 'utcOffsetMin' | 'planWorkoutId'
> {
    track: Track;
    /** True if the watch has written the workout to the health store. */
    healthSynced?: boolean;
}

function createWorkout(
    account: AccountContext,
    { id, type, source, startedAt, utcOffsetMin, planWorkoutId, healthSynced }: FinishedRecording,
    analysis: TrackAnalysis,
): Workout {
    // Missing settings must not prevent a save.
    const settings = getSettings(account) ?? createDefaultSettings();
    const planned = planWorkoutId === null ? null : getPlanWorkout(account, planWorkoutId);
    return workoutSchema.parse({
        ...analysis.stats,
        id,
        userId: account.userId,
        type,
        source,
        startedAt,
        localDate: getLocalDate(startedAt, utcOffsetMin),
        utcOffsetMin,
        bestEffortsSec: computeBestEfforts(analysis),
        normalizedRoute: createNormalizedRoute(analysis, settings.routePrivacySeed),
        title: planned
            ? getSessionTitle(planned.planWorkout, planned.plan.sport, settings.units)
            : getDefaultWorkoutTitle(type, getLocalHour(startedAt, utcOffsetMin)),
        notes: '',
        visibility: settings.defaultVisibility,
        planWorkoutId,
        healthSynced: healthSynced ?? false,
        stravaStatus: 'none',
        reactionCount: 0,
        commentCount: 0,
        createdAt: account.services.clock.getWallTimeMs(),
    } satisfies Workout);
}

/**
 * The order of the writes is track, outbox, health backlog, workout, index, so a stored workout can
 * lack only its index item.
 */
function writeWorkout(account: AccountContext, recording: FinishedRecording): void {
    const { storage, outbox } = account;
    const analysis = analyzeTrack(recording.track, recording.type);
    const workout = createWorkout(account, recording, analysis);
    const splitsByUnit = { mi: computeSplits(analysis, 'mi'), km: computeSplits(analysis, 'km') };

    storage.writeValue(trackFormat, encodeTrack(recording.track), workout.id);
    outbox.enqueueEntry(createWorkoutOperation, { workout, splitsByUnit });
    linkSavedWorkout(account, workout);
    if (workout.planWorkoutId !== null && isLongEnoughForCoachNote(workout)) {
        requestCoachNote(account, workout.id);
    }
    if (!workout.healthSynced) addToHealthBacklog(storage, workout);
    storeWorkouts(storage, [workout]);
}

/** True from the moment the upload is queued, and also after the workout is deleted. */
export function hasSavedWorkout({ storage, outbox }: AccountContext, workoutId: string): boolean {
    return (
        storage.hasValue(workoutFormat, workoutId) ||
        isWorkoutDeleted(storage, workoutId) ||
        outbox.listPayloads(createWorkoutOperation).some(({ workout }) => workout.id === workoutId)
    );
}

function completeSave(account: AccountContext, recording: FinishedRecording): void {
    const { storage } = account;
    if (isWorkoutDeleted(storage, recording.id)) return;

    const storedWorkout = storage.tryReadValue(workoutFormat, recording.id);
    if (storedWorkout) addToIndex(storage, [storedWorkout]);
    else writeWorkout(account, recording);
}

/**
 * Idempotent by `recording.id`, and a repeated call completes an interrupted one. A first call that
 * throws is rolled back, because the user can still resume or discard the recording.
 */
export function saveWorkout(account: AccountContext, recording: FinishedRecording): void {
    if (hasSavedWorkout(account, recording.id)) return completeSave(account, recording);

    const { storage, outbox } = account;
    try {
        outbox.runWithRollback(() => writeWorkout(account, recording));
    } catch (error) {
        storage.removeValue(workoutFormat, recording.id);
        // If the rollback failed too, the queued upload needs the track.
        if (!hasSavedWorkout(account, recording.id)) storage.removeValue(trackFormat, recording.id);
        throw error;
    }
}
