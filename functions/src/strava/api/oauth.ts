import { z } from 'zod';

import { STRAVA_REDIRECT_URI } from '@/domain/schema';

import { sendRequest, type StravaSettings } from './request';

export const UPLOAD_SCOPE = 'activity:write';

export interface StravaTokens {
    accessToken: string;
    refreshToken: string;
    /** The expiry of `accessToken`, in epoch milliseconds. */
    expiresAt: number;
}

export interface StravaGrant extends StravaTokens {
    athleteId: number;
}

const tokenResponseSchema = z.object({
    access_token: z.string(),
    refresh_token: z.string(),
    expires_at: z.number(),
});
const grantResponseSchema = tokenResponseSchema.extend({ athlete: z.object({ id: z.int() }) });

function convertTokens(response: z.infer<typeof tokenResponseSchema>): StravaTokens {
    return {
        accessToken: response.access_token,
        refreshToken: response.refresh_token,
        expiresAt: response.expires_at * 1000,
    };
}

function requestTokens<Body>(
    settings: StravaSettings,
    fields: Record<string, string>,
    bodySchema: z.ZodType<Body>,
): Promise<Body> {
    const body = new URLSearchParams({
        ...fields,
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
    });
    return sendRequest(
        settings,
        `${settings.oauthUrl}/token`,
        { method: 'POST', body },
        bodySchema,
    );
}

export function createAuthorizationUrl(settings: StravaSettings, state: string): string {
    const query = new URLSearchParams({
        client_id: settings.clientId,
        redirect_uri: STRAVA_REDIRECT_URI,
        response_type: 'code',
        // 'auto' can skip the page for an athlete who has authorized without UPLOAD_SCOPE.
        approval_prompt: 'force',
        scope: UPLOAD_SCOPE,
        state,
    });
    return `${settings.oauthUrl}/mobile/authorize?${query}`;
}

export async function exchangeCode(settings: StravaSettings, code: string): Promise<StravaGrant> {
    const fields = { grant_type: 'authorization_code', code };
    const response = await requestTokens(settings, fields, grantResponseSchema);
    return { ...convertTokens(response), athleteId: response.athlete.id };
}

/** Can invalidate `refreshToken`. */
export async function exchangeRefreshToken(
    settings: StravaSettings,
    refreshToken: string,
): Promise<StravaTokens> {
    const fields = { grant_type: 'refresh_token', refresh_token: refreshToken };
    return convertTokens(await requestTokens(settings, fields, tokenResponseSchema));
}

export async function revokeToken(settings: StravaSettings, token: string): Promise<void> {
    const credentials = btoa(`${settings.clientId}:${settings.clientSecret}`);
    const options = {
        method: 'POST',
        headers: { Authorization: `Basic ${credentials}` },
        body: new URLSearchParams({ token }),
    };
    await sendRequest(settings, `${settings.oauthUrl}/revoke`, options, z.unknown());
}
