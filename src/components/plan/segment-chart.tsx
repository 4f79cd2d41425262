import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EFFORT_INTENSITIES, estimateSegment } from '@/domain/plan';
import type { Segment } from '@/domain/schema';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/colors-context';

import { Row } from '../primitives/stack';

interface SegmentChartProps {
    segments: Segment[];
    /** The height of the hardest possible effort. */
    height: number;
    color: ColorName;
    /** Without it, the hardest segments are highlighted. */
    highlightedIndex?: number;
}

/** One block for each segment: its width is the duration and its height is the effort. */
export function SegmentChart({
    segments,
    height,
    color,
    highlightedIndex,
}: SegmentChartProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const maxFraction = Math.max(...segments.map(({ effort }) => EFFORT_INTENSITIES[effort]));

    return (
        <Row
            accessible
            role="img"
            aria-label={t('plans.segmentChartLabel', { count: segments.length })}
            gap={segments.length > 15 ? 0.5 : 0.75}
            align="flex-end"
        >
            {segments.map((segment, index) => {
                const fraction = EFFORT_INTENSITIES[segment.effort];
                const isHighlighted =
                    highlightedIndex === undefined
                        ? fraction === maxFraction
                        : index === highlightedIndex;
                return (
                    <View
                        key={index}
                        style={[
                            styles.block,
                            {
                                flexGrow: estimateSegment(segment).durationSec,
                                height: height * fraction,
                                opacity: isHighlighted ? 1 : 0.25,
                                backgroundColor: colors[color],
                            },
                        ]}
                    />
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    block: { flexBasis: 2, borderRadius: theme.radius.small },
}));
