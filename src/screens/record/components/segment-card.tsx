import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/card';
import { SegmentChart } from '@/components/plan/segment-chart';
import { IconCircle } from '@/components/primitives/icon-circle';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { Segment, Sport } from '@/domain/schema';
import { useRecording } from '@/hooks/use-recorder';
import { useSettings } from '@/hooks/use-settings';
import {
    describeDistance,
    describeDuration,
    formatMeasurement,
    joinDetails,
} from '@/locale/measurements';
import {
    formatEffort,
    formatSegmentLength,
    formatTargetRange,
    getSegmentName,
} from '@/locale/plan-sessions';

/** A larger card would push the live pace off a small screen. */
const MAX_FONT_SCALE = 1.3;

function CompletionCard(): ReactElement {
    const { t } = useTranslation();

    return (
        <Card fill="accent">
            <Row gap={3}>
                <Column isFlexible>
                    <Text variant="heading" color="onAccent">
                        {t('coaching.live.complete')}
                    </Text>
                    <Text variant="caption" color="onAccent">
                        {t('coaching.live.completeHint')}
                    </Text>
                </Column>
                <IconCircle icon={Check} fill="onAccent" color="accent" />
            </Row>
        </Card>
    );
}

/** The time or the distance that is left of the current segment. */
function RemainingLength(): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const remaining = useRecording(({ guidance }) => {
        const remainingM = guidance?.remainingM ?? null;
        return remainingM === null
            ? describeDuration(guidance?.remainingSec ?? 0)
            : describeDistance(remainingM, units);
    });

    return (
        <Text
            aria-label={t('coaching.live.remaining', { value: formatMeasurement(remaining) })}
            variant="numberLarge"
            color="onAccent"
        >
            {remaining.value}
            <Text variant="captionStrong" color="onAccent">
                {remaining.unit}
            </Text>
        </Text>
    );
}

interface SegmentCardProps {
    segments: Segment[];
    /** `segments.length` after the last segment. */
    segmentIndex: number;
    sport: Sport;
}

export function SegmentCard({ segments, segmentIndex, sport }: SegmentCardProps): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const segment = segments.at(segmentIndex);
    if (!segment) return <CompletionCard />;

    const name = getSegmentName(segments, segmentIndex, sport);
    const nextSegment = segments.at(segmentIndex + 1);

    return (
        <Card fill="accent">
            <Row gap={2}>
                <Column isFlexible>
                    <Text
                        variant="captionStrong"
                        color="onAccent"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                    >
                        {sport === 'ride' ? joinDetails([name, formatEffort(segment)]) : name}
                    </Text>
                    <Text
                        variant="heading"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        color="onAccent"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                    >
                        {formatTargetRange(segment, sport, units)}
                    </Text>
                    <Text variant="caption" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                        {nextSegment
                            ? t('coaching.live.next', {
                                  name: getSegmentName(segments, segmentIndex + 1, sport),
                                  length: formatSegmentLength(nextSegment, units),
                              })
                            : t('coaching.live.last')}
                    </Text>
                </Column>
                <RemainingLength />
            </Row>
            {segments.length > 1 && (
                <SegmentChart
                    segments={segments}
                    height={26}
                    color="onAccent"
                    highlightedIndex={segmentIndex}
                />
            )}
        </Card>
    );
}
