import type { FitnessInput, Sport, TemplateKey } from '../schema/plan';
import { PLAN_TEMPLATES } from './templates';

export type FitnessLevelKey = 'beginner' | 'occasional' | 'regular' | 'experienced';

export interface FitnessLevel {
    key: FitnessLevelKey;
    fitnessInput: FitnessInput;
}

/** Estimates for an athlete who has no measured value, in ascending order of fitness. */
export const FITNESS_LEVELS: Record<Sport, FitnessLevel[]> = {
    run: [
        { key: 'beginner', fitnessInput: { recent5kSec: 42 * 60 } },
        { key: 'occasional', fitnessInput: { recent5kSec: 35 * 60 } },
        { key: 'regular', fitnessInput: { recent5kSec: 29 * 60 } },
        { key: 'experienced', fitnessInput: { recent5kSec: 24 * 60 } },
    ],
    ride: [
        { key: 'beginner', fitnessInput: { longestRideKm: 15 } },
        { key: 'occasional', fitnessInput: { longestRideKm: 30 } },
        { key: 'regular', fitnessInput: { longestRideKm: 50 } },
        { key: 'experienced', fitnessInput: { longestRideKm: 80 } },
    ],
};

/**
 * The nearest prerequisite of `templateKey` that suits `fitnessInput`. Returns `null` if
 * `templateKey` suits it, has no prerequisite, or the fitness value is absent.
 */
export function suggestEasierTemplate(
    templateKey: TemplateKey,
    fitnessInput: FitnessInput,
): TemplateKey | null {
    const { prerequisite } = PLAN_TEMPLATES[templateKey];
    if (!prerequisite) return null;

    const { key, maxRecent5kSec = Infinity, minLongestRideKm = 0 } = prerequisite;
    const { recent5kSec = 0, longestRideKm = Infinity } = fitnessInput;
    if (recent5kSec <= maxRecent5kSec && longestRideKm >= minLongestRideKm) return null;
    return suggestEasierTemplate(key, fitnessInput) ?? key;
}
