import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Grid } from '@/components/layout/grid';
import { MetricCard } from '@/components/layout/metric';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { getDisplayedSpeedMps } from '@/domain/guidance';
import { getHeartRateZone } from '@/domain/track';
import { useHeartRateState } from '@/hooks/use-heart-rate';
import { useMaxHr, useSettings } from '@/hooks/use-settings';
import {
    describeDistance,
    describeDuration,
    describeElevation,
    describeHeartRate,
    describePaceOrSpeed,
    getSpeedMetric,
} from '@/locale/measurements';
import type { Recording } from '@/recording';

/** The current pace or speed; while paused, the average. */
export function MainMetric({ recording }: { recording: Recording }): ReactElement {
    const { type, status } = recording;
    const { t } = useTranslation();
    const { units } = useSettings();
    const isPaused = status === 'paused';
    const speedMps = getDisplayedSpeedMps(recording, isPaused);
    const { value, unit } = describePaceOrSpeed(speedMps, type, units);
    const label = `${t(`workout.${isPaused ? 'average' : 'metric'}.${getSpeedMetric(type)}`)} ${unit}`;

    return (
        <Column accessible role="group" aria-label={`${label}: ${value}`} style={styles.mainMetric}>
            <Text
                variant="numberLive"
                color={isPaused || speedMps === null ? 'textMuted' : 'text'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {value}
            </Text>
            <Text color="textMuted" align="center">
                {label}
            </Text>
        </Column>
    );
}

export function MetricGrid({ recording }: { recording: Recording }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const maxHr = useMaxHr();
    const { bpm } = useHeartRateState();
    const { distanceM, durationSec, elevGainM } = recording.stats;

    return (
        <Grid columnCount={2}>
            <MetricCard
                variant="numberLarge"
                label={t('workout.metric.distance')}
                measurement={describeDistance(distanceM, units)}
            />
            <MetricCard
                variant="numberLarge"
                label={t('workout.metric.time')}
                measurement={describeDuration(durationSec)}
            />
            <MetricCard
                variant="numberLarge"
                label={
                    bpm === null
                        ? t('workout.metric.heartRate')
                        : t('record.heartRateZone', { zone: getHeartRateZone(bpm, maxHr) })
                }
                measurement={describeHeartRate(bpm)}
            />
            <MetricCard
                variant="numberLarge"
                label={t('workout.metric.elevationGain')}
                measurement={describeElevation(elevGainM, units)}
            />
        </Grid>
    );
}

const styles = StyleSheet.create((theme) => ({
    mainMetric: { paddingBottom: theme.getSpacing(3) },
}));
