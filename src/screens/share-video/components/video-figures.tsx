import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/primitives/stack';
import { computeSpeedMps } from '@/domain/units';
import {
    describeDistance,
    describeDuration,
    describeElevation,
    describeHeartRate,
    describePaceOrSpeed,
    getSpeedMetric,
    type Measurement,
} from '@/locale/measurements';

import type { VideoContent } from '../video-content';
import { VideoText } from './video-text';

function Figure({
    label,
    weight = 1,
    measurement: { value, unit = '' },
}: {
    label: string;
    /** Columns have fixed shares of the row, so that they do not move while the values count up. */
    weight?: number;
    measurement: Measurement;
}): ReactElement {
    return (
        <Column style={{ flex: weight }}>
            <VideoText variant="number" style={styles.figure}>
                {value}
            </VideoText>
            <VideoText variant="axisLabel">{`${label} ${unit}`}</VideoText>
        </Column>
    );
}

/** The totals count up with `fraction`. A workout without GPS shows its time as the main figure. */
export function VideoFigures({
    content: { workout, units, showsHeartRate },
    fraction,
}: {
    content: VideoContent;
    fraction: number;
}): ReactElement {
    const { t } = useTranslation();
    const speedMps = computeSpeedMps(workout.distanceM, workout.movingSec);
    const mainFigure = speedMps
        ? describeDistance(workout.distanceM * fraction, units)
        : describeDuration(workout.durationSec * fraction);

    return (
        <Column>
            <VideoText variant="numberDisplay">
                {mainFigure.value}
                <VideoText variant="heading">{mainFigure.unit && ` ${mainFigure.unit}`}</VideoText>
            </VideoText>
            <Row>
                {speedMps !== null && (
                    <>
                        <Figure
                            label={t('workout.metric.time')}
                            weight={1.5}
                            measurement={describeDuration(workout.movingSec * fraction)}
                        />
                        <Figure
                            label={t(`workout.metric.${getSpeedMetric(workout.type)}`)}
                            weight={1.2}
                            measurement={describePaceOrSpeed(speedMps, workout.type, units)}
                        />
                        <Figure
                            label={t('community.feed.climb')}
                            measurement={describeElevation(workout.elevGainM * fraction, units)}
                        />
                    </>
                )}
                {showsHeartRate && workout.avgHr !== null && (
                    <Figure
                        label={t('summary.splits.heartRate')}
                        measurement={describeHeartRate(workout.avgHr)}
                    />
                )}
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({
    figure: { fontSize: 20, lineHeight: 26 },
});
