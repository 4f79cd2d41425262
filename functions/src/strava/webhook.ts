import { z } from 'zod';

import type { FunctionDependencies } from '../dependencies';
import { refreshAccessToken } from './access-token';
import { findLinkedUserIds, getTokensRef } from './connection';

const HTTP_OK = 200;
const HTTP_FORBIDDEN = 403;

const revocationEventSchema = z.object({
    object_type: z.literal('athlete'),
    owner_id: z.int(),
    updates: z.object({ authorized: z.literal('false') }),
});

interface WebhookRequest {
    method: string;
    query: Record<string, unknown>;
    body: unknown;
}

interface WebhookResponse {
    status: number;
    body: Record<string, unknown>;
}

/** Strava requires a response within 2 s, so a task confirms the event. */
export async function handleWebhookRequest(
    { firestore, getStravaSettings, enqueueTask }: FunctionDependencies,
    { method, query, body }: WebhookRequest,
): Promise<WebhookResponse> {
    if (method === 'GET') {
        return query['hub.verify_token'] === getStravaSettings().webhookVerifyToken
            ? { status: HTTP_OK, body: { 'hub.challenge': query['hub.challenge'] } }
            : { status: HTTP_FORBIDDEN, body: {} };
    }

    const { data: event } = revocationEventSchema.safeParse(body);
    const userIds = event ? await findLinkedUserIds(firestore, event.owner_id) : [];
    for (const userId of userIds) await enqueueTask({ type: 'confirmStravaRevocation', userId });
    return { status: HTTP_OK, body: {} };
}

/** Anyone can post an event, so only a refused refresh unlinks the athlete. */
export async function confirmRevocation(
    dependencies: FunctionDependencies,
    userId: string,
): Promise<void> {
    const tokens = await getTokensRef(dependencies.firestore, userId).get();
    if (tokens.exists) await refreshAccessToken(dependencies, userId, tokens.get('accessToken'));
}
