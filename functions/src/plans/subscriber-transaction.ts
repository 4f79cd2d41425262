import type { FunctionDependencies } from '../dependencies';
import { assertSubscriber } from '../subscriptions/entitlement';
import { PlanRepository } from './plan-repository';

/** Runs `updatePlans` in a transaction that requires an active entitlement. */
export function runSubscriberTransaction(
    dependencies: FunctionDependencies,
    userId: string,
    updatePlans: (repository: PlanRepository) => Promise<void>,
): Promise<void> {
    const { firestore } = dependencies;
    return firestore.runTransaction(async (transaction) => {
        await assertSubscriber(dependencies, transaction, userId);
        await updatePlans(new PlanRepository(firestore, transaction, userId));
    });
}
