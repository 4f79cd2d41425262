import { getEmulatorSettings } from './emulators';

async function postForm(url: string, body = '') {
    const response = await fetch(url, {
        method: 'POST',
        headers: {
            Accept: 'application/json',
            'Content-Type': 'application/x-www-form-urlencoded',
        },
        body,
    });
    if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
    return response.json();
}

async function sendAthleteCommand(athleteId: number, command: string) {
    const { host, stravaPort } = getEmulatorSettings().emulators;
    await postForm(`http://${host}:${stravaPort}/dev/athletes/${athleteId}/${command}`);
}

/** `formBody` holds the URL-encoded fields of the consent page. */
export function submitStravaConsent(authorizationUrl: string, formBody: string) {
    return postForm(authorizationUrl, formBody);
}

/** Grants the upload permission as a new athlete. */
export function approveStravaAuthorization(
    authorizationUrl: string,
): Promise<{ redirectUrl: string; athleteId: number }> {
    return submitStravaConsent(authorizationUrl, 'decision=approve&scope=activity:write');
}

/** The athlete's next upload is accepted, and its processing ends with an error. */
export function failNextStravaUpload(athleteId: number) {
    return sendAthleteCommand(athleteId, 'fail-next-upload');
}

/** Invalidates the athlete's tokens, and resolves when the webhook has received the event. */
export function revokeStravaAccess(athleteId: number) {
    return sendAthleteCommand(athleteId, 'revoke');
}
