import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeeklyVolume } from '@/domain/plan';
import { useSettings } from '@/hooks/use-settings';
import { formatDistanceList } from '@/locale/measurements';

import { BarChart } from '../charts/bar-chart';

export function VolumeChart({
    volumes,
    highlightedWeek,
}: {
    volumes: WeeklyVolume[];
    highlightedWeek: number;
}): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const distancesM = volumes.map(({ distanceM }) => distanceM);

    return (
        <BarChart
            values={distancesM}
            highlightedIndex={highlightedWeek - 1}
            height={48}
            label={t('plans.volumeChartLabel', {
                distances: formatDistanceList(distancesM, units),
            })}
        />
    );
}
