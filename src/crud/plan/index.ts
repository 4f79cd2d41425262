export { createPlan } from './create-plan';
export { editPlan, linkSavedWorkout } from './edit-plan';
export { endPlan } from './end-plan';
export { type ActivePlan, getActivePlan } from './get-active-plan';
export { getPlanWorkout } from './get-plan-workout';
export { isWorkoutLinked } from './is-workout-linked';
export { PLAN_FORMATS } from './read-plan-records';
