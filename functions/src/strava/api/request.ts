import { z } from 'zod';

const DEFAULT_REQUEST_TIMEOUT_MS = 20_000;
const HTTP_BAD_REQUEST = 400;
const HTTP_UNAUTHORIZED = 401;
const HTTP_TOO_MANY_REQUESTS = 429;

export interface StravaSettings {
    clientId: string;
    clientSecret: string;
    webhookVerifyToken: string;
    oauthUrl: string;
    apiUrl: string;
    requestTimeoutMs?: number;
}

type StravaErrorReason =
    | 'invalidAccessToken'
    | 'invalidRefreshToken'
    | 'quarterHourRateLimit'
    | 'dailyRateLimit'
    | 'other';

export class StravaError extends Error {
    override name = 'StravaError';

    constructor(
        readonly reason: StravaErrorReason,
        message: string,
    ) {
        super(message);
    }
}

const faultSchema = z.object({ errors: z.array(z.object({ resource: z.string() })) });

export function hasErrorReason(error: unknown, reason: StravaErrorReason): boolean {
    return error instanceof StravaError && error.reason === reason;
}

/** Each header has the value for 15 minutes, a comma, and the value for the day. */
function isDailyLimitReached(headers: Headers): boolean {
    const readDailyValue = (name: string): number => Number(headers.get(name)?.split(',')[1]);
    return ['X-RateLimit', 'X-ReadRateLimit'].some(
        (prefix) => readDailyValue(`${prefix}-Usage`) >= readDailyValue(`${prefix}-Limit`),
    );
}

function getErrorReason({ status, headers }: Response, resources: string[]): StravaErrorReason {
    if (status === HTTP_TOO_MANY_REQUESTS) {
        return isDailyLimitReached(headers) ? 'dailyRateLimit' : 'quarterHourRateLimit';
    }
    // The resource Application means a wrong clientId or clientSecret, not a wrong token.
    if (resources.includes('Application')) return 'other';
    if (status === HTTP_BAD_REQUEST && resources.includes('RefreshToken')) {
        return 'invalidRefreshToken';
    }
    return status === HTTP_UNAUTHORIZED ? 'invalidAccessToken' : 'other';
}

/** Resolves to the JSON body of a successful response, and otherwise rejects with a StravaError. */
export async function sendRequest<Body>(
    { requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS }: StravaSettings,
    url: string,
    options: RequestInit,
    bodySchema: z.ZodType<Body>,
): Promise<Body> {
    const signal = AbortSignal.timeout(requestTimeoutMs);
    const response = await fetch(url, { ...options, signal }).catch((error: Error) => {
        throw new StravaError('other', `${url} did not respond: ${error.message}`);
    });
    const body: unknown = await response.json().catch(() => null);

    if (!response.ok) {
        const resources = faultSchema.safeParse(body).data?.errors.map(({ resource }) => resource);
        throw new StravaError(
            getErrorReason(response, resources ?? []),
            `${url} returned status ${response.status}: ${JSON.stringify(body)}`,
        );
    }
    const result = bodySchema.safeParse(body);
    if (result.success) return result.data;
    throw new StravaError(
        'other',
        `${url} returned an invalid body: ${z.prettifyError(result.error)}`,
    );
}
