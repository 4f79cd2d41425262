import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VolumeChart } from '@/components/plan/volume-chart';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { computeWeeklyVolumes, generatePlanWorkouts, getGoalDate } from '@/domain/plan';
import type { PlanInput } from '@/domain/schema';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { formatShortDate } from '@/locale/dates';
import { describeTotalDistance, formatMeasurement } from '@/locale/measurements';

export function PlanPreview({ input }: { input: PlanInput }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const today = useToday();
    const days = generatePlanWorkouts(input);
    const volumes = computeWeeklyVolumes(days);
    const peak = volumes.reduce((a, b) => (b.distanceM > a.distanceM ? b : a));

    return (
        <Column gap={2}>
            <VolumeChart volumes={volumes} highlightedWeek={peak.week} />
            <Text variant="caption" color="textMuted">
                {t('plans.setup.preview', {
                    distance: formatMeasurement(describeTotalDistance(peak.distanceM, units)),
                    week: peak.week,
                    date: formatShortDate(getGoalDate(input), today),
                })}
            </Text>
            {input.startDate < today && (
                <Text variant="caption" color="accentText">
                    {t('plans.setup.lateStart', {
                        week: days.find(({ date }) => date === today)?.week,
                    })}
                </Text>
            )}
        </Column>
    );
}
