import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/card';
import { SegmentChart } from '@/components/plan/segment-chart';
import { IconCircle } from '@/components/primitives/icon-circle';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { Sport } from '@/domain/schema';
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
import type { Recording } from '@/recording';

export interface GuidanceProps {
    guidance: NonNullable<Recording['guidance']>;
}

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

export function SegmentCard({ guidance, sport }: GuidanceProps & { sport: Sport }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const { segments, segmentIndex, remainingSec, remainingM } = guidance;
    const segment = segments.at(segmentIndex);
    if (!segment) return <CompletionCard />;

    const name = getSegmentName(segments, segmentIndex, sport);
    const nextSegment = segments.at(segmentIndex + 1);
    const remaining =
        remainingM === null
            ? describeDuration(remainingSec ?? 0)
            : describeDistance(remainingM, units);

    return (
        <Card fill="accent">
            <Row gap={2}>
                <Column isFlexible>
                    <Text variant="captionStrong" color="onAccent">
                        {sport === 'ride' ? joinDetails([name, formatEffort(segment)]) : name}
                    </Text>
                    <Text variant="heading" color="onAccent">
                        {formatTargetRange(segment, sport, units)}
                    </Text>
                    <Text variant="caption" color="onAccent">
                        {nextSegment
                            ? t('coaching.live.next', {
                                  name: getSegmentName(segments, segmentIndex + 1, sport),
                                  length: formatSegmentLength(nextSegment, units),
                              })
                            : t('coaching.live.last')}
                    </Text>
                </Column>
                <Text
                    aria-label={t('coaching.live.remaining', {
                        value: formatMeasurement(remaining),
                    })}
                    variant="numberLarge"
                    color="onAccent"
                >
                    {remaining.value}
                    <Text variant="captionStrong" color="onAccent">
                        {remaining.unit}
                    </Text>
                </Text>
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
