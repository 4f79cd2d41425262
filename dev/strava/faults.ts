import type { Athlete, Endpoint } from './athletes';

const MESSAGES_BY_STATUS = {
    400: 'Bad Request',
    401: 'Authorization Error',
    404: 'Record Not Found',
    429: 'Rate Limit Exceeded',
};

/** A response with Strava's Fault model. */
export function createErrorResponse(
    status: keyof typeof MESSAGES_BY_STATUS,
    resource: string,
    field: string,
    code = 'invalid',
): Response {
    const body = { message: MESSAGES_BY_STATUS[status], errors: [{ resource, field, code }] };
    return Response.json(body, { status });
}

function createRateLimitResponse(usage: string): Response {
    const response = createErrorResponse(429, 'Application', 'rate limit', 'exceeded');
    response.headers.set('X-RateLimit-Limit', '200,2000');
    response.headers.set('X-RateLimit-Usage', usage);
    return response;
}

/** Logs the request, and applies the athlete's next fault for `endpoint` if there is one. */
export async function respondWithFaults(
    athlete: Athlete,
    endpoint: Endpoint,
    createResponse: () => Response | Promise<Response>,
): Promise<Response> {
    athlete.requestLog.push(endpoint);
    switch (athlete.faults[endpoint]?.shift()) {
        case 'serverError':
            return new Response('Internal Server Error', { status: 500 });
        case 'rateLimit':
            return createRateLimitResponse('201,900');
        case 'dailyRateLimit':
            return createRateLimitResponse('20,2001');
        case 'timeout':
            await createResponse();
            return new Promise(() => {});
        case undefined:
            return createResponse();
    }
}
