// Endpoints that Strava does not have. They simulate what happens on Strava's side.
import type { Athlete } from './athletes';
import { createErrorResponse } from './faults';
import { revokeAccess } from './tokens';

export function listAthletes(athletes: Athlete[]): Response {
    return Response.json(
        athletes.map(({ id, refreshToken, activities }) => ({
            id,
            isAuthorized: refreshToken !== null,
            activities: activities.map(({ gpx, ...activity }) => activity),
        })),
    );
}

export function failNextUpload(athletes: Athlete[], athleteId: number): Response {
    const athlete = athletes.find(({ id }) => id === athleteId);
    if (!athlete) return createErrorResponse(404, 'Athlete', 'id');
    athlete.nextUploadError = 'Improperly formatted data.';
    return Response.json({});
}

/** As if the athlete removed the app in Strava's settings. */
export async function revokeAsAthlete(
    athletes: Athlete[],
    athleteId: number,
    webhookUrl: string | undefined,
): Promise<Response> {
    const athlete = athletes.find(({ id }) => id === athleteId);
    if (!athlete) return createErrorResponse(404, 'Athlete', 'id');
    revokeAccess(athlete);
    if (!webhookUrl) return Response.json({});

    const event = {
        aspect_type: 'update',
        event_time: Math.floor(Date.now() / 1000),
        object_id: athleteId,
        object_type: 'athlete',
        owner_id: athleteId,
        subscription_id: 1,
        updates: { authorized: 'false' },
    };
    const { status } = await fetch(webhookUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Connection: 'close' },
        body: JSON.stringify(event),
    });
    return Response.json({}, { status });
}
