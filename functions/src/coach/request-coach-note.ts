import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import {
    type CallableRequest,
    type CoachNote,
    coachNoteSchema,
    isLongEnoughForCoachNote,
    MAX_COACH_NOTE_ATTEMPT_COUNT,
    unitsSchema,
    type Workout,
    workoutSchema,
} from '@/domain/schema';
import { decodeTrack } from '@/domain/track';

import { createDocument } from '../create-document';
import type { FunctionDependencies } from '../dependencies';
import { PlanRepository } from '../plans/plan-repository';
import { assertSubscriber } from '../subscriptions/entitlement';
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

/** `null` if the request needs no attempt. A pending attempt was interrupted, and runs again. */
function getNextAttemptCount(note: CoachNote | undefined, attemptNumber: number): number | null {
    if (!note) return 1;
    if (note.status === 'pending') return note.attemptCount;
    const isRetry = note.status === 'failed' && attemptNumber > note.attemptCount;
    return isRetry && note.attemptCount < MAX_COACH_NOTE_ATTEMPT_COUNT
        ? note.attemptCount + 1
        : null;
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
        await assertSubscriber(dependencies, transaction, userId);
        const storedNote = coachNoteSchema
            .optional()
            .parse((await transaction.get(noteRef)).data());
        const attemptCount = getNextAttemptCount(storedNote, attemptNumber);
        if (attemptCount === null) return { note: storedNote as CoachNote, subject: null };

        const subject = await readSubject(firestore, transaction, userId, workoutId);
        const note: CoachNote = {
            workoutId,
            status: 'pending',
            text: '',
            attemptCount,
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

    // The workout can be deleted, or a concurrent request can finish, while the note is written.
    await firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(noteRef);
        if (snapshot.get('status') === 'pending') transaction.set(noteRef, createDocument(result));
    });
    return result;
}
