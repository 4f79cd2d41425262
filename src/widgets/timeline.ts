import { addDays, type LocalDate, resolveLocalTimeMs } from '@/domain/dates';
import { i18n } from '@/locale';

import type { WidgetAccountData } from './account-data';
import {
    type Cards,
    createMessageCard,
    type TimelineDay,
    type TimelineEntry,
    type WidgetTimeline,
} from './content';
import { listLatestCards } from './latest-card';
import { listPlanCards } from './plan-card';
import { listStepsCards } from './steps-card';
import { listVerseContents } from './verse-content';
import { listWeekCards } from './week-card';

export const TIMELINE_DAY_COUNT = 30;

export interface TimelineInput {
    today: LocalDate;
    timeZone: { getUtcOffsetMin(timeMs: number): number };
    /** `null` while signed out. */
    account: WidgetAccountData | null;
}

/** Reuses the last result while the arguments have the same JSON. */
function memoizeLastCall<Args extends unknown[], Result>(
    computeResult: (...args: Args) => Result,
): (...args: Args) => Result {
    let lastCall: { argsJson: string; result: Result } | undefined;
    return (...args) => {
        const argsJson = JSON.stringify(args);
        if (lastCall?.argsJson !== argsJson)
            lastCall = { argsJson, result: computeResult(...args) };
        return lastCall.result;
    };
}

function listDays({ today, timeZone }: TimelineInput): TimelineDay[] {
    return Array.from({ length: TIMELINE_DAY_COUNT + 1 }, (_, dayIndex) => {
        const date = addDays(today, dayIndex);
        return { date, startMs: resolveLocalTimeMs(date, 0, timeZone) };
    });
}

function createMessageCards(title: string, getCaption: (kind: keyof Cards) => string): Cards {
    const fields = { path: '/', title };
    return {
        plan: createMessageCard({ ...fields, icon: 'plan', caption: getCaption('plan') }),
        week: createMessageCard({ ...fields, icon: 'week', caption: getCaption('week') }),
        steps: createMessageCard({ ...fields, icon: 'steps', caption: getCaption('steps') }),
        latest: createMessageCard({ ...fields, icon: 'run', caption: getCaption('latest') }),
    };
}

function listSignedOutCards(days: TimelineDay[]): Cards[] {
    const cards = createMessageCards(i18n.t('widgets.signedOut.title'), (kind) =>
        i18n.t(`widgets.signedOut.${kind}`),
    );
    return days.map(() => cards);
}

function createExpiredEntry(entry: TimelineEntry): TimelineEntry {
    const caption = i18n.t('widgets.expired.caption');
    return {
        ...entry,
        ...createMessageCards(i18n.t('widgets.expired.title'), () => caption),
        verse: { ...entry.verse, heading: i18n.t('widgets.expired.verse'), isLong: false },
    };
}

/** Keeps the content of each widget between builds, and recomputes it if its own inputs change. */
export class TimelineBuilder {
    private readonly listVerseContents = memoizeLastCall(listVerseContents);
    private readonly listPlanCards = memoizeLastCall(listPlanCards);
    private readonly listWeekCards = memoizeLastCall(listWeekCards);
    private readonly listStepsCards = memoizeLastCall(listStepsCards);
    private readonly listLatestCards = memoizeLastCall(listLatestCards);

    /**
     * One entry for each of `TIMELINE_DAY_COUNT` days from `today`, then one that asks for a
     * launch, because iOS shows the last entry indefinitely.
     */
    buildTimeline(input: TimelineInput): WidgetTimeline {
        const days = listDays(input);
        const verses = this.listVerseContents(days);
        const cards = input.account
            ? this.listCards(days, input.account)
            : listSignedOutCards(days);

        return days.map((day, index) => {
            const entry = { ...day, ...cards[index], verse: verses[index] };
            return index < TIMELINE_DAY_COUNT ? entry : createExpiredEntry(entry);
        });
    }

    private listCards(days: TimelineDay[], account: WidgetAccountData): Cards[] {
        const { entitlement, isEntitled, activePlan, units, firstWeekday } = account;
        const planCards = this.listPlanCards(days, { entitlement, isEntitled, activePlan, units });
        const weekCards = this.listWeekCards(days, account.recentWorkouts, units, firstWeekday);
        const stepsCards = this.listStepsCards(days, account.stepReading, account.healthStoreName);
        const latestCards = this.listLatestCards(days, account.latestWorkout, units);

        return days.map((_, index) => ({
            plan: planCards[index],
            week: weekCards[index],
            steps: stepsCards[index],
            latest: latestCards[index],
        }));
    }
}
