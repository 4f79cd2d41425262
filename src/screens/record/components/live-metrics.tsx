// Each metric selects its own formatted value, so a sample re-renders only those that it changes.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Grid } from '@/components/layout/grid';
import { MetricCard, type MetricProps } from '@/components/layout/metric';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { getDisplayedSpeedMps } from '@/domain/guidance';
import { getHeartRateZone, type WorkoutStats } from '@/domain/track';
import { VALUE_PLACEHOLDER } from '@/domain/units';
import { useHeartRateState } from '@/hooks/use-heart-rate';
import { useIsSmallPhone } from '@/hooks/use-is-small-phone';
import { useRecording } from '@/hooks/use-recorder';
import { useMaxHr, useSettings } from '@/hooks/use-settings';
import {
    describeDistance,
    describeDuration,
    describeElevation,
    describeHeartRate,
    describePaceOrSpeed,
    getSpeedMetric,
    type Measurement,
} from '@/locale/measurements';

/** At this type size, the dash of `VALUE_PLACEHOLDER` looks like a bar. */
const LARGE_PLACEHOLDERS = { pace: '-:--', speed: '-.-' };

/** The current pace or speed; while paused, the average. */
export function MainMetric(): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const isSmallPhone = useIsSmallPhone();
    const { type, isPaused, value, unit } = useRecording((recording) => {
        const isPaused = recording.status === 'paused';
        const speedMps = getDisplayedSpeedMps(recording, isPaused);
        return {
            type: recording.type,
            isPaused,
            ...describePaceOrSpeed(speedMps, recording.type, units),
        };
    });
    const metric = getSpeedMetric(type);
    const label = `${t(`workout.${isPaused ? 'average' : 'metric'}.${metric}`)} ${unit}`;
    const hasValue = value !== VALUE_PLACEHOLDER;

    return (
        <Column accessible role="group" aria-label={`${label}: ${value}`} style={styles.mainMetric}>
            <Text
                variant={isSmallPhone ? 'numberLiveCompact' : 'numberLive'}
                color={hasValue && !isPaused ? 'text' : 'textMuted'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {hasValue ? value : LARGE_PLACEHOLDERS[metric]}
            </Text>
            <Text color="textMuted" align="center">
                {label}
            </Text>
        </Column>
    );
}

function LiveMetricCard(props: MetricProps): ReactElement {
    const isSmallPhone = useIsSmallPhone();

    return <MetricCard variant={isSmallPhone ? 'number' : 'numberLarge'} {...props} />;
}

interface StatCardProps {
    label: string;
    describeStat(stats: WorkoutStats): Measurement;
}

function StatCard({ label, describeStat }: StatCardProps): ReactElement {
    const measurement = useRecording(({ stats }) => describeStat(stats));

    return <LiveMetricCard label={label} measurement={measurement} />;
}

function HeartRateCard(): ReactElement {
    const { t } = useTranslation();
    const maxHr = useMaxHr();
    const { bpm } = useHeartRateState();

    return (
        <LiveMetricCard
            label={
                bpm === null
                    ? t('workout.metric.heartRate')
                    : t('record.heartRateZone', { zone: getHeartRateZone(bpm, maxHr) })
            }
            measurement={describeHeartRate(bpm)}
        />
    );
}

export function MetricGrid(): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();

    return (
        <Grid columnCount={2}>
            <StatCard
                label={t('workout.metric.distance')}
                describeStat={({ distanceM }) => describeDistance(distanceM, units)}
            />
            <StatCard
                label={t('workout.metric.time')}
                describeStat={({ durationSec }) => describeDuration(durationSec)}
            />
            <HeartRateCard />
            <StatCard
                label={t('workout.metric.elevationGain')}
                describeStat={({ elevGainM }) => describeElevation(elevGainM, units)}
            />
        </Grid>
    );
}

const styles = StyleSheet.create((theme) => ({
    mainMetric: { paddingBottom: theme.getSpacing(3) },
}));
