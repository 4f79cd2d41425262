import { STRAVA_REDIRECT_URI } from '@/domain/schema';

import { type Athlete, createAthlete } from './athletes';
import { createErrorResponse } from './faults';
import { CLIENT_ID } from './settings';

const CONSENT_FORM = `<h1>Authorize Unweary to connect to Strava</h1>
<p>This is a local development server. Nothing is sent to Strava.</p>
<form method="post">
<p><label><input type="checkbox" name="scope" value="activity:write" checked>
Upload your activities from Unweary to Strava</label></p>
<button name="decision" value="approve">Authorize</button>
<button name="decision" value="deny">Cancel</button>
</form>`;

function createPage(content: string): Response {
    const html = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Authorize Unweary</title>
<style>
body { font: 17px/1.4 system-ui, sans-serif; max-width: 420px; margin: auto; padding: 24px; }
button { font: inherit; min-height: 44px; padding: 0 20px; }
</style>
${content}`;
    return new Response(html, { headers: { 'Content-Type': 'text/html; charset=utf-8' } });
}

/** A browser popup cannot open the app's scheme, so it posts `redirectUrl` to its opener. */
function createRedirectPage(redirectUrl: string): Response {
    return createPage(`<p><a href="${redirectUrl}">Return to Unweary</a></p>
<script>
const stravaRedirectUrl = ${JSON.stringify(redirectUrl)};
if (window.opener) {
    window.opener.postMessage({ stravaRedirectUrl }, '*');
    setTimeout(() => window.close(), 500);
} else {
    location.replace(stravaRedirectUrl);
}
</script>`);
}

function validateQuery(query: URLSearchParams): Response | null {
    const expectedValues = {
        client_id: CLIENT_ID,
        redirect_uri: STRAVA_REDIRECT_URI,
        response_type: 'code',
    };
    const mismatch = Object.entries(expectedValues).find(
        ([key, value]) => query.get(key) !== value,
    );
    return mismatch ? createErrorResponse(400, 'Application', mismatch[0]) : null;
}

export function showConsentPage(request: Request): Response {
    return validateQuery(new URL(request.url).searchParams) ?? createPage(CONSENT_FORM);
}

/** Each approval creates an athlete. A request that accepts JSON gets the result without a page. */
export async function submitConsent(athletes: Athlete[], request: Request): Promise<Response> {
    const query = new URL(request.url).searchParams;
    const errorResponse = validateQuery(query);
    if (errorResponse) return errorResponse;

    const form = new URLSearchParams(await request.text());
    const requestedScopes = query.get('scope')?.split(',') ?? [];
    const scopes = ['read', ...requestedScopes.filter((scope) => form.has('scope', scope))];
    const athlete = form.get('decision') === 'approve' ? createAthlete(scopes) : null;
    if (athlete) athletes.push(athlete);

    const result: Record<string, string> = athlete?.code
        ? { code: athlete.code, scope: scopes.join(',') }
        : { error: 'access_denied' };
    const redirectQuery = new URLSearchParams({ state: query.get('state') ?? '', ...result });
    const redirectUrl = `${STRAVA_REDIRECT_URI}?${redirectQuery}`;
    return request.headers.get('Accept') === 'application/json'
        ? Response.json({ redirectUrl, athleteId: athlete?.id })
        : createRedirectPage(redirectUrl);
}
