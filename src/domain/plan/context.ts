import { type Effort, type PlanInput, planInputSchema } from '../schema/plan';
import { getGoalDayIndex } from './plan-dates';
import { createTargets, getTrainingPaces, type Target, type TrainingPaces } from './targets';
import { PLAN_TEMPLATES } from './templates';
import type { PlanTemplate } from './templates/types';
import { createWeekLayout, type DayRole } from './week-layout';

/** The values that are constant across the weeks of one plan. */
export interface PlanContext {
    input: PlanInput;
    template: PlanTemplate;
    paces: TrainingPaces;
    targets: Record<Effort, Target>;
    layout: DayRole[];
    goalDayIndex: number;
}

function validateInput(input: PlanInput): void {
    const { error } = planInputSchema.safeParse(input, { reportInput: true });
    if (error) {
        const [{ path, message, input: value }] = error.issues;
        const parameterName = path.join('.') || 'input';
        throw new RangeError(`${parameterName} is invalid (${message}), received ${String(value)}`);
    }
    if (input.restDay === input.longDay) {
        throw new RangeError(`restDay must differ from longDay, received ${input.restDay}`);
    }
}

/** Throws a RangeError that names the invalid parameter of `input`. */
export function createPlanContext(input: PlanInput): PlanContext {
    validateInput(input);
    const template = PLAN_TEMPLATES[input.templateKey];
    const paces = getTrainingPaces(template.sport, input.fitnessInput);
    return {
        input,
        template,
        paces,
        targets: createTargets(template.sport, paces, template.goalPaceZone),
        layout: createWeekLayout(input),
        goalDayIndex: getGoalDayIndex(input),
    };
}
