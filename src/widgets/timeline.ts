import { addDays, getWeekStartDate, type LocalDate, resolveLocalTimeMs } from '@/domain/dates';
import { createPlanSchedule } from '@/domain/plan-schedule';
import { getEntitlementStatus } from '@/domain/plan-state';
import { getVerseForDate } from '@/domain/verse';
import { i18n } from '@/locale';

import type { WidgetAccountData } from './account-data';
import {
    type CardContent,
    createDeepLink,
    createMessageCard,
    type TimelineEntry,
    type VerseContent,
    type WidgetTimeline,
} from './content';
import { createLatestCard } from './latest-card';
import { createLockedPlanCard, createPlanCard } from './plan-card';
import { createStepsCard } from './steps-card';
import { createWeekCard } from './week-card';

export const TIMELINE_DAY_COUNT = 30;
const MAX_SHORT_VERSE_LENGTH = 170;

type Cards = Omit<TimelineEntry, 'date' | 'startMs' | 'verse'>;

export interface TimelineInput {
    today: LocalDate;
    timeZone: { getUtcOffsetMin(timeMs: number): number };
    /** `null` while signed out. */
    account: WidgetAccountData | null;
}

function createVerseContent(date: LocalDate): VerseContent {
    const { text, reference } = getVerseForDate(date);
    return {
        url: createDeepLink('/verse'),
        heading: i18n.t('verse.title'),
        text,
        reference,
        isLong: text.length > MAX_SHORT_VERSE_LENGTH,
    };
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

function createCardFactory(
    account: WidgetAccountData | null,
): (date: LocalDate, startMs: number) => Cards {
    if (!account) {
        const cards = createMessageCards(i18n.t('widgets.signedOut.title'), (kind) =>
            i18n.t(`widgets.signedOut.${kind}`),
        );
        return () => cards;
    }
    const { entitlement, activePlan, units, firstWeekday } = account;
    const weekCards: Record<LocalDate, CardContent> = {};

    return (date, startMs) => {
        const isEntitled =
            account.isEntitled && getEntitlementStatus(entitlement, startMs) === 'active';
        const weekStartDate = getWeekStartDate(date, firstWeekday);
        weekCards[weekStartDate] ??= createWeekCard(account, weekStartDate);
        return {
            plan: isEntitled
                ? createPlanCard(activePlan && createPlanSchedule(activePlan, date, null), units)
                : createLockedPlanCard(account),
            week: weekCards[weekStartDate],
            steps: createStepsCard(account, date),
            latest: createLatestCard(account, date),
        };
    };
}

function createExpiredEntry(date: LocalDate, startMs: number): TimelineEntry {
    return {
        date,
        startMs,
        verse: {
            ...createVerseContent(date),
            heading: i18n.t('widgets.expired.verse'),
            isLong: false,
        },
        ...createMessageCards(i18n.t('widgets.expired.title'), () =>
            i18n.t('widgets.expired.caption'),
        ),
    };
}

/**
 * One entry for each of `TIMELINE_DAY_COUNT` days from `today`, then one that asks for a launch,
 * because iOS shows the last entry indefinitely.
 */
export function buildTimeline({ today, timeZone, account }: TimelineInput): WidgetTimeline {
    const createCards = createCardFactory(account);
    return Array.from({ length: TIMELINE_DAY_COUNT + 1 }, (_, dayIndex) => {
        const date = addDays(today, dayIndex);
        const startMs = resolveLocalTimeMs(date, 0, timeZone);
        if (dayIndex === TIMELINE_DAY_COUNT) return createExpiredEntry(date, startMs);
        return { date, startMs, verse: createVerseContent(date), ...createCards(date, startMs) };
    });
}
