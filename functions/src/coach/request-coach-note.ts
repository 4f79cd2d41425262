import type { Firestore, Transaction } from 'firebase-admin/firestore';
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

import { createDocument } from '../create-document';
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
    const snapshot = await transaction.get(firestore.doc(`workouts/${workoutId}`));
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

/** Idempotent: repeating a request with the same `attemptNumber` returns the stored note. */
export async function requestCoachNote(
    dependencies: FunctionDependencies,
    userId: string,
    { workoutId, attemptNumber }: CallableRequest<'requestCoachNote'>,
): Promise<CoachNote> {
    const { firestore, getNowMs } = dependencies;
    const noteRef = firestore.doc(`users/${userId}/coachNotes/${workoutId}`);

    const { note, subject } = await firestore.runTransaction(async (transaction) => {
        const storedNote = coachNoteSchema
            .optional()
            .parse((await transaction.get(noteRef)).data());
        if (storedNote) {
            const action = selectAttemptAction(storedNote, attemptNumber, getNowMs());
            if (action === 'returnNote') return { note: storedNote, subject: null };
            if (action === 'awaitAttempt') {
                // The outbox repeats the request, and so detects an attempt that never ends.
                throw new HttpsError('aborted', `workoutId ${workoutId} has a pending attempt`);
            }
            if (action === 'failAttempt') {
                const note: CoachNote = { ...storedNote, status: 'failed' };
                transaction.set(noteRef, createDocument(note));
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
        transaction.set(noteRef, createDocument(note));
        return { note, subject };
    });
    if (!subject) return note;

    let result: CoachNote = { ...note, status: 'failed' };
    try {
        result = coachNoteSchema.parse({
            ...note,
            status: 'ready',
            text: await createNoteText(dependencies, subject),
        });
    } catch (error) {
        logError(`Attempt ${note.attemptCount} failed for workoutId ${workoutId}`, error);
    }

    // The workout can be deleted, or the attempt can time out, while the note is written.
    await firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(noteRef);
        if (snapshot.get('attemptCount') === note.attemptCount) {
            transaction.set(noteRef, createDocument(result));
        }
    });
    return result;
}
