import { randomUUID } from 'node:crypto';

import type { Athlete } from './athletes';
import { createErrorResponse, respondWithFaults } from './faults';
import { CLIENT_ID, CLIENT_SECRET } from './settings';

const ACCESS_LIFETIME_SEC = 6 * 60 * 60;

export function revokeAccess(athlete: Athlete): void {
    athlete.accessToken = null;
    athlete.refreshToken = null;
}

/** Always rotates both tokens, which is the strictest behaviour that Strava documents. */
function issueTokens(athlete: Athlete): Record<string, unknown> {
    athlete.code = null;
    athlete.accessToken = randomUUID();
    athlete.refreshToken = randomUUID();
    athlete.accessExpiresAtMs = Date.now() + ACCESS_LIFETIME_SEC * 1000;
    return {
        token_type: 'Bearer',
        access_token: athlete.accessToken,
        refresh_token: athlete.refreshToken,
        expires_at: Math.floor(athlete.accessExpiresAtMs / 1000),
        expires_in: ACCESS_LIFETIME_SEC,
    };
}

async function exchangeCode(athletes: Athlete[], code: string): Promise<Response> {
    const athlete = athletes.find((candidate) => candidate.code === code);
    if (!athlete) return createErrorResponse(400, 'AuthorizationCode', 'code');
    return respondWithFaults(athlete, 'exchange', () =>
        Response.json({ ...issueTokens(athlete), athlete: { id: athlete.id } }),
    );
}

async function exchangeRefreshToken(athletes: Athlete[], refreshToken: string): Promise<Response> {
    const athlete = athletes.find((candidate) => candidate.refreshToken === refreshToken);
    if (!athlete) return createErrorResponse(400, 'RefreshToken', 'refresh_token');
    return respondWithFaults(athlete, 'refresh', () => Response.json(issueTokens(athlete)));
}

export async function handleTokenRequest(athletes: Athlete[], request: Request): Promise<Response> {
    const form = new URLSearchParams(await request.text());
    if (form.get('client_id') !== CLIENT_ID) {
        return createErrorResponse(400, 'Application', 'client_id');
    }
    if (form.get('client_secret') !== CLIENT_SECRET) {
        return createErrorResponse(401, 'Application', '');
    }

    switch (form.get('grant_type')) {
        case 'authorization_code':
            return exchangeCode(athletes, form.get('code') ?? '');
        case 'refresh_token':
            return exchangeRefreshToken(athletes, form.get('refresh_token') ?? '');
        default:
            return createErrorResponse(400, 'Application', 'grant_type');
    }
}

/** An unknown token also gets status 200, as RFC 7009 specifies. */
export async function handleRevokeRequest(
    athletes: Athlete[],
    request: Request,
): Promise<Response> {
    const credentials = btoa(`${CLIENT_ID}:${CLIENT_SECRET}`);
    if (request.headers.get('Authorization') !== `Basic ${credentials}`) {
        return createErrorResponse(401, 'Application', '');
    }
    const token = new URLSearchParams(await request.text()).get('token');
    if (!token) return createErrorResponse(400, 'Token', 'token', 'missing');

    const athlete = athletes.find(({ accessToken, refreshToken }) =>
        [accessToken, refreshToken].includes(token),
    );
    if (!athlete) return new Response();
    return respondWithFaults(athlete, 'revoke', () => {
        revokeAccess(athlete);
        return new Response();
    });
}
