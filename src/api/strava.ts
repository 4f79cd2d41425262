import type { z } from 'zod';

import {
    completeStravaAuthorizationResponseSchema,
    startStravaAuthorizationResponseSchema,
    type StravaAuthorizationOutcome,
} from '@/domain/schema';

import type { AccountApi } from './account-api';
import { toApiError } from './api-error';

function parseResponse<Value>(schema: z.ZodType<Value>, response: unknown): Value {
    const result = schema.safeParse(response);
    if (!result.success) throw toApiError(result.error);
    return result.data;
}

/** Resolves to the URL of the consent page. */
export async function startStravaAuthorization(api: AccountApi): Promise<string> {
    const response = await api.callFunction('startStravaAuthorization', {});
    return parseResponse(startStravaAuthorizationResponseSchema, response).authorizationUrl;
}

export async function completeStravaAuthorization(
    api: AccountApi,
    redirectUrl: string,
): Promise<StravaAuthorizationOutcome> {
    const response = await api.callFunction('completeStravaAuthorization', { redirectUrl });
    return parseResponse(completeStravaAuthorizationResponseSchema, response).outcome;
}
