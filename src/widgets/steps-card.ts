import { formatLocalTime, getLocalDate } from '@/domain/dates';
import { formatNumber, VALUE_PLACEHOLDER } from '@/domain/units';
import { i18n } from '@/locale';
import type { HealthService } from '@/services/health';

import type { StepReading } from './account-data';
import {
    type CardContent,
    createCard,
    createDeepLink,
    createMessageCard,
    type TimelineDay,
} from './content';

function createStepsCard(value: string, overline: string): CardContent {
    return createCard({
        url: createDeepLink('/'),
        icon: 'steps',
        overline,
        headline: { value },
        caption: i18n.t('home.steps.label'),
    });
}

export function listStepsCards(
    days: TimelineDay[],
    stepReading: StepReading | null,
    healthStoreName: HealthService['storeName'],
): CardContent[] {
    const unreadCard = createStepsCard(VALUE_PLACEHOLDER, i18n.t('widgets.steps.unread'));
    if (!stepReading) return days.map(() => unreadCard);

    if (stepReading.status !== 'counted') {
        const storeName = i18n.t(`home.healthStore.${healthStoreName}`);
        const messageCard = createMessageCard({
            path: '/',
            icon: 'steps',
            title: i18n.t('home.steps.label'),
            caption: i18n.t(`widgets.steps.${stepReading.status}`, { storeName }),
        });
        return days.map(() => messageCard);
    }

    const { stepCount, readAtMs, utcOffsetMin } = stepReading;
    const readDate = getLocalDate(readAtMs, utcOffsetMin);
    const time = formatLocalTime(readAtMs, utcOffsetMin);
    const countCard = createStepsCard(
        formatNumber(stepCount),
        i18n.t('widgets.steps.readAt', { time }),
    );
    return days.map(({ date }) => (date === readDate ? countCard : unreadCard));
}
