import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Workout } from '@/domain/schema';
import { createChartSeries, type TrackAnalysis } from '@/domain/track';
import { computeSpeedMps } from '@/domain/units';
import { useSettings } from '@/hooks/use-settings';
import {
    describeElevation,
    describeHeartRate,
    describePaceOrSpeed,
    formatMeasurement,
    getSpeedMetric,
} from '@/locale/measurements';

import { ChartCard } from './chart-card';
import { HeartRateZones } from './heart-rate-zones';

const MAX_SAMPLE_COUNT = 120;

export function TrackCharts({
    workout,
    analysis,
}: {
    workout: Workout;
    analysis: TrackAnalysis;
}): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const samples = useMemo(() => createChartSeries(analysis, MAX_SAMPLE_COUNT), [analysis]);
    const avgSpeedMps = computeSpeedMps(workout.distanceM, workout.movingSec);

    return (
        <>
            <ChartCard
                title={t('workout.metric.heartRate')}
                caption={t('summary.chart.heartRate', {
                    average: workout.avgHr,
                    maximum: workout.maxHr,
                })}
                samples={samples}
                field="hr"
                color="danger"
                minYSpan={30}
                describeValue={describeHeartRate}
            >
                <HeartRateZones analysis={analysis} />
            </ChartCard>
            {avgSpeedMps !== null && (
                <>
                    <ChartCard
                        title={t(`workout.metric.${getSpeedMetric(workout.type)}`)}
                        caption={t('summary.chart.average', {
                            average: formatMeasurement(
                                describePaceOrSpeed(avgSpeedMps, workout.type, units),
                            ),
                        })}
                        samples={samples}
                        field="speedMps"
                        color="accentText"
                        minYSpan={avgSpeedMps / 3}
                        describeValue={(speedMps) =>
                            describePaceOrSpeed(speedMps, workout.type, units)
                        }
                    />
                    <ChartCard
                        title={t('workout.metric.elevation')}
                        caption={t('summary.chart.elevation', {
                            gain: formatMeasurement(describeElevation(workout.elevGainM, units)),
                        })}
                        samples={samples}
                        field="altM"
                        color="success"
                        minYSpan={30}
                        describeValue={(altM) => describeElevation(altM, units)}
                    />
                </>
            )}
        </>
    );
}
