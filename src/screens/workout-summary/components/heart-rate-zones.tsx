import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '@/components/primitives/pressable';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { computeHeartRateZoneSeconds, type TrackAnalysis } from '@/domain/track';
import { formatDuration } from '@/domain/units';
import { useMaxHr } from '@/hooks/use-settings';
import type { ColorName } from '@/theme/colors';

const ZONES = [
    { name: 'recovery', color: 'info' },
    { name: 'easy', color: 'success' },
    { name: 'steady', color: 'accent' },
    { name: 'hard', color: 'warning' },
    { name: 'maximum', color: 'danger' },
] as const;

/** A zone's name, bar and time share one line. */
const MAX_FONT_SCALE = 1.3;

export function HeartRateZones({ analysis }: { analysis: TrackAnalysis }): ReactElement {
    const { t } = useTranslation();
    const maxHr = useMaxHr();
    const durationsSec = useMemo(
        () => computeHeartRateZoneSeconds(analysis, maxHr),
        [analysis, maxHr],
    );
    const longestSec = Math.max(...durationsSec);

    return (
        <Column gap={2} style={styles.container}>
            {ZONES.map(({ name, color }, index) => {
                const zone = { number: index + 1, name: t(`summary.zones.name.${name}`) };
                const duration = formatDuration(durationsSec[index]);
                return (
                    <Row
                        key={name}
                        accessible
                        role="group"
                        aria-label={t('summary.zones.label', { ...zone, duration })}
                        gap={2}
                    >
                        <Text
                            variant="caption"
                            color="textMuted"
                            maxFontSizeMultiplier={MAX_FONT_SCALE}
                            style={styles.name}
                        >
                            {t('summary.zones.title', zone)}
                        </Text>
                        <Column isFlexible>
                            <View
                                style={[
                                    styles.bar(color),
                                    { width: `${(100 * durationsSec[index]) / longestSec}%` },
                                ]}
                            />
                        </Column>
                        <Text
                            variant="captionStrong"
                            align="right"
                            maxFontSizeMultiplier={MAX_FONT_SCALE}
                            style={styles.duration}
                        >
                            {duration}
                        </Text>
                    </Row>
                );
            })}
            <Pressable
                onPress={() => router.navigate('/settings/max-heart-rate')}
                style={styles.link}
            >
                <Text variant="caption" color="textMuted">
                    {t('summary.zones.basis', { maxHr })}{' '}
                    <Text variant="captionStrong" color="accentText">
                        {t('summary.zones.change')}
                    </Text>
                </Text>
            </Pressable>
        </Column>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    container: { paddingTop: theme.getSpacing(2) },
    name: { width: theme.getSpacing(21) * Math.min(runtime.fontScale, MAX_FONT_SCALE) },
    bar: (color: ColorName) => ({
        minWidth: theme.getSpacing(2),
        height: theme.getSpacing(2),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[color],
    }),
    duration: { minWidth: theme.getSpacing(14), fontVariant: ['tabular-nums'] },
    link: {
        minHeight: theme.size.touchTarget,
        justifyContent: 'center',
        paddingVertical: theme.getSpacing(3),
        marginVertical: theme.getSpacing(-2),
    },
}));
