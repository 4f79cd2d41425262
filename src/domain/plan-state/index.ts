export { applyPlanEdit, canLinkWorkout, canSwapDays } from './edits';
export { createPlanRecords } from './records';
export type { PlanRecords } from './records';
export { resumePlan } from './resume';
export { getResumeNotice } from './resume-notice';
export type { ResumeNotice } from './resume-notice';
export { getEntitlementStatus, getFreezeDate, getPlanWorkoutStatus } from './status';
