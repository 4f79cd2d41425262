import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '../primitives/pressable';
import { Column, Row } from '../primitives/stack';
import { Text } from '../primitives/text';

export interface SegmentedControlProps<Value> {
    label: string;
    options: { value: Value; label: string }[];
    value: Value;
    onChange(value: Value): void;
}

export function SegmentedControl<Value>({
    label,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactElement {
    return (
        <Row role="radiogroup" aria-label={label} style={styles.control}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Pressable
                        key={option.label}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.option}
                    >
                        <Column
                            justify="center"
                            style={[styles.pill, isSelected && styles.selected]}
                        >
                            <Text
                                variant="bodyStrong"
                                color={isSelected ? 'background' : 'textMuted'}
                                align="center"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                style={styles.label}
                            >
                                {option.label}
                            </Text>
                        </Column>
                    </Pressable>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    control: {
        paddingHorizontal: theme.getSpacing(1),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surface,
    },
    option: { flex: 1, paddingVertical: theme.getSpacing(1) },
    pill: { minHeight: theme.getSpacing(9), borderRadius: theme.radius.pill },
    selected: { backgroundColor: theme.colors.text },
    label: { fontSize: 14 },
}));
