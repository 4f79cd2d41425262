import { nanoid } from 'nanoid';

import { resolveLocalTimeMs } from '@/domain/dates';
import type { WorkoutType } from '@/domain/schema';
import type { Track } from '@/domain/track';
import { WATCH_FORMAT_VERSION, type WatchWorkoutFile } from '@/domain/watch';
import { type ClockService, getToday } from '@/services/clock';

import { generateTrack, type TrackProfile } from '../seed/generate-track';

const DEFAULT_PROFILE: TrackProfile = { distanceM: 5000, speedMps: 3, reliefM: 14, hr: 150 };
const DEFAULT_SEED = 7;

export interface WatchWorkoutOptions {
    userId: string | null;
    planWorkoutId?: string | null;
    hasPlayedVerse?: boolean;
    isHealthSaved?: boolean;
    type?: WorkoutType;
    /** Defaults to about 5 km at 3 m/s. */
    track?: Track;
}

/** The workout ends now, unless it would then start before today's midnight. */
export function createWatchWorkoutFile(
    clock: ClockService,
    {
        userId,
        planWorkoutId = null,
        hasPlayedVerse = false,
        isHealthSaved = false,
        type = 'run',
        track = generateTrack(DEFAULT_PROFILE, DEFAULT_SEED),
    }: WatchWorkoutOptions,
): WatchWorkoutFile {
    const endSec = track.endSec ?? track.points.at(-1)?.t ?? 0;
    const midnightMs = resolveLocalTimeMs(getToday(clock), 0, clock);
    const startedAt = Math.max(midnightMs, Math.round(clock.getWallTimeMs()) - endSec * 1000);
    return {
        version: WATCH_FORMAT_VERSION,
        id: nanoid(),
        userId,
        type,
        planWorkoutId,
        startedAt,
        utcOffsetMin: clock.getUtcOffsetMin(startedAt),
        samples: track.points.map(({ t, lat, lng, altM, hr, accuracyM = null }) => [
            t,
            lat,
            lng,
            altM,
            hr,
            accuracyM,
        ]),
        pauses: track.pauses,
        endSec,
        segmentTimes: track.segmentTimes ?? [],
        isHealthSaved,
        hasPlayedVerse,
    };
}
