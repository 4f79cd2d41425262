import { type FitnessLevelKey, getMainSegment, getRpeRange, PLAN_TEMPLATES } from '@/domain/plan';
import type { Units } from '@/domain/schema';
import type { PlanDay, Segment, Sport, TemplateKey } from '@/domain/schema/plan';
import { formatDistance, formatPace, METERS_PER_UNIT, SECONDS_PER_HOUR } from '@/domain/units';

import { i18n } from '.';
import { formatMeasurement } from './measurements';

type Session = Pick<PlanDay, 'kind' | 'segments' | 'focus'>;

/** A shorter duration that is not a whole minute is shown in seconds only. */
const MIN_MIXED_DURATION_SEC = 120;

export function getTemplateName(key: TemplateKey): string {
    return i18n.t(`planSessions.templates.${key}.name`);
}

export function getTemplateTagline(key: TemplateKey): string {
    return i18n.t(`planSessions.templates.${key}.tagline`);
}

export function getTemplateBadge(key: TemplateKey, units: Units): string {
    return i18n.t(`planSessions.templates.${key}.badge.${units}`);
}

export function getFitnessLevelText(
    sport: Sport,
    key: FitnessLevelKey,
): { label: string; description: string } {
    return {
        label: i18n.t(`planSessions.fitnessLevels.${sport}.${key}.label`),
        description: i18n.t(`planSessions.fitnessLevels.${sport}.${key}.description`),
    };
}

function formatSegmentDuration(durationSec: number): string {
    const minutes = Math.floor(durationSec / 60);
    const seconds = durationSec % 60;
    if (seconds === 0) return i18n.t('planSessions.length.minutes', { minutes });
    return durationSec < MIN_MIXED_DURATION_SEC
        ? i18n.t('planSessions.length.seconds', { seconds: durationSec })
        : i18n.t('planSessions.length.minutesAndSeconds', { minutes, seconds });
}

function formatSegmentDistance(distanceM: number, units: Units): string {
    if (distanceM < METERS_PER_UNIT.km) {
        return i18n.t('planSessions.length.meters', { meters: Math.round(distanceM) });
    }
    return formatMeasurement({
        value: formatDistance(distanceM, units, 1).replace(/\.0$/, ''),
        unit: i18n.t(`units.distance.${units}`),
    });
}

/** "3 min", "90 s", "800 m" or "4.5 mi". */
export function formatSegmentLength({ durationSec, distanceM = 0 }: Segment, units: Units): string {
    return durationSec === undefined
        ? formatSegmentDistance(distanceM, units)
        : formatSegmentDuration(durationSec);
}

/** "7:43–8:03 /mi" for a run, "14–16 mph" for a ride. */
export function formatTargetRange(segment: Segment, sport: Sport, units: Units): string {
    const maxSpeedMps = METERS_PER_UNIT.km / segment.targetLowSecPerKm;
    const minSpeedMps = METERS_PER_UNIT.km / segment.targetHighSecPerKm;
    if (sport === 'ride') {
        return i18n.t('planSessions.range', {
            from: formatDistance(minSpeedMps * SECONDS_PER_HOUR, units, 0),
            to: formatDistance(maxSpeedMps * SECONDS_PER_HOUR, units, 0),
            unit: i18n.t(`units.speed.${units}`),
        });
    }
    return i18n.t('planSessions.range', {
        from: formatPace(maxSpeedMps, units),
        to: formatPace(minSpeedMps, units),
        unit: i18n.t(`units.pace.${units}`),
    });
}

export function formatEffort({ effort }: Pick<Segment, 'effort'>): string {
    return i18n.t('planSessions.effort', getRpeRange(effort));
}

function formatGoalDistance(distanceM: number, sport: Sport, units: Units): string {
    if (sport === 'ride') {
        return formatMeasurement({
            value: formatDistance(distanceM, units, 0),
            unit: i18n.t(`units.distance.${units}`),
        });
    }
    if (distanceM === PLAN_TEMPLATES['first-half-marathon'].goalDistanceM) {
        return i18n.t('planSessions.race.halfMarathon');
    }
    if (distanceM === PLAN_TEMPLATES['first-marathon'].goalDistanceM) {
        return i18n.t('planSessions.race.marathon');
    }
    return i18n.t('planSessions.race.kilometers', { distanceKm: distanceM / METERS_PER_UNIT.km });
}

function countSegments(segments: readonly Segment[], label: Segment['label']): number {
    return segments.filter((segment) => segment.label === label).length;
}

/** "5 × 3 min intervals", "Long run", "Race day: 10K" or "Rest". */
export function getSessionTitle(
    { kind, segments, focus }: Session,
    sport: Sport,
    units: Units,
): string {
    const mainSegment = getMainSegment(segments);
    if (kind === 'rest' || !mainSegment) return i18n.t('planSessions.title.rest');
    if (mainSegment.effort === 'walk') return i18n.t('planSessions.title.walk');
    if (mainSegment.effort === 'race') {
        const distance = formatGoalDistance(mainSegment.distanceM ?? 0, sport, units);
        return i18n.t(`planSessions.title.goal.${sport}`, { distance });
    }

    const repeatCount = countSegments(segments, mainSegment.label);
    const length = formatSegmentLength(mainSegment, units);
    const repeats =
        repeatCount > 1 ? i18n.t('planSessions.title.repeats', { repeatCount, length }) : length;
    if (focus === 'climbing') return i18n.t('planSessions.title.climbing', { repeats });
    if (kind === 'intervals' || kind === 'tempo') {
        return i18n.t(`planSessions.title.${kind}`, { repeats });
    }
    if (segments.some(({ effort }) => effort === 'walk')) {
        const titleKey = repeatCount > 1 ? 'runWalk' : 'continuousRun';
        return i18n.t(`planSessions.title.${titleKey}`, { repeats });
    }
    return i18n.t(`planSessions.title.${kind}.${sport}`);
}

/** One sentence. */
export function getSessionPurpose({ kind, segments, focus }: Session, sport: Sport): string {
    const isWalk = getMainSegment(segments)?.effort === 'walk';
    const purposeKey = focus ?? (isWalk ? 'walk' : kind);
    return i18n.t(`planSessions.purpose.${sport}.${purposeKey}`);
}

/** "Warm-up", "Interval 3 of 5", "Walk" or "Recover". */
export function getSegmentName(segments: readonly Segment[], index: number, sport: Sport): string {
    const { label, effort } = segments[index];
    if (label !== 'work' && label !== 'tempo') {
        return i18n.t(`planSessions.segment.${label}`, { context: effort });
    }

    const nameKey = effort === 'interval' || effort === 'tempo' ? effort : sport;
    const name = i18n.t(`planSessions.segment.${nameKey}`);
    const total = countSegments(segments, label);
    if (total === 1) return name;

    const number = countSegments(segments.slice(0, index + 1), label);
    return i18n.t('planSessions.segment.numbered', { name, number, total });
}
