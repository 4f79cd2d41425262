import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { formatMeasurement, type Measurement } from '@/locale/measurements';
import type { ColorName } from '@/theme/colors';

import { Column, Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { Card } from './card';

/** The longest word of a label must fit half of a 320 pt screen. */
const MAX_CAPTION_SCALE = 1.6;

export interface MetricProps {
    label: string;
    measurement: Measurement;
    variant?: 'subheading' | 'heading' | 'number' | 'numberLarge';
    color?: ColorName;
}

export function Metric({
    label,
    measurement,
    variant = 'number',
    color,
}: MetricProps): ReactElement {
    return (
        <Column accessible role="group" aria-label={`${label}: ${formatMeasurement(measurement)}`}>
            <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
                {measurement.value}
                {measurement.unit !== undefined && (
                    <Text
                        variant="captionStrong"
                        color="textMuted"
                        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
                        style={styles.unit}
                    >
                        {` ${measurement.unit}`}
                    </Text>
                )}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
                {label}
            </Text>
        </Column>
    );
}

/** Spreads metrics across a card, and wraps them at large text sizes. */
export function MetricRow({ children }: { children: ReactNode }): ReactElement {
    return (
        <Row gap={3} justify="space-between" style={styles.row}>
            {children}
        </Row>
    );
}

/** A metric on a card that fills a `Grid` cell. */
export function MetricCard(props: MetricProps): ReactElement {
    return (
        <Card style={styles.card}>
            <Metric {...props} />
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexWrap: 'wrap' },
    unit: { letterSpacing: 0 },
    card: {
        flexGrow: 1,
        paddingVertical: theme.getSpacing(3.5),
        paddingRight: theme.getSpacing(2),
    },
}));
