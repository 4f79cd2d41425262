import { z } from 'zod';

/** Strava compares the host with the application's callback domain, and always accepts localhost. */
export const STRAVA_REDIRECT_URI = 'unweary://localhost/strava';

/** Fields of `accounts/{userId}`, beside those of the entitlement. Only the server writes them. */
export const stravaConnectionSchema = z.object({
    stravaLinked: z.boolean().default(false),
    /** True from a loss of access until the user connects or disconnects. */
    stravaRevoked: z.boolean().default(false),
});

export const startStravaAuthorizationResponseSchema = z.object({ authorizationUrl: z.string() });

export const completeStravaAuthorizationResponseSchema = z.object({
    outcome: z.enum(['linked', 'denied', 'scopeMissing']),
});

export type StravaConnection = z.infer<typeof stravaConnectionSchema>;
export type StravaAuthorizationOutcome = z.infer<
    typeof completeStravaAuthorizationResponseSchema
>['outcome'];
