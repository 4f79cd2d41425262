import { z } from 'zod';

import type { PlanRecords } from '@/domain/plan-state';
import type { Entitlement, Units, Workout, WorkoutSummary } from '@/domain/schema';
import type { HealthService } from '@/services/health';

export const stepReadingSchema = z.discriminatedUnion('status', [
    z.object({ status: z.enum(['unauthorized', 'unavailable']) }),
    z.object({
        status: z.literal('counted'),
        /** The total from local midnight to `readAtMs`. */
        stepCount: z.number(),
        readAtMs: z.number(),
        utcOffsetMin: z.number(),
    }),
]);

export type StepReading = z.infer<typeof stepReadingSchema>;

/** The local data of the signed-in account that the widgets show. */
export interface WidgetAccountData {
    units: Units;
    firstWeekday: number;
    entitlement: Entitlement | null;
    /** Whether `entitlement` is active at the time of the read. */
    isEntitled: boolean;
    activePlan: PlanRecords | null;
    /** The workouts from the start of the current week. */
    recentWorkouts: WorkoutSummary[];
    latestWorkout: Workout | null;
    healthStoreName: HealthService['storeName'];
    /** The last successful read of the health store, which can be from an earlier day. */
    stepReading: StepReading | null;
}
