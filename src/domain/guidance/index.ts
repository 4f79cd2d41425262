export { getDisplayedSpeedMps } from './displayed-speed';
export { GuidanceMachine, type GuidanceOptions } from './guidance-machine';
export { getTargetPaceSecPerKm } from './pace-band';
export { guidanceProgressSchema } from './progress';
export { computeSegmentTimes } from './segment-times';
export type { Cue, GuidanceSample, GuidanceState } from './types';
