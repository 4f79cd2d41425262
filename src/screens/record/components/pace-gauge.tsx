import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { Segment } from '@/domain/schema';
import { VALUE_PLACEHOLDER } from '@/domain/units';
import { useRecording } from '@/hooks/use-recorder';

/** The target band spans these percentages of the gauge. */
const BAND_START = 33;
const BAND_END = 67;
const STATUS_COLORS = { slow: 'warning', onTarget: 'success', fast: 'warning' } as const;
const STATUSES = ['slow', 'onTarget', 'fast'] as const;

function getNeedlePercentage(
    { targetLowSecPerKm, targetHighSecPerKm }: Segment,
    paceSecPerKm: number,
): number {
    const percentage = scaleLinear(
        [targetHighSecPerKm, targetLowSecPerKm],
        [BAND_START, BAND_END],
    )(paceSecPerKm);
    return Math.min(98, Math.max(2, Math.round(percentage)));
}

export function PaceGauge({ segment }: { segment: Segment }): ReactElement {
    const { t } = useTranslation();
    const paceStatus = useRecording(({ guidance }) => guidance?.paceStatus);
    const needlePercentage = useRecording(({ guidance }) =>
        guidance?.paceSecPerKm ? getNeedlePercentage(segment, guidance.paceSecPerKm) : null,
    );
    const label = t('coaching.live.gaugeLabel', {
        status: paceStatus ? t(`coaching.live.paceStatus.${paceStatus}`) : VALUE_PLACEHOLDER,
    });

    return (
        <Column accessible role="img" aria-label={label} gap={3} style={styles.gauge}>
            <View style={styles.track}>
                <View style={styles.band} />
                {needlePercentage !== null && (
                    <View style={[styles.needle, { left: `${needlePercentage}%` }]} />
                )}
            </View>
            <Row justify="space-between">
                {STATUSES.map((status) => (
                    <Text
                        key={status}
                        variant={status === paceStatus ? 'captionStrong' : 'caption'}
                        color={status === paceStatus ? STATUS_COLORS[status] : 'textMuted'}
                        maxFontSizeMultiplier={1.4}
                    >
                        {t(`coaching.live.paceStatus.${status}`)}
                    </Text>
                ))}
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    gauge: { paddingHorizontal: theme.getSpacing(6), paddingTop: theme.getSpacing(2) },
    track: {
        height: theme.getSpacing(3),
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surfaceRaised,
    },
    band: {
        flex: 1,
        marginLeft: `${BAND_START}%`,
        width: `${BAND_END - BAND_START}%`,
        backgroundColor: theme.colors.success,
    },
    needle: {
        position: 'absolute',
        width: theme.getSpacing(3.5),
        height: theme.getSpacing(8),
        marginLeft: theme.getSpacing(-1.75),
        borderWidth: 3,
        borderColor: theme.colors.background,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.text,
    },
}));
