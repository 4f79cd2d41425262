import { type TemplateKey, templateKeySchema } from '../../schema/plan';
import { METERS_PER_UNIT } from '../../units';
import { RIDE_TEMPLATES } from './ride';
import { RUN_TEMPLATES } from './run';
import type { PlanTemplate, TemplateDefinition } from './types';

const DEFINITIONS: Record<TemplateKey, TemplateDefinition> = {
    ...RUN_TEMPLATES,
    ...RIDE_TEMPLATES,
};

function createTemplate(key: TemplateKey): PlanTemplate {
    const definition = DEFINITIONS[key];
    const weekCount = definition.weeks.length;
    const [, goalKm] = definition.weeks[weekCount - 1];
    if (typeof goalKm !== 'number') {
        throw new TypeError(`longKmOrSet must be a distance in the last week of ${key}`);
    }
    return { ...definition, key, weekCount, goalDistanceM: goalKm * METERS_PER_UNIT.km };
}

/** In catalogue order. */
export const PLAN_TEMPLATES = Object.fromEntries(
    templateKeySchema.options.map((key) => [key, createTemplate(key)]),
) as Record<TemplateKey, PlanTemplate>;
