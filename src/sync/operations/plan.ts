import { z } from 'zod';

import { downloadPlans, downloadPlanWorkouts, isRefusal } from '@/api';
import {
    callableRequestSchemas,
    listEditedPlanWorkoutIds,
    type PlanEdit,
    planEditSchema,
    planIdSchema,
    recordIdSchema,
} from '@/domain/schema';
import { storePlans, storePlanWorkouts } from '@/storage/plans';
import type { TypedStorage } from '@/storage/typed-storage';
import { isWorkoutDeleted } from '@/storage/workouts';

import { defineOperation, type OutboxQueue } from '../operation';
import { requestCoachNoteOperation } from './coach-note';
import { getWorkoutQueue } from './workout';

export function getPlanQueue(planId: string): OutboxQueue {
    return { key: `firestore/plans/${planId}`, requiresNetwork: true, workoutId: null };
}

export function isLinkToDeletedWorkout(storage: TypedStorage, edit: PlanEdit): boolean {
    return edit.type === 'link' && isWorkoutDeleted(storage, edit.workoutId);
}

// Reads apply an entry only while it is in the outbox, and a response can precede the listener's
// snapshot. Both operations therefore download their result before they complete.

export const editPlanOperation = defineOperation({
    type: 'editPlan',
    payloadSchema: z.object({
        planId: planIdSchema,
        edit: planEditSchema,
        /** The workouts whose upload or deletion must reach the server before `edit`. */
        prerequisiteWorkoutIds: z.array(recordIdSchema),
        /** The user did not request `edit`, so a refusal discards it without a message. */
        isAutomatic: z.boolean(),
    }),
    getQueue: ({ planId }) => getPlanQueue(planId),
    listPrerequisiteQueues: (payload) => payload.prerequisiteWorkoutIds.map(getWorkoutQueue),
    async sendPayload(context, { planId, edit, isAutomatic }) {
        const { api, storage } = context;
        if (isLinkToDeletedWorkout(storage, edit)) return;
        try {
            await api.callFunction('editPlan', { planId, edit });
        } catch (error) {
            if (!isAutomatic || !isRefusal(error)) throw error;
        }
        storePlanWorkouts(storage, await downloadPlanWorkouts(api, listEditedPlanWorkoutIds(edit)));
        // saveWorkout requests the note of a workout that it links.
        if (edit.type === 'link' && !isAutomatic) {
            const request = { workoutId: edit.workoutId, attemptNumber: 1 };
            await requestCoachNoteOperation.sendPayload(context, request);
        }
    },
});

export const endPlanOperation = defineOperation({
    type: 'endPlan',
    payloadSchema: callableRequestSchemas.endPlan.omit({ schemaVersion: true }),
    getQueue: ({ planId }) => getPlanQueue(planId),
    async sendPayload({ api, storage }, request) {
        await api.callFunction('endPlan', request);
        storePlans(storage, await downloadPlans(api, [request.planId]));
    },
});
