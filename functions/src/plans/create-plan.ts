import { HttpsError } from 'firebase-functions/https';

import { createPlanRecords, type PlanRecords } from '@/domain/plan-state';
import type { CallableRequest } from '@/domain/schema';

import type { FunctionDependencies } from '../dependencies';
import { runSubscriberTransaction } from './subscriber-transaction';

function generateRecords(
    userId: string,
    { planId, input, utcOffsetMin }: CallableRequest<'createPlan'>,
    nowMs: number,
): PlanRecords {
    try {
        return createPlanRecords({ planId, userId, input, utcOffsetMin, nowMs });
    } catch (error) {
        if (!(error instanceof RangeError)) throw error;
        throw new HttpsError('invalid-argument', error.message);
    }
}

/** Abandons the active plan and stores the new one. Does nothing if `planId` exists. */
export function createPlan(
    dependencies: FunctionDependencies,
    userId: string,
    request: CallableRequest<'createPlan'>,
): Promise<void> {
    return runSubscriberTransaction(dependencies, userId, async (repository) => {
        if (await repository.readPlan(request.planId)) return;
        const { plan, planWorkouts } = generateRecords(userId, request, dependencies.getNowMs());

        const activePlan = await repository.readActivePlan();
        if (activePlan) repository.writePlan({ ...activePlan, status: 'abandoned' });
        repository.writePlan(plan);
        repository.writePlanWorkouts(planWorkouts);
    });
}
