import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import type { Split, WorkoutType } from '@/domain/schema';
import { useEntryProgress } from '@/hooks/use-entry-progress';
import { getSpeedMetric } from '@/locale/measurements';

import { Card } from '../layout/card';
import { SectionHeader } from '../layout/section-header';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { createSplitRows } from './split-rows';

const BAR_ANIMATION_MS = 500;
const COLUMN_WIDTHS = { name: 42, speed: 50, elevation: 44, heartRate: 36 };

interface CellProps {
    column: keyof typeof COLUMN_WIDTHS;
    isHeader?: boolean;
    children: string;
}

/** The columns have fixed widths, so a cell shrinks its text to fit. */
function Cell({ column, isHeader = false, children }: CellProps): ReactElement {
    const bodyVariant = column === 'speed' ? 'bodyStrong' : 'body';

    return (
        <Text
            variant={isHeader ? 'caption' : bodyVariant}
            color={isHeader ? 'textMuted' : 'text'}
            align={column === 'name' || column === 'speed' ? 'left' : 'right'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.25}
            style={{ width: COLUMN_WIDTHS[column], fontVariant: ['tabular-nums'] }}
        >
            {children}
        </Text>
    );
}

function SpeedBar({ fraction, isFastest }: { fraction: number; isFastest: boolean }): ReactElement {
    const progress = useEntryProgress(BAR_ANIMATION_MS);
    const widthStyle = useAnimatedStyle(() => ({ width: `${100 * fraction * progress.get()}%` }));

    return (
        <View style={styles.barColumn}>
            <Animated.View style={widthStyle}>
                <View style={[styles.bar, isFastest && styles.fastestBar]} />
            </Animated.View>
        </View>
    );
}

export function SplitTable({
    splits,
    type,
}: {
    splits: Split[];
    type: WorkoutType;
}): ReactElement | null {
    const { t } = useTranslation();
    if (splits.length === 0) return null;
    const hasHeartRate = splits.some(({ avgHr }) => avgHr !== null);

    return (
        <Card>
            <SectionHeader title={t('summary.splits.title')} />
            <Row aria-hidden gap={1.5}>
                <Cell isHeader column="name">
                    {t(`summary.splits.unit.${splits[0].unit}`)}
                </Cell>
                <Cell isHeader column="speed">
                    {t(`workout.metric.${getSpeedMetric(type)}`)}
                </Cell>
                <View style={styles.barColumn} />
                <Cell isHeader column="elevation">
                    {t('summary.splits.elevation')}
                </Cell>
                {hasHeartRate && (
                    <Cell isHeader column="heartRate">
                        {t('summary.splits.heartRate')}
                    </Cell>
                )}
            </Row>
            {createSplitRows(splits, type).map((row, index) => (
                <Row key={index} accessible role="group" aria-label={row.label} gap={1.5}>
                    <Cell column="name">{row.name}</Cell>
                    <Cell column="speed">{row.speed}</Cell>
                    <SpeedBar fraction={row.barFraction} isFastest={row.isFastest} />
                    <Cell column="elevation">{row.elevation}</Cell>
                    {hasHeartRate && <Cell column="heartRate">{row.heartRate}</Cell>}
                </Row>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    barColumn: { flex: 1 },
    bar: {
        height: theme.getSpacing(3.5),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.border,
    },
    fastestBar: { backgroundColor: theme.colors.accent },
}));
