import { completeStravaAuthorization, startStravaAuthorization, toApiError } from '@/api';
import { STRAVA_REDIRECT_URI, type StravaAuthorizationOutcome } from '@/domain/schema';
import { patchEntitlement } from '@/storage/entitlement';
import { uploadToStravaOperation } from '@/sync';

import type { AccountContext } from '../account-context';

export type StravaConnectionOutcome = StravaAuthorizationOutcome | 'cancelled';

/** Rejects with `ApiError`. The entitlement is stored when it resolves. */
export async function connectStrava({
    api,
    storage,
    services,
}: AccountContext): Promise<StravaConnectionOutcome> {
    const authorizationUrl = await startStravaAuthorization(api);
    const redirectUrl = await services.authBrowser
        .openAuthorization(authorizationUrl, STRAVA_REDIRECT_URI)
        .catch((error: unknown) => {
            throw toApiError(error);
        });
    if (redirectUrl === null) return 'cancelled';

    const outcome = await completeStravaAuthorization(api, redirectUrl);
    if (outcome === 'linked') {
        patchEntitlement(storage, { stravaLinked: true, stravaRevoked: false });
    }
    return outcome;
}

/** Rejects with `ApiError`. The entitlement is stored when it resolves. */
export async function disconnectStrava({ api, storage }: AccountContext): Promise<void> {
    await api.callFunction('disconnectStrava', {});
    patchEntitlement(storage, { stravaLinked: false, stravaRevoked: false });
}

export function isStravaUploadQueued({ outbox }: AccountContext, workoutId: string): boolean {
    return outbox
        .listPayloads(uploadToStravaOperation)
        .some((request) => request.workoutId === workoutId);
}

/** The request is sent after the workout's upload and its queued edits. */
export function sendToStrava(account: AccountContext, workoutId: string): void {
    if (isStravaUploadQueued(account, workoutId)) return;
    account.outbox.enqueueEntry(uploadToStravaOperation, { workoutId });
}
