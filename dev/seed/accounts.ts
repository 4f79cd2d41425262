import type { PlanInput, Units, WorkoutType } from '@/domain/schema';

import type { TestLoginKey } from '../test-logins';
import type { TrackProfile } from './generate-track';

export interface WorkoutTemplate extends TrackProfile {
    type: WorkoutType;
    /** 0 is Sunday. */
    weekday: number;
    startHour: number;
    /** Used in rotation. Without titles, the workout keeps the app's default title. */
    titles?: string[];
    /** Applies only with `titles`. */
    sharingProbability?: number;
}

/** The long session is on the last day of each plan week. */
interface SeedPlan extends Pick<PlanInput, 'templateKey' | 'fitnessInput' | 'daysPerWeek'> {
    /** The number of days since the plan started. */
    ageDays: number;
    /** The number of days since the subscription lapsed. Absent if it is active. */
    lapseAgeDays?: number;
}

export interface SeedAccount {
    units: Units;
    weekCount: number;
    weeklyTemplates: WorkoutTemplate[];
    plan?: SeedPlan;
}

const RUNNER_TEMPLATES: WorkoutTemplate[] = [
    {
        type: 'run',
        weekday: 1,
        startHour: 6,
        distanceM: 5600,
        speedMps: 2.8,
        reliefM: 18,
        hr: 139,
        titles: ['Easy run', 'Recovery miles', 'Neighborhood loop'],
    },
    {
        type: 'run',
        weekday: 2,
        startHour: 17,
        distanceM: 7400,
        speedMps: 3.2,
        reliefM: 10,
        hr: 156,
        hasIntervals: true,
        titles: ['3-minute intervals', 'Fartlek'],
    },
    {
        type: 'run',
        weekday: 4,
        startHour: 6,
        distanceM: 8200,
        speedMps: 3.35,
        reliefM: 34,
        hr: 161,
        titles: ['Tempo run', 'Progression run', 'Sunrise hills'],
    },
    {
        type: 'walk',
        weekday: 5,
        startHour: 18,
        distanceM: 3100,
        speedMps: 1.4,
        reliefM: 8,
        hr: null,
    },
    {
        type: 'run',
        weekday: 6,
        startHour: 7,
        distanceM: 20_500,
        speedMps: 2.85,
        reliefM: 70,
        hr: 147,
        titles: ['Long run', 'Long run by the lake', 'Saturday long run'],
    },
    {
        type: 'hike',
        weekday: 0,
        startHour: 13,
        distanceM: 8000,
        speedMps: 1.15,
        reliefM: 240,
        hr: 116,
        titles: ['Ridge trail', 'Overlook hike', 'Hike after church'],
    },
    {
        type: 'ride',
        weekday: 0,
        startHour: 14,
        distanceM: 24_000,
        speedMps: 6.3,
        reliefM: 80,
        hr: 124,
    },
];

const CYCLIST_TEMPLATES: WorkoutTemplate[] = [
    {
        type: 'walk',
        weekday: 1,
        startHour: 12,
        distanceM: 2600,
        speedMps: 1.45,
        reliefM: 6,
        hr: null,
    },
    {
        type: 'ride',
        weekday: 2,
        startHour: 17,
        distanceM: 30_000,
        speedMps: 8,
        reliefM: 70,
        hr: 149,
        hasIntervals: true,
        titles: ['Threshold intervals', 'Over-unders'],
    },
    {
        type: 'ride',
        weekday: 4,
        startHour: 6,
        distanceM: 26_000,
        speedMps: 7.2,
        reliefM: 240,
        hr: 141,
        titles: ['Hill loop', 'Climbing before work'],
    },
    {
        type: 'ride',
        weekday: 6,
        startHour: 8,
        distanceM: 78_000,
        speedMps: 7.5,
        reliefM: 520,
        hr: 136,
        titles: ['Club ride', 'Long ride', 'Coffee ride'],
    },
    {
        type: 'run',
        weekday: 0,
        startHour: 16,
        distanceM: 5400,
        speedMps: 2.9,
        reliefM: 16,
        hr: 151,
    },
    {
        type: 'hike',
        weekday: 0,
        startHour: 13,
        distanceM: 7000,
        speedMps: 1.2,
        reliefM: 200,
        hr: null,
        titles: ['Forest trail'],
    },
];

const HIKER_TEMPLATES: WorkoutTemplate[] = [
    {
        type: 'hike',
        weekday: 3,
        startHour: 7,
        distanceM: 6200,
        speedMps: 1.2,
        reliefM: 190,
        hr: null,
        titles: ['Creek trail', 'Lookout before work'],
        sharingProbability: 1,
    },
    {
        type: 'hike',
        weekday: 6,
        startHour: 9,
        distanceM: 9800,
        speedMps: 1.15,
        reliefM: 380,
        hr: 121,
        titles: ['Ridge trail', 'Summit loop'],
        sharingProbability: 1,
    },
];

const PACER_TEMPLATES: WorkoutTemplate[] = [
    {
        type: 'run',
        weekday: 1,
        startHour: 6,
        distanceM: 8000,
        speedMps: 3.5,
        reliefM: 24,
        hr: 148,
        titles: ['Steady eight', 'River path'],
        sharingProbability: 1,
    },
    {
        type: 'run',
        weekday: 5,
        startHour: 6,
        distanceM: 12_000,
        speedMps: 3.7,
        reliefM: 45,
        hr: 158,
        titles: ['Friday tempo', 'Sunrise loop'],
        sharingProbability: 1,
    },
];

export const SEED_ACCOUNTS: Record<TestLoginKey, SeedAccount> = {
    runner: { units: 'mi', weekCount: 17, weeklyTemplates: RUNNER_TEMPLATES },
    cyclist: { units: 'km', weekCount: 13, weeklyTemplates: CYCLIST_TEMPLATES },
    beginner: { units: 'mi', weekCount: 0, weeklyTemplates: [] },
    hiker: { units: 'mi', weekCount: 2, weeklyTemplates: HIKER_TEMPLATES },
    pacer: { units: 'km', weekCount: 3, weeklyTemplates: PACER_TEMPLATES },
    walker: { units: 'mi', weekCount: 0, weeklyTemplates: [] },
    subscriber: {
        units: 'mi',
        weekCount: 0,
        weeklyTemplates: [],
        plan: {
            templateKey: 'faster-10k',
            fitnessInput: { recent5kSec: 25 * 60 },
            daysPerWeek: 4,
            // The third day of week 4 has intervals.
            ageDays: 23,
        },
    },
    lapsed: {
        units: 'km',
        weekCount: 0,
        weeklyTemplates: [],
        plan: {
            templateKey: 'first-half-marathon',
            fitnessInput: { recent5kSec: 29 * 60 },
            daysPerWeek: 4,
            ageDays: 31,
            lapseAgeDays: 10,
        },
    },
};
