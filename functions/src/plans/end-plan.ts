import type { CallableRequest } from '@/domain/schema';

import type { FunctionDependencies } from '../dependencies';
import { runSubscriberTransaction } from './subscriber-transaction';

/** Does nothing unless the plan is active. */
export function endPlan(
    dependencies: FunctionDependencies,
    userId: string,
    { planId, status }: CallableRequest<'endPlan'>,
): Promise<void> {
    return runSubscriberTransaction(dependencies, userId, async (repository) => {
        const plan = await repository.readPlan(planId);
        if (plan?.status === 'active') repository.writePlan({ ...plan, status });
    });
}
