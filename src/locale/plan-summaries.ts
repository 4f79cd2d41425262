import { estimateSession, getMainSegment } from '@/domain/plan';
import type { PlanDay, Sport, Units } from '@/domain/schema';

import { i18n } from '.';
import {
    describeTotalDistance,
    formatMeasurement,
    joinDetails,
    type Measurement,
} from './measurements';
import { formatTargetRange } from './plan-sessions';

/** "43 min", or "1:35 h" from 90 minutes. */
export function describePlannedDuration(durationSec: number): Measurement {
    const minutes = Math.round(durationSec / 60);
    if (minutes < 90) return { value: String(minutes), unit: i18n.t('units.minutes') };
    return {
        value: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
        unit: i18n.t('units.hours'),
    };
}

/** "43 min · 7:43–8:03 /mi". A session that is set by distance shows its distance instead. */
export function formatSessionSummary({ segments }: PlanDay, sport: Sport, units: Units): string {
    const mainSegment = getMainSegment(segments);
    if (!mainSegment) return '';

    const { durationSec, distanceM } = estimateSession(segments);
    const isSetByDistance = segments.every((segment) => segment.distanceM !== undefined);
    const length = isSetByDistance
        ? describeTotalDistance(distanceM, units)
        : describePlannedDuration(durationSec);
    return joinDetails([formatMeasurement(length), formatTargetRange(mainSegment, sport, units)]);
}
