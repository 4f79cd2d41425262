import { MAX_COACH_NOTE_LENGTH } from '@/domain/schema';

import type { FindingType } from '../analysis/finding';
import { hasSplitCitation } from '../note-rules';
import type { Statement } from './statements';
import { selectVariant } from './templates';

/** Strengths that are selected before any other. */
const PRIORITY_TYPES: FindingType[] = [
    'goalFinished',
    'gentleWalk',
    'aheadOfGoal',
    'negativeSplit',
];
/** Strengths that only follow an opening. */
const SUPPORTING_TYPES: FindingType[] = ['splitsOnTarget', 'steadyHeartRate'];
/** Strengths that all say that the pace was on target. */
const ON_TARGET_TYPES: FindingType[] = ['onTarget', 'nearTarget', 'timeInBand', 'splitsOnTarget'];

function hasPriority({ type }: Statement): boolean {
    return PRIORITY_TYPES.includes(type);
}

function selectOpening(statements: Statement[], seed: string): Statement | undefined {
    const priorityStatement = statements.find(hasPriority);
    if (priorityStatement) return priorityStatement;

    const candidates = statements.filter(
        ({ type, category }) => category === 'strength' && !SUPPORTING_TYPES.includes(type),
    );
    return candidates.length > 0
        ? selectVariant(candidates, seed, 'opening')
        : statements.find(({ type }) => type === 'totals');
}

function selectSecondStrength(
    statements: Statement[],
    selected: (Statement | undefined)[],
    seed: string,
): Statement | undefined {
    const hasOnTargetStatement = selected.some(
        (statement) => statement && ON_TARGET_TYPES.includes(statement.type),
    );
    const candidates = statements.filter(
        (statement) =>
            statement.category === 'strength' &&
            !selected.includes(statement) &&
            !(hasOnTargetStatement && ON_TARGET_TYPES.includes(statement.type)),
    );
    if (candidates.length === 0) return undefined;
    return candidates.find(hasPriority) ?? selectVariant(candidates, seed, 'secondStrength');
}

function joinSentences(statements: (Statement | undefined)[], advice: string): string {
    return [...statements.flatMap((statement) => statement?.text ?? []), advice].join(' ');
}

/** What went well, a split, at most one deviation, its context, and `advice`. */
export function composeNote(statements: Statement[], advice: string, seed: string): string {
    const opening = selectOpening(statements, seed);
    const deviation = statements.find(({ category }) => category === 'deviation');
    // "Slow is fine" would contradict a deviation such as fading.
    const context = statements.find(
        ({ type, category }) => category === 'context' && !(deviation && type === 'slowEasyPace'),
    );

    const isSplitCited = deviation !== undefined && hasSplitCitation(deviation.text);
    const citation = statements.find(
        ({ category, text }) =>
            hasSplitCitation(text) &&
            (category === 'strength' || (category === 'fact' && !isSplitCited)),
    );
    const secondStrength = deviation
        ? undefined
        : selectSecondStrength(statements, [opening, citation], seed);

    const note = joinSentences([opening, secondStrength, citation, deviation, context], advice);
    return note.length <= MAX_COACH_NOTE_LENGTH
        ? note
        : joinSentences([opening, citation, deviation], advice);
}
