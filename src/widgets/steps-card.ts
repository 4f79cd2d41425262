import { formatLocalTime, getLocalDate, type LocalDate } from '@/domain/dates';
import { formatNumber, VALUE_PLACEHOLDER } from '@/domain/units';
import { i18n } from '@/locale';

import type { WidgetAccountData } from './account-data';
import { type CardContent, createCard, createDeepLink, createMessageCard } from './content';

export function createStepsCard(
    { stepReading, healthStoreName }: WidgetAccountData,
    date: LocalDate,
): CardContent {
    const label = i18n.t('home.steps.label');
    if (stepReading && stepReading.status !== 'counted') {
        const storeName = i18n.t(`home.healthStore.${healthStoreName}`);
        const caption = i18n.t(`widgets.steps.${stepReading.status}`, { storeName });
        return createMessageCard({ path: '/', icon: 'steps', title: label, caption });
    }

    const fields = { url: createDeepLink('/'), icon: 'steps', caption: label } as const;
    if (!stepReading || getLocalDate(stepReading.readAtMs, stepReading.utcOffsetMin) !== date) {
        return createCard({
            ...fields,
            overline: i18n.t('widgets.steps.unread'),
            headline: { value: VALUE_PLACEHOLDER },
        });
    }
    const time = formatLocalTime(stepReading.readAtMs, stepReading.utcOffsetMin);
    return createCard({
        ...fields,
        overline: i18n.t('widgets.steps.readAt', { time }),
        headline: { value: formatNumber(stepReading.stepCount) },
    });
}
