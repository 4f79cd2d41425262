import type { StravaSettings } from '../../functions/src/strava/api/request';
import { LOOPBACK_HOST } from '../emulator-settings';

export const CLIENT_ID = '1000';
export const CLIENT_SECRET = 'dev-client-secret';

/** The settings with which the functions use the fake Strava server on `port`. */
export function createFakeStravaSettings(port: number): StravaSettings {
    const origin = `http://${LOOPBACK_HOST}:${port}`;
    return {
        clientId: CLIENT_ID,
        clientSecret: CLIENT_SECRET,
        webhookVerifyToken: 'dev-verify-token',
        oauthUrl: `${origin}/oauth`,
        apiUrl: `${origin}/api/v3`,
    };
}
