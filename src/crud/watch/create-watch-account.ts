import { addDays, type LocalDate } from '@/domain/dates';
import type { Segment, Sport, Units } from '@/domain/schema';
import { getVerseForDate } from '@/domain/verse';
import {
    WATCH_CONTEXT_DAY_COUNT,
    type WatchAccount,
    type WatchPlanWorkout,
    type WatchSegment,
    type WatchVerse,
} from '@/domain/watch';
import { formatCue } from '@/locale/cues';
import { formatTargetRange, getSegmentName, getSessionTitle } from '@/locale/plan-sessions';
import { getToday } from '@/services/clock';
import { readDevicePreferences } from '@/storage/device-preferences';

import type { AccountContext } from '../account-context';
import { getActivePlan } from '../plan';
import { createDefaultSettings, getSettings } from '../settings';
import { hasActiveEntitlement } from '../subscription';

function createWatchSegments(segments: Segment[], sport: Sport, units: Units): WatchSegment[] {
    return segments.map((segment, segmentIndex) => ({
        ...segment,
        name: getSegmentName(segments, segmentIndex, sport),
        targetText: formatTargetRange(segment, sport, units),
        startCueText: formatCue(
            {
                type: 'segmentStart',
                segmentIndex,
                remainingSec: segment.durationSec ?? null,
                remainingM: segment.distanceM ?? null,
            },
            { type: sport, segments, units },
        ),
    }));
}

function listPlanWorkouts(
    account: AccountContext,
    dates: LocalDate[],
    units: Units,
): WatchPlanWorkout[] {
    const activePlan = hasActiveEntitlement(account) ? getActivePlan(account) : null;
    if (!activePlan) return [];

    const { sport } = activePlan.plan;
    return activePlan.planWorkouts
        .filter(
            ({ date, kind, status }) =>
                dates.includes(date) && kind !== 'rest' && status === 'scheduled',
        )
        .map((planWorkout) => ({
            id: planWorkout.id,
            date: planWorkout.date,
            sport,
            title: getSessionTitle(planWorkout, sport, units),
            segments: createWatchSegments(planWorkout.segments, sport, units),
        }));
}

function createWatchVerse(date: LocalDate): WatchVerse {
    const { reference, text, audioFile } = getVerseForDate(date);
    return { date, reference, text, audioFile };
}

/** What the watch needs to record for `account` without the phone. */
export function createWatchAccount(account: AccountContext): WatchAccount {
    const today = getToday(account.services.clock);
    const dates = Array.from({ length: WATCH_CONTEXT_DAY_COUNT }, (_, index) =>
        addDays(today, index),
    );
    // Until the user's choice is downloaded, the watch leaves the health store to the phone.
    const { units, healthSync } = getSettings(account) ?? {
        ...createDefaultSettings(),
        healthSync: false,
    };
    const { segmentCues, paceAlerts, splitAnnouncements, cueHaptics } = readDevicePreferences(
        account.deviceStorage,
    );

    return {
        userId: account.userId,
        settings: { units, healthSync, segmentCues, paceAlerts, splitAnnouncements, cueHaptics },
        planWorkouts: listPlanWorkouts(account, dates, units),
        verses: dates.map(createWatchVerse),
    };
}
