import type { WorkoutAnalysis } from '../analysis';
import { FINDING_CATEGORIES, type FindingCategory, type FindingType } from '../analysis/finding';
import type { CoachInput } from '../coach-input';
import { describeBand } from './figures';
import { FINDING_SENTENCES } from './finding-sentences';
import { getFindingValues, type WordingContext } from './finding-values';
import { fillSentence, fillTemplate, selectVariant } from './templates';
import { MAIN_SEGMENT_NAMES, PHRASES } from './terms';

/** A finding as a sentence in the user's units. */
export interface Statement {
    type: FindingType;
    category: FindingCategory;
    text: string;
}

function createContext(
    { units, session }: CoachInput,
    { sport, sessionType, hasRepeats }: WorkoutAnalysis,
): WordingContext {
    const repeat = fillTemplate(MAIN_SEGMENT_NAMES[sessionType], { sport });
    const repeats = `${repeat}s`;
    const work = fillTemplate(PHRASES.work, { name: hasRepeats ? repeats : repeat });
    const hasWalks = session.segments.some(({ effort }) => effort === 'walk');
    const easyParts = hasWalks ? PHRASES.walking : PHRASES.easyParts;
    return { sport, units, repeat, repeats, work, easyParts };
}

export function createStatements(input: CoachInput, analysis: WorkoutAnalysis): Statement[] {
    const context = createContext(input, analysis);
    const range = describeBand(analysis.band, context);
    return analysis.findings.map((finding) => {
        const { type } = finding;
        const template = selectVariant(FINDING_SENTENCES[type], input.workoutId, type);
        const values = { ...context, range, ...getFindingValues(finding, context) };
        return { type, category: FINDING_CATEGORIES[type], text: fillSentence(template, values) };
    });
}
