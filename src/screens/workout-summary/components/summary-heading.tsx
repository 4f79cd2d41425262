import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { listVisibilityChoices, VISIBILITY_ICONS } from '@/components/workout/visibility';
import { WorkoutTitle } from '@/components/workout/workout-title';
import type { Workout } from '@/domain/schema';
import { useToday } from '@/hooks/use-today';
import { useUpdateWorkoutMutation } from '@/hooks/use-workouts';
import { formatWorkoutCaption } from '@/locale/dates';

function VisibilityButton({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const { mutate: updateWorkout } = useUpdateWorkoutMutation(workout.id);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const visibility = t(`workout.visibility.${workout.visibility}`);

    return (
        <>
            <PillButton
                aria-label={t('summary.changeVisibility', { visibility })}
                label={visibility}
                icon={VISIBILITY_ICONS[workout.visibility]}
                onPress={() => setIsSheetOpen(true)}
            />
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
    const today = useToday();

    return (
        <Column>
            <Text variant="caption" color="textMuted">
                {formatWorkoutCaption(workout, today)}
            </Text>
            <Row justify="space-between" style={styles.titleRow}>
                <WorkoutTitle title={workout.title} />
                <VisibilityButton workout={workout} />
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    titleRow: { flexWrap: 'wrap', columnGap: theme.getSpacing(2) },
}));
