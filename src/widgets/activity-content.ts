import { getDisplayedSpeedMps, type GuidanceState } from '@/domain/guidance';
import { getSport, type Units, type WorkoutType } from '@/domain/schema';
import type { WorkoutStats } from '@/domain/track';
import { i18n } from '@/locale';
import {
    describeDistance,
    describeDuration,
    describePaceOrSpeed,
    formatMeasurement,
    getSpeedMetric,
} from '@/locale/measurements';
import { formatTargetRange, getSegmentName } from '@/locale/plan-sessions';

import type { LabeledMeasurement, WidgetIcon } from './content';

/** The state of a recording at `timeMs`. */
export interface ActivitySnapshot {
    /** Epoch milliseconds. */
    timeMs: number;
    type: WorkoutType;
    status: 'starting' | 'recording' | 'paused';
    stats: Pick<WorkoutStats, 'distanceM' | 'durationSec' | 'movingSec'>;
    currentSpeedMps: number | null;
    hasGpsSignal: boolean;
    guidance: GuidanceState | null;
}

export interface ActivitySegment {
    name: string;
    caption: string;
    remaining: string;
    /** Present while the system counts a timed segment down, in epoch milliseconds. */
    timer?: { startMs: number; endMs: number };
}

export interface ActivityContent {
    icon: WidgetIcon;
    appName: string;
    status: string;
    /** Replaces `status` once the content is stale. */
    staleStatus: string;
    time: LabeledMeasurement;
    /** Present while the system counts `time` up: the epoch milliseconds at which it was 0. */
    timerStartMs?: number;
    distance: LabeledMeasurement;
    speed: LabeledMeasurement;
    segment?: ActivitySegment;
}

function getStatusText({ status, hasGpsSignal, type }: ActivitySnapshot): string {
    if (status === 'starting') return i18n.t('widgets.activity.starting');
    if (status === 'paused') return i18n.t('record.status.paused');
    return hasGpsSignal ? i18n.t(`workout.type.${type}`) : i18n.t('widgets.activity.noGpsSignal');
}

function createSegment(
    { guidance, type, status, timeMs }: ActivitySnapshot,
    units: Units,
): ActivitySegment | undefined {
    if (!guidance) return undefined;

    const { segments, segmentIndex, remainingSec, remainingM } = guidance;
    const segment = segments.at(segmentIndex);
    if (!segment) {
        return {
            name: i18n.t('coaching.live.complete'),
            caption: i18n.t('coaching.live.completeHint'),
            remaining: '',
        };
    }
    const sport = getSport(type);
    const isCountingDown = status === 'recording' && remainingSec !== null;
    return {
        name: getSegmentName(segments, segmentIndex, sport),
        caption: formatTargetRange(segment, sport, units),
        remaining: formatMeasurement(
            remainingM === null
                ? describeDuration(remainingSec ?? 0)
                : describeDistance(remainingM, units),
        ),
        timer: isCountingDown
            ? { startMs: timeMs, endMs: timeMs + remainingSec * 1000 }
            : undefined,
    };
}

/** The speed is that of the Record screen: the current one, or the average while paused. */
export function createActivityContent(snapshot: ActivitySnapshot, units: Units): ActivityContent {
    const { timeMs, type, status, stats } = snapshot;
    const isPaused = status === 'paused';
    const speedMps = getDisplayedSpeedMps(snapshot, isPaused);

    return {
        icon: isPaused ? 'paused' : type,
        appName: i18n.t('common.appName'),
        status: getStatusText(snapshot),
        staleStatus: i18n.t('widgets.activity.stale'),
        time: { label: i18n.t('workout.metric.time'), ...describeDuration(stats.durationSec) },
        timerStartMs: status === 'recording' ? timeMs - stats.durationSec * 1000 : undefined,
        distance: {
            label: i18n.t('workout.metric.distance'),
            ...describeDistance(stats.distanceM, units),
        },
        speed: {
            label: i18n.t(`workout.${isPaused ? 'average' : 'metric'}.${getSpeedMetric(type)}`),
            ...describePaceOrSpeed(speedMps, type, units),
        },
        segment: createSegment(snapshot, units),
    };
}
