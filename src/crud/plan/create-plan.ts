import { nanoid } from 'nanoid';

import { type PlanInput, planInputSchema } from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';
import { planRequestFormat } from '@/storage/formats';
import { endPlanOperation, getPlanQueue } from '@/sync';

import type { AccountContext } from '../account-context';
import { readPlanRecords } from './read-plan-records';

/** Checks `isSynced` after each local write. Rejects like a request: offline or at its timeout. */
async function waitUntilSynced(
    { api, storage }: AccountContext,
    isSynced: () => boolean,
): Promise<void> {
    if (isSynced()) return;
    let unwatchStorage: Unsubscribe | undefined;
    const completion = new Promise<void>((resolve) => {
        unwatchStorage = storage.watchChanges(() =>
            queueMicrotask(() => {
                if (isSynced()) resolve();
            }),
        );
    });
    await api.sendRequest(() => completion).finally(unwatchStorage);
}

function isPlanEnding({ outbox }: AccountContext): boolean {
    return outbox
        .listPayloads(endPlanOperation)
        .some(({ planId }) => outbox.isQueuePending(getPlanQueue(planId)));
}

/** The `planId` of an earlier request for `input` whose outcome is unknown, or `null`. */
function findRetryPlanId(account: AccountContext, input: PlanInput): string | null {
    const request = account.storage.tryReadValue(planRequestFormat);
    // Both inputs are outputs of planInputSchema, so their keys have the same order.
    if (!request || JSON.stringify(request.input) !== JSON.stringify(input)) return null;
    const records = readPlanRecords(account, request.planId);
    return !records || records.plan.status === 'active' ? request.planId : null;
}

/** Resolves when the plan is local. Rejects with `ApiError`; a retry creates no second plan. */
export async function createPlan(account: AccountContext, planInput: PlanInput): Promise<void> {
    const { api, storage, outbox, services } = account;
    const input = planInputSchema.parse(planInput);
    const planId = findRetryPlanId(account, input) ?? nanoid();
    const utcOffsetMin = services.clock.getUtcOffsetMin(services.clock.getWallTimeMs());

    // The server abandons the active plan, so its pending edits and completion must arrive first.
    outbox.resetBackoff();
    await waitUntilSynced(account, () => !isPlanEnding(account));

    storage.writeValue(planRequestFormat, { planId, input });
    await api.callFunction('createPlan', { planId, input, utcOffsetMin });
    await waitUntilSynced(account, () => readPlanRecords(account, planId) !== null);
    storage.removeValue(planRequestFormat);
}
