import type { Units } from '@/domain/schema';

import type { EasySegmentLabel } from '../analysis/finding';
import type { SessionType } from '../analysis/session-outline';

export const UNIT_TERMS: Record<Units, { split: string; speed: string; elevation: string }> = {
    mi: { split: 'Mile', speed: 'mph', elevation: 'ft' },
    km: { split: 'Kilometer', speed: 'km/h', elevation: 'm' },
};

/** The name of one main segment. */
export const MAIN_SEGMENT_NAMES: Record<SessionType, string> = {
    easy: '{sport}',
    long: '{sport}',
    goal: '{sport}',
    runWalk: 'run',
    walk: 'walk',
    intervals: 'interval',
    tempo: 'tempo block',
    climbing: 'climb',
};

export const EASY_SEGMENT_NAMES: Record<EasySegmentLabel, string> = {
    warmup: 'warm-up',
    recover: 'recoveries',
    cooldown: 'cool-down',
};

export const SESSION_NAMES: Record<SessionType | 'recovery', string> = {
    easy: 'your {length} easy {sport}',
    recovery: 'your {length} recovery {sport}',
    long: 'your {length} long {sport}',
    goal: 'your {length} goal {sport}',
    runWalk: 'your {length} run and walk',
    walk: 'your {length} walk',
    intervals: 'your {length} intervals',
    tempo: 'your {length} tempo',
    climbing: 'your {length} climbs',
};

export const PHRASES = {
    work: 'the {name}',
    walking: 'the walking',
    easyParts: 'the easier parts',
    opening: 'the first third of {work}',
    bothRepeats: 'both {repeats}',
    allRepeats: 'all {count} {repeats}',
    share: 'about {percent}%',
    fullShare: 'nearly all',
    pair: '{first} and {second}',
    sequence: '{first} to {second}',
} as const;
