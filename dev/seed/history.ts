import { randomLcg, randomUniform } from 'd3-random';

import type { FinishedRecording } from '@/crud/workout';
import {
    addDays,
    DAYS_PER_WEEK,
    getLocalDate,
    getWeekday,
    resolveLocalTimeMs,
} from '@/domain/dates';
import type { WorkoutPatch } from '@/domain/schema';
import type { ClockService } from '@/services/clock';

import type { TestLoginKey } from '../test-logins';
import { SEED_ACCOUNTS, type WorkoutTemplate } from './accounts';
import { generateTrack, type TrackProfile } from './generate-track';

export interface SeedWorkout {
    recording: FinishedRecording;
    /** The edits that the athlete made after saving. */
    patch: WorkoutPatch;
}

const MS_PER_HOUR = 3_600_000;
const SKIP_PROBABILITY = 0.18;
const NOTES_PROBABILITY = 0.25;
const DEFAULT_SHARING_PROBABILITY = 0.5;
const NOTES = [
    'Heavy legs at the start, much better after twenty minutes.',
    'Cool and still. Could have kept going.',
    'Headwind all the way home.',
    'Held back early and finished strong.',
];

/** Distance and speed grow toward the present, and every fourth week is lighter. */
function createTrackProfile(
    template: WorkoutTemplate,
    ageWeeks: number,
    random: () => number,
): TrackProfile {
    const getVariation = (fraction: number): number =>
        randomUniform.source(random)(1 - fraction, 1 + fraction)();
    const volumeFactor = (1 - 0.02 * ageWeeks) * (ageWeeks % 4 === 3 ? 0.75 : 1);
    return {
        ...template,
        distanceM: template.distanceM * volumeFactor * getVariation(0.12),
        speedMps: template.speedMps * (1 - 0.004 * ageWeeks) * getVariation(0.03),
        reliefM: template.reliefM * volumeFactor * getVariation(0.3),
    };
}

function createPatch(
    { titles, sharingProbability = DEFAULT_SHARING_PROBABILITY }: WorkoutTemplate,
    ageWeeks: number,
    random: () => number,
): WorkoutPatch {
    if (!titles) return {};
    return {
        title: titles[ageWeeks % titles.length],
        notes: random() < NOTES_PROBABILITY ? NOTES[ageWeeks % NOTES.length] : '',
        visibility: random() < sharingProbability ? 'followers' : 'private',
    };
}

/** Returns `null` for a rest day. */
function createSeedWorkout(
    loginKey: TestLoginKey,
    ageDays: number,
    clock: ClockService,
    random: () => number,
): SeedWorkout | null {
    const nowMs = clock.getWallTimeMs();
    const utcOffsetMin = clock.getUtcOffsetMin(nowMs);
    const date = addDays(getLocalDate(nowMs, utcOffsetMin), -ageDays);
    const ageWeeks = Math.floor(ageDays / DAYS_PER_WEEK);

    // Templates that share a weekday alternate from week to week.
    const templates = SEED_ACCOUNTS[loginKey].weeklyTemplates.filter(
        ({ weekday }) => weekday === getWeekday(date),
    );
    const isSkipped = ageWeeks > 0 && random() < SKIP_PROBABILITY;
    if (templates.length === 0 || isSkipped) return null;
    const template = templates[ageWeeks % templates.length];

    // Today's workout starts early if its usual hour has not passed yet.
    const midnightMs = resolveLocalTimeMs(date, 0, { getUtcOffsetMin: () => utcOffsetMin });
    const usualStartMs = midnightMs + Math.round((template.startHour + random()) * MS_PER_HOUR);
    const startedAt = Math.max(midnightMs, Math.min(usualStartMs, nowMs - 3 * MS_PER_HOUR));

    return {
        recording: {
            id: `${loginKey}-${date}`,
            type: template.type,
            source: 'phone',
            startedAt,
            utcOffsetMin,
            planWorkoutId: null,
            track: generateTrack(createTrackProfile(template, ageWeeks, random), random()),
        },
        patch: createPatch(template, ageWeeks, random),
    };
}

/** The workouts of a test login up to today, newest first. One date always gives the same tracks. */
export function createHistory(loginKey: TestLoginKey, clock: ClockService): SeedWorkout[] {
    const dayCount = SEED_ACCOUNTS[loginKey].weekCount * DAYS_PER_WEEK;
    const random = randomLcg(dayCount);
    return Array.from({ length: dayCount }, (_, ageDays) =>
        createSeedWorkout(loginKey, ageDays, clock, random),
    ).filter((workout) => workout !== null);
}
