import { type CoachNote, MAX_COACH_NOTE_ATTEMPT_COUNT } from '@/domain/schema';

/** The default timeout of a callable. An attempt that is pending for longer was interrupted. */
const ATTEMPT_TIMEOUT_MS = 60_000;

type AttemptAction = 'startAttempt' | 'awaitAttempt' | 'failAttempt' | 'returnNote';

/** Allows one attempt at a time, and at most MAX_COACH_NOTE_ATTEMPT_COUNT in total. */
export function selectAttemptAction(
    { status, attemptCount, createdAt }: CoachNote,
    attemptNumber: number,
    nowMs: number,
): AttemptAction {
    if (status === 'pending') {
        return nowMs - createdAt < ATTEMPT_TIMEOUT_MS ? 'awaitAttempt' : 'failAttempt';
    }
    const isRetry = status === 'failed' && attemptNumber > attemptCount;
    return isRetry && attemptCount < MAX_COACH_NOTE_ATTEMPT_COUNT ? 'startAttempt' : 'returnNote';
}
