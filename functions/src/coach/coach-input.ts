import type { LocalDate } from '@/domain/dates';
import type { Units, WorkoutType } from '@/domain/schema';
import type { PlanDay } from '@/domain/schema/plan';
import type { Track } from '@/domain/track';

export interface CoachInput {
    /** Seeds the wording. */
    workoutId: string;
    type: WorkoutType;
    units: Units;
    /** `segmentTimes` has one entry for each started segment, and is absent without guidance. */
    track: Track;
    session: PlanDay;
    nextSession: PlanDay | null;
    localDate: LocalDate;
}
