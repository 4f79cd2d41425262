import { countDaysBetween, DAYS_PER_WEEK, formatLocalDate } from '@/domain/dates';
import {
    EFFORT_INTENSITIES,
    estimateSegment,
    estimateSession,
    getMainSegment,
} from '@/domain/plan';
import { createPlanSchedule, getStartableSession, type PlanSchedule } from '@/domain/plan-schedule';
import { getEntitlementStatus } from '@/domain/plan-state';
import type { PlanWorkout, Segment, Units } from '@/domain/schema';
import { i18n } from '@/locale';
import { describeTotalDistance, formatMeasurement } from '@/locale/measurements';
import { formatTargetRange, getSessionTitle, getTemplateName } from '@/locale/plan-sessions';
import { describePlannedDuration } from '@/locale/plan-summaries';

import type { WidgetAccountData } from './account-data';
import {
    type Bar,
    type CardContent,
    createCard,
    createDeepLink,
    createMessageCard,
    type Message,
    type TimelineDay,
} from './content';

type PlanData = Pick<WidgetAccountData, 'entitlement' | 'isEntitled' | 'activePlan' | 'units'>;

function createPlanMessage(message: Omit<Message, 'path'> & Partial<Message>): CardContent {
    return createMessageCard({
        path: '/plan',
        shortLabel: i18n.t('widgets.plan.shortLabel.plan'),
        ...message,
    });
}

function createSegmentBars(segments: Segment[]): Bar[] {
    const durationsSec = segments.map((segment) => estimateSegment(segment).durationSec);
    const totalSec = durationsSec.reduce((sumSec, durationSec) => sumSec + durationSec, 0);
    const maxIntensity = Math.max(...segments.map(({ effort }) => EFFORT_INTENSITIES[effort]));
    return segments.map(({ effort }, index) => ({
        widthFraction: durationsSec[index] / totalSec,
        heightFraction: EFFORT_INTENSITIES[effort],
        isHighlighted: EFFORT_INTENSITIES[effort] === maxIntensity,
    }));
}

function createSessionCard(
    session: PlanWorkout,
    { plan, weekCount }: PlanSchedule,
    units: Units,
): CardContent {
    const { id, week, segments } = session;
    const { durationSec, distanceM } = estimateSession(segments);
    const distance = {
        label: i18n.t('workout.metric.distance'),
        ...describeTotalDistance(distanceM, units),
    };
    const time = { label: i18n.t('workout.metric.time'), ...describePlannedDuration(durationSec) };
    const isSetByDistance = segments.every((segment) => segment.distanceM !== undefined);
    const length = formatMeasurement(isSetByDistance ? distance : time);

    return createCard({
        url: createDeepLink(`/plan-day/${id}`),
        isAccent: true,
        icon: plan.sport,
        overline: i18n.t('common.today'),
        headline: { value: getSessionTitle(session, plan.sport, units) },
        headlineStyle: 'title',
        caption: length,
        shortLabel: length,
        bars: createSegmentBars(segments),
        details: [
            {
                label: i18n.t('widgets.plan.target'),
                value: formatTargetRange(
                    getMainSegment(segments) ?? segments[0],
                    plan.sport,
                    units,
                ),
            },
            isSetByDistance ? time : distance,
            {
                label: getTemplateName(plan.templateKey),
                value: i18n.t('plans.weekOfTotal', { week, weekCount }),
            },
        ],
    });
}

function formatNextSession({ nextSession, plan, today }: PlanSchedule, units: Units): string {
    if (!nextSession) return i18n.t('widgets.plan.rest');
    const isWithinWeek = countDaysBetween(today, nextSession.date) < DAYS_PER_WEEK;
    return i18n.t('widgets.plan.next', {
        date: formatLocalDate(nextSession.date, isWithinWeek ? 'ddd' : 'MMM D'),
        title: getSessionTitle(nextSession, plan.sport, units),
    });
}

/** For a day that the entitlement covers. `schedule` is `null` without an active plan. */
function createPlanCard(schedule: PlanSchedule | null, units: Units): CardContent {
    if (!schedule) {
        return createPlanMessage({
            icon: 'plan',
            title: i18n.t('plans.home.browse'),
            caption: i18n.t('widgets.plan.empty'),
        });
    }
    const session = getStartableSession(schedule);
    if (session) return createSessionCard(session, schedule, units);

    const { days, today, plan } = schedule;
    const day = days.find(({ date }) => date === today);
    if (day && day.status !== 'scheduled') {
        const title = i18n.t(`plans.status.${day.status}`);
        return createPlanMessage({
            path: day.workoutId ? `/workout/${day.workoutId}` : `/plan-day/${day.id}`,
            icon: day.status === 'done' ? 'done' : 'plan',
            title,
            caption: getSessionTitle(day, plan.sport, units),
            shortLabel: title,
        });
    }
    if (schedule.isComplete) {
        return createPlanMessage({
            icon: schedule.isGoalDone ? 'done' : 'plan',
            title: i18n.t(schedule.isGoalDone ? 'plans.completion.title' : 'plans.home.ended'),
            caption: i18n.t('plans.home.completeDescription'),
        });
    }
    if (today < days[0].date) {
        return createPlanMessage({
            icon: 'plan',
            title: i18n.t('widgets.plan.startsOn', {
                date: formatLocalDate(days[0].date, 'MMM D'),
            }),
            caption: getTemplateName(plan.templateKey),
        });
    }
    return createPlanMessage({
        icon: 'rest',
        title: i18n.t('plans.home.rest'),
        caption: formatNextSession(schedule, units),
        shortLabel: i18n.t('widgets.plan.shortLabel.rest'),
    });
}

/** For a day that the entitlement does not cover. It contains no data of the plan. */
function createLockedPlanCard({ entitlement, activePlan }: PlanData): CardContent {
    // The period has ended without a lapse from the server, so it may have been renewed.
    if (entitlement?.isSubscriber) {
        return createPlanMessage({
            icon: 'plan',
            title: i18n.t('widgets.expired.title'),
            caption: i18n.t('widgets.expired.caption'),
        });
    }
    const state = activePlan ? 'frozen' : 'free';
    return createPlanMessage({
        icon: activePlan ? 'paused' : 'locked',
        title: i18n.t(`widgets.plan.${state}.title`),
        caption: i18n.t(`widgets.plan.${state}.caption`),
    });
}

export function listPlanCards(days: TimelineDay[], planData: PlanData): CardContent[] {
    const { entitlement, isEntitled, activePlan, units } = planData;
    const lockedCard = createLockedPlanCard(planData);
    return days.map(({ date, startMs }) =>
        isEntitled && getEntitlementStatus(entitlement, startMs) === 'active'
            ? createPlanCard(activePlan && createPlanSchedule(activePlan, date, null), units)
            : lockedCard,
    );
}
