import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/use-is-large-text';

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
    const isLargeText = useIsLargeText();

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
                        style={[
                            styles.option,
                            isLargeText ? styles.wrappingOption : styles.equalOption,
                        ]}
                    >
                        <Column
                            justify="center"
                            style={[
                                styles.pill,
                                isLargeText && styles.paddedPill,
                                isSelected && styles.selected,
                            ]}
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
        flexWrap: 'wrap',
        paddingHorizontal: theme.getSpacing(1),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    option: { paddingVertical: theme.getSpacing(1) },
    equalOption: { flex: 1 },
    wrappingOption: { flexGrow: 1 },
    pill: {
        minHeight: theme.getSpacing(9),
        paddingHorizontal: theme.getSpacing(1),
        borderRadius: theme.radius.pill,
    },
    paddedPill: { paddingHorizontal: theme.getSpacing(2.5) },
    selected: { backgroundColor: theme.colors.text },
    label: { fontSize: 14 },
}));
