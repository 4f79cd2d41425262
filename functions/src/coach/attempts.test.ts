import type { CoachNote } from '@/domain/schema';

import { selectAttemptAction } from './attempts';

function createNote(status: CoachNote['status'], attemptCount: number): CoachNote {
    return { workoutId: 'workout-1', status, text: '', attemptCount, createdAt: 0 };
}

test('starts no second attempt while one is pending', () => {
    expect(selectAttemptAction(createNote('pending', 1), 2, 59_000)).toBe('awaitAttempt');
});

test('fails an attempt that has been pending for 60 s', () => {
    expect(selectAttemptAction(createNote('pending', 1), 1, 60_000)).toBe('failAttempt');
});

test.each([
    ['failed', 1, 2, 'startAttempt'],
    ['failed', 1, 1, 'returnNote'],
    ['failed', 3, 4, 'returnNote'],
    ['ready', 1, 2, 'returnNote'],
] as const)(
    'a %s note with attemptCount %d and attemptNumber %d selects %s',
    (status, attemptCount, attemptNumber, expected) => {
        expect(selectAttemptAction(createNote(status, attemptCount), attemptNumber, 0)).toBe(
            expected,
        );
    },
);
