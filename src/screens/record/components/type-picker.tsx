import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { WORKOUT_TYPE_ICONS } from '@/components/workout/type-icons';
import { type WorkoutType, workoutTypeSchema } from '@/domain/schema';

interface TypePickerProps {
    value: WorkoutType;
    onChange(type: WorkoutType): void;
}

export function TypePicker({ value, onChange }: TypePickerProps): ReactElement {
    const { t } = useTranslation();

    return (
        <Row role="radiogroup" aria-label={t('record.typePicker')} gap={2}>
            {workoutTypeSchema.options.map((type) => {
                const isSelected = type === value;
                const color = isSelected ? 'onAccent' : 'text';
                return (
                    <Pressable
                        key={type}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(type)}
                        style={[styles.tile, isSelected && styles.selected]}
                    >
                        <Icon icon={WORKOUT_TYPE_ICONS[type]} color={color} size={26} />
                        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.6}>
                            {t(`workout.type.${type}`)}
                        </Text>
                    </Pressable>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    tile: {
        flex: 1,
        alignItems: 'center',
        gap: theme.getSpacing(1.5),
        paddingVertical: theme.getSpacing(4),
        borderRadius: theme.radius.large,
        backgroundColor: theme.colors.surface,
    },
    selected: { backgroundColor: theme.colors.accent },
}));
