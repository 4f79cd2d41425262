import { randomInt, randomUUID } from 'node:crypto';

const MAX_ID = 2 ** 40;

export type Endpoint = 'exchange' | 'refresh' | 'revoke' | 'upload' | 'poll';
/** With `timeout`, the request takes effect and gets no response. */
export type Fault = 'serverError' | 'rateLimit' | 'dailyRateLimit' | 'timeout';

export interface Activity {
    id: number;
    name: string;
    sportType: string;
    startTime: string;
    gpx: string;
}

export interface Upload {
    id: number;
    externalId: string;
    activityId: number | null;
    error: string | null;
    remainingPollCount: number;
}

export interface Athlete {
    id: number;
    scopes: string[];
    /** Each is `null` unless it is currently valid. */
    code: string | null;
    accessToken: string | null;
    refreshToken: string | null;
    accessExpiresAtMs: number;
    uploads: Upload[];
    activities: Activity[];
    requestLog: Endpoint[];
    /** Each request to an endpoint consumes the first of its faults. */
    faults: Partial<Record<Endpoint, Fault[]>>;
    nextUploadError: string | null;
    /** The number of polls that report each upload as still being processed. */
    processingPollCount: number;
}

export function createId(): number {
    return randomInt(1, MAX_ID);
}

/** An athlete who has just granted `scopes`. */
export function createAthlete(scopes: string[]): Athlete {
    return {
        id: createId(),
        scopes,
        code: randomUUID(),
        accessToken: null,
        refreshToken: null,
        accessExpiresAtMs: 0,
        uploads: [],
        activities: [],
        requestLog: [],
        faults: {},
        nextUploadError: null,
        processingPollCount: 0,
    };
}
