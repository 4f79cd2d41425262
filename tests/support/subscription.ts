import { type ActivePlan, createPlan, getActivePlan } from '@/crud/plan';
import { purchaseSubscription } from '@/crud/subscription';
import { type PlanInput, SUBSCRIPTION_PRODUCT_IDS } from '@/domain/schema';
import type { AppRuntime } from '@/session';

import { waitForState } from '../../dev/wait-for-state';
import { waitForListeners } from './listeners';

function waitForSession(runtime: AppRuntime) {
    return waitForState(runtime.store, (state) => state.session);
}

/** Buys the yearly offer for the signed-in account. */
export async function subscribeAthlete(runtime: AppRuntime) {
    const session = await waitForSession(runtime);
    const outcome = await purchaseSubscription(session, SUBSCRIPTION_PRODUCT_IDS.year);
    if (outcome !== 'subscribed') {
        throw new Error(`outcome must be "subscribed", received "${outcome}"`);
    }
    await waitForState(session.syncStore, (state) => state.hasLoadedPlans);
    await waitForListeners(session);
}

/** Resolves to the new plan. The signed-in account must be a subscriber. */
export async function startPlan(runtime: AppRuntime, input: PlanInput) {
    const session = await waitForSession(runtime);
    await createPlan(session, input);
    return getActivePlan(session) as ActivePlan;
}
