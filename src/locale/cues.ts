import { type Cue, getTargetPaceSecPerKm } from '@/domain/guidance';
import { getRpeRange } from '@/domain/plan';
import { getSport, type Units, type WorkoutType } from '@/domain/schema';
import type { Segment } from '@/domain/schema/plan';
import { METERS_PER_UNIT, SECONDS_PER_HOUR } from '@/domain/units';

import { i18n } from '.';
import { getSegmentName } from './plan-sessions';

/** A segment that is announced further from its start gets its remainder, not its length. */
const MAX_START_OFFSET_SEC = 5;
const MAX_START_OFFSET_M = 50;
/** A shorter duration that is not a whole minute is spoken in seconds only. */
const MIN_MIXED_DURATION_SEC = 120;

type CueOfType<Type extends Cue['type']> = Extract<Cue, { type: Type }>;

export interface CueContext {
    type: WorkoutType;
    segments: readonly Segment[];
    units: Units;
}

function formatSpokenDuration(durationSec: number): string {
    if (durationSec < MIN_MIXED_DURATION_SEC && durationSec !== 60) {
        return i18n.t('cues.seconds', { count: durationSec });
    }
    const parts = [
        ['hours', Math.floor(durationSec / SECONDS_PER_HOUR)],
        ['minutes', Math.floor(durationSec / 60) % 60],
        ['seconds', durationSec % 60],
    ] as const;
    return parts
        .filter(([, count]) => count > 0)
        .map(([unit, count]) => i18n.t(`cues.${unit}`, { count }))
        .join(' ');
}

function formatSpokenDistance(distanceM: number, units: Units, fractionDigitCount: number): string {
    if (distanceM < METERS_PER_UNIT.km) {
        return i18n.t('cues.meters', { count: Math.round(distanceM) });
    }
    const count = Number((distanceM / METERS_PER_UNIT[units]).toFixed(fractionDigitCount));
    return i18n.t(`cues.distance.${units}`, { count });
}

function formatSpokenSpeed(speedMps: number, units: Units, fractionDigitCount: number): string {
    const distance = formatSpokenDistance(speedMps * SECONDS_PER_HOUR, units, fractionDigitCount);
    return i18n.t('cues.speed', { distance });
}

/** "7 53 per mile", "8 oh 5 per mile" or "8 minutes per mile". */
function formatSpokenPace(speedMps: number, units: Units): string {
    const paceSec = Math.round(METERS_PER_UNIT[units] / speedMps);
    const minutes = Math.floor(paceSec / 60);
    const seconds = paceSec % 60;
    const timeKey = seconds < 10 ? 'oneDigit' : 'twoDigits';
    const time =
        seconds === 0
            ? i18n.t('cues.minutes', { count: minutes })
            : i18n.t(`cues.paceTime.${timeKey}`, { minutes, seconds });
    return i18n.t(`cues.pace.${units}`, { time });
}

function formatSpokenLength(
    { remainingSec, remainingM }: CueOfType<'segmentStart'>,
    { durationSec = 0, distanceM = 0 }: Segment,
    units: Units,
): string {
    if (remainingSec !== null && durationSec - remainingSec > MAX_START_OFFSET_SEC) {
        return i18n.t('cues.remaining', { length: formatSpokenDuration(remainingSec) });
    }
    if (remainingM !== null && distanceM - remainingM > MAX_START_OFFSET_M) {
        return i18n.t('cues.remaining', { length: formatSpokenDistance(remainingM, units, 1) });
    }
    return remainingSec === null
        ? formatSpokenDistance(distanceM, units, 1)
        : formatSpokenDuration(durationSec);
}

function formatSegmentStart(
    cue: CueOfType<'segmentStart'>,
    { type, segments, units }: CueContext,
): string {
    const segment = segments[cue.segmentIndex];
    const name = getSegmentName(segments, cue.segmentIndex, getSport(type));
    const length = formatSpokenLength(cue, segment, units);
    if (segment.effort === 'walk') return i18n.t('cues.segment.walk', { name, length });

    const speedMps = METERS_PER_UNIT.km / getTargetPaceSecPerKm(segment);
    if (type === 'ride') {
        const target = formatSpokenSpeed(speedMps, units, 0);
        const { min, max } = getRpeRange(segment.effort);
        return i18n.t('cues.segment.ride', { name, length, target, min, max });
    }
    return i18n.t('cues.segment.run', { name, length, target: formatSpokenPace(speedMps, units) });
}

function formatSplit({ units, index, durationSec }: CueOfType<'split'>, type: WorkoutType): string {
    const result =
        type === 'ride'
            ? formatSpokenSpeed(METERS_PER_UNIT[units] / durationSec, units, 1)
            : formatSpokenDuration(durationSec);
    return i18n.t(`cues.split.${units}`, { index, result });
}

/** The words that announce `cue`. */
export function formatCue(cue: Cue, context: CueContext): string {
    switch (cue.type) {
        case 'segmentStart':
            return formatSegmentStart(cue, context);
        case 'segmentEnding':
            return i18n.t('cues.remaining', { length: formatSpokenDuration(cue.remainingSec) });
        case 'paceAlert':
            return i18n.t(`cues.paceAlert.${cue.paceStatus}`);
        case 'completion':
            return i18n.t('cues.completion');
        case 'split':
            return formatSplit(cue, context.type);
    }
}
