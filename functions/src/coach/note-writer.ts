import { warn } from 'firebase-functions/logger';

import { analyzeWorkout } from './analysis';
import type { CoachInput } from './coach-input';
import { type LanguageModelSettings, requestModelNote } from './language-model';
import { writeAdvice } from './wording/advice';
import { composeNote } from './wording/compose-note';
import { createStatements } from './wording/statements';

/** Rejects with a RangeError if `input.session` has no segments or `input.track` has no split. */
export type NoteWriter = (input: CoachInput) => Promise<string>;

/** The writer composes the note if `languageModel` is absent, fails or breaks a rule. */
export function createNoteWriter(languageModel?: LanguageModelSettings): NoteWriter {
    return async (input) => {
        const analysis = analyzeWorkout(input);
        const findings = createStatements(input, analysis);
        const advice = writeAdvice(input, analysis);
        const composedNote = composeNote(findings, advice, input.workoutId);
        if (!languageModel) return composedNote;

        const { sport, sessionType, hasHeartRate } = analysis;
        const modelInput = { sport, sessionType, hasHeartRate, findings, advice };
        try {
            return await requestModelNote(languageModel, modelInput);
        } catch (error) {
            warn('requestModelNote failed; using the composed note', { reason: String(error) });
            return composedNote;
        }
    };
}
