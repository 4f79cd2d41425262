import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { listVisibilityChoices, VISIBILITY_ICONS } from '@/components/workout/visibility';
import { formatLocalTime } from '@/domain/dates';
import type { Workout } from '@/domain/schema';
import { useToday } from '@/hooks/use-today';
import { useUpdateWorkoutMutation } from '@/hooks/use-workouts';
import { formatRelativeDate } from '@/locale/dates';
import { joinDetails } from '@/locale/measurements';

function VisibilityButton({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const { mutate: updateWorkout } = useUpdateWorkoutMutation(workout.id);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const visibility = t(`workout.visibility.${workout.visibility}`);

    return (
        <>
            <Pressable
                aria-label={t('summary.changeVisibility', { visibility })}
                onPress={() => setIsSheetOpen(true)}
                style={styles.button}
            >
                <Row gap={1.5} style={styles.pill}>
                    <Icon icon={VISIBILITY_ICONS[workout.visibility]} size={14} />
                    <Text variant="captionStrong">{visibility}</Text>
                </Row>
            </Pressable>
            {isSheetOpen && (
                <ChoiceSheet
                    title={t('summary.visibilityTitle')}
                    choices={listVisibilityChoices()}
                    value={workout.visibility}
                    onChange={(value) => updateWorkout({ visibility: value })}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

export function SummaryHeading({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const today = useToday();
    const startTime = `${formatRelativeDate(workout.localDate, today)} ${formatLocalTime(workout.startedAt, workout.utcOffsetMin)}`;

    return (
        <Column>
            <Text variant="caption" color="textMuted">
                {joinDetails([startTime, t(`workout.type.${workout.type}`)])}
            </Text>
            <Row justify="space-between" style={styles.titleRow}>
                <Text role="heading" variant="title" style={styles.title}>
                    {workout.title}
                </Text>
                <VisibilityButton workout={workout} />
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    titleRow: { flexWrap: 'wrap', columnGap: theme.getSpacing(2) },
    title: { flexShrink: 1 },
    button: { minHeight: theme.size.touchTarget, justifyContent: 'center' },
    pill: {
        paddingHorizontal: theme.getSpacing(3.5),
        paddingVertical: theme.getSpacing(2),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surfaceRaised,
    },
}));
