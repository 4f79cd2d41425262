import { formatLocalDate } from '@/domain/dates';
import { getStartableSession, type PlanSchedule } from '@/domain/plan-schedule';
import type { Units } from '@/domain/schema';
import { i18n } from '@/locale';
import { joinDetails } from '@/locale/measurements';
import { getSessionTitle, getTemplateName } from '@/locale/plan-sessions';
import { formatSessionSummary } from '@/locale/plan-summaries';

export interface PlanCardText {
    overline?: string;
    title: string;
    description?: string;
}

/** For a day on which there is nothing left to start. */
function getIdleTitle({ plan, days, today }: PlanSchedule, units: Units): string {
    if (today < days[0].date)
        return i18n.t('plans.home.startsOn', {
            date: formatLocalDate(days[0].date, 'dddd, MMM D'),
        });

    const day = days.find(({ date }) => date === today);
    if (!day || day.status === 'scheduled') return i18n.t('plans.home.rest');
    return `${i18n.t(`plans.status.${day.status}`)}: ${getSessionTitle(day, plan.sport, units)}`;
}

export function getPlanCardText(schedule: PlanSchedule | null, units: Units): PlanCardText {
    if (!schedule)
        return {
            title: i18n.t('plans.home.browse'),
            description: i18n.t('plans.home.browseDescription'),
        };

    const { plan, currentWeek: week, weekCount, nextSession } = schedule;
    const name = getTemplateName(plan.templateKey);
    if (schedule.isFrozen && !schedule.isComplete)
        return {
            overline: name,
            title: i18n.t('plans.home.frozen'),
            description: i18n.t(
                plan.hasRaceDate
                    ? 'plans.home.frozenRaceDescription'
                    : 'plans.home.frozenDescription',
            ),
        };
    if (schedule.isComplete)
        return {
            overline: name,
            title: i18n.t(schedule.isGoalDone ? 'plans.completion.title' : 'plans.home.ended'),
            description: i18n.t('plans.home.completeDescription'),
        };

    const overline = joinDetails([name, i18n.t('plans.weekOfTotal', { week, weekCount })]);
    if (!nextSession) return { overline, title: getIdleTitle(schedule, units) };

    const title = getSessionTitle(nextSession, plan.sport, units);
    if (getStartableSession(schedule))
        return {
            overline,
            title,
            description: formatSessionSummary(nextSession, plan.sport, units),
        };

    const date = formatLocalDate(nextSession.date, 'ddd, MMM D');
    return {
        overline,
        title: getIdleTitle(schedule, units),
        description: i18n.t('plans.home.next', { title, date }),
    };
}
