import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import {
    type CallableRequest,
    type CoachNote,
    coachNoteSchema,
    isLongEnoughForCoachNote,
    unitsSchema,
    type Workout,
    workoutSchema,
} from '@/domain/schema';
import { decodeTrack } from '@/domain/track';

import { getWorkoutRef } from '../community/references';
import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import { PlanRepository } from '../plans/plan-repository';
import { assertSubscriber } from '../subscriptions/entitlement';
import { selectAttemptAction } from './attempts';
import type { CoachInput } from './coach-input';

interface NoteSubject extends Pick<CoachInput, 'session' | 'nextSession'> {
    workout: Workout;
}

async function readSubject(
    firestore: Firestore,
    transaction: Transaction,
    userId: string,
    workoutId: string,
): Promise<NoteSubject> {
    const snapshot = await transaction.get(getWorkoutRef(firestore, workoutId));
    const workout = workoutSchema.safeParse(snapshot.data()).data;
    if (workout?.userId !== userId) {
        throw new HttpsError(
            'permission-denied',
            `workoutId ${workoutId} is not the caller's workout`,
        );
    }

    const repository = new PlanRepository(firestore, transaction, userId);
    const [session] = workout.planWorkoutId
        ? await repository.readPlanWorkouts([workout.planWorkoutId])
        : await repository.queryPlanWorkouts('workoutId', workoutId);
    if (!session || !isLongEnoughForCoachNote(workout)) {
        throw new HttpsError(
            'failed-precondition',
            `workoutId ${workoutId} must be a plan workout of at least 5 minutes with a split`,
        );
    }

    const laterSessions = (await repository.queryPlanWorkouts('planId', session.planId))
        .filter(
            ({ date, kind, status }) =>
                date > session.date && kind !== 'rest' && status !== 'skipped',
        )
        .sort((a, b) => a.date.localeCompare(b.date));
    return { workout, session, nextSession: laterSessions.at(0) ?? null };
}

async function createNoteText(
    { firestore, writeCoachNote }: FunctionDependencies,
    { workout, ...sessions }: NoteSubject,
): Promise<string> {
    const [track, settings] = await firestore.getAll(
        firestore.doc(`workouts/${workout.id}/tracks/raw`),
        firestore.doc(`settings/${workout.userId}`),
    );
    return writeCoachNote({
        ...sessions,
        workoutId: workout.id,
        type: workout.type,
        localDate: workout.localDate,
        units: unitsSchema.parse(settings.get('units')),
        track: decodeTrack(track.get('encodedTrack')),
    });
}

function getNoteRef(firestore: Firestore, userId: string, workoutId: string): DocumentReference {
    return firestore.doc(`users/${userId}/coachNotes/${workoutId}`);
}

/** Stores a pending note. `subject` is `null` if no attempt starts, and `note` is then final. */
function startAttempt(
    dependencies: FunctionDependencies,
    userId: string,
    { workoutId, attemptNumber }: CallableRequest<'requestCoachNote'>,
): Promise<{ note: CoachNote; subject: NoteSubject | null }> {
    const { firestore, getNowMs } = dependencies;
    const noteRef = getNoteRef(firestore, userId, workoutId);

    return firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(noteRef);
        const storedNote = coachNoteSchema.optional().parse(snapshot.data());
        if (storedNote) {
            const action = selectAttemptAction(storedNote, attemptNumber, getNowMs());
            if (action === 'returnNote') return { note: storedNote, subject: null };
            if (action === 'awaitAttempt') {
                // The outbox repeats the request, and so detects an attempt that never ends.
                throw new HttpsError('aborted', `workoutId ${workoutId} has a pending attempt`);
            }
            if (action === 'failAttempt') {
                const note: CoachNote = { ...storedNote, status: 'failed' };
                transaction.set(noteRef, addDocumentMetadata(note));
                return { note, subject: null };
            }
        }

        await assertSubscriber(dependencies, transaction, userId);
        const subject = await readSubject(firestore, transaction, userId, workoutId);
        const note: CoachNote = {
            workoutId,
            status: 'pending',
            text: '',
            attemptCount: (storedNote?.attemptCount ?? 0) + 1,
            createdAt: getNowMs(),
        };
        transaction.set(noteRef, addDocumentMetadata(note));
        return { note, subject };
    });
}

/** Resolves to `note` with the status `ready` or `failed`. */
async function runAttempt(
    dependencies: FunctionDependencies,
    note: CoachNote,
    subject: NoteSubject,
): Promise<CoachNote> {
    try {
        const text = await createNoteText(dependencies, subject);
        return coachNoteSchema.parse({ ...note, status: 'ready', text });
    } catch (error) {
        logError(`Attempt ${note.attemptCount} failed for workoutId ${note.workoutId}`, error);
        return { ...note, status: 'failed' };
    }
}

/** Does nothing if the workout was deleted, or a later attempt started, during the attempt. */
function storeResult(firestore: Firestore, userId: string, note: CoachNote): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(getNoteRef(firestore, userId, note.workoutId));
        if (snapshot.get('attemptCount') === note.attemptCount) {
            transaction.set(snapshot.ref, addDocumentMetadata(note));
        }
    });
}

/** Idempotent: repeating a request with the same `attemptNumber` returns the stored note. */
export async function requestCoachNote(
    dependencies: FunctionDependencies,
    userId: string,
    request: CallableRequest<'requestCoachNote'>,
): Promise<CoachNote> {
    const { note, subject } = await startAttempt(dependencies, userId, request);
    if (!subject) return note;

    const result = await runAttempt(dependencies, note, subject);
    await storeResult(dependencies.firestore, userId, result);
    return result;
}
