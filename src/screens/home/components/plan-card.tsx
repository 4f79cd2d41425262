import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/layout/card';
import { SegmentChart } from '@/components/plan/segment-chart';
import { Icon } from '@/components/primitives/icon';
import { IconCircle } from '@/components/primitives/icon-circle';
import { Pressable } from '@/components/primitives/pressable';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { getStartableSession } from '@/domain/plan-schedule';
import { usePlanSchedule } from '@/hooks/use-plan';
import { useSettings } from '@/hooks/use-settings';

import { getPlanCardText, type PlanCardText } from '../plan-card-text';

const START_BUTTON_DIAMETER = 52;

function CardText({
    overline,
    title,
    description,
    children,
}: PlanCardText & { children: ReactNode }): ReactElement {
    return (
        <Row gap={3}>
            <Column isFlexible>
                {overline !== undefined && (
                    <Text variant="captionStrong" color="onAccent">
                        {overline}
                    </Text>
                )}
                <Text variant="heading" color="onAccent">
                    {title}
                </Text>
                {description !== undefined && (
                    <Text variant="caption" color="onAccent">
                        {description}
                    </Text>
                )}
            </Column>
            {children}
        </Row>
    );
}

export function PlanCard(): ReactElement {
    const { t } = useTranslation();
    const schedule = usePlanSchedule();
    const text = getPlanCardText(schedule, useSettings().units);
    const session = schedule && getStartableSession(schedule);

    if (!session) {
        return (
            <Pressable onPress={() => router.navigate('/plan')}>
                <Card fill="accent">
                    <CardText {...text}>
                        <Icon icon={ArrowRight} color="onAccent" size={24} />
                    </CardText>
                </Card>
            </Pressable>
        );
    }

    return (
        <View>
            <Pressable onPress={() => router.navigate(`/plan-day/${session.id}`)}>
                <Card fill="accent">
                    <CardText {...text}>
                        <View style={styles.startButtonSpace} />
                    </CardText>
                    <SegmentChart segments={session.segments} height={30} color="onAccent" />
                </Card>
            </Pressable>
            <Pressable
                aria-label={t('plans.home.start')}
                onPress={() => router.navigate('/record')}
                style={styles.startButton}
            >
                <IconCircle
                    icon={Play}
                    diameter={START_BUTTON_DIAMETER}
                    fill="onAccent"
                    color="accent"
                    isFilled
                />
            </Pressable>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    startButtonSpace: { width: START_BUTTON_DIAMETER },
    startButton: { position: 'absolute', top: theme.getSpacing(6), right: theme.getSpacing(5) },
}));
