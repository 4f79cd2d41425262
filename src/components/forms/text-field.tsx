import { type ReactElement, type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useColors } from '@/theme/colors-context';

import { Column, Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { TextInput } from '../primitives/text-input';

export interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    label: string;
    hint?: string;
    accessory?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    accessory,
    ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    const validBorderColor = isFocused ? colors.text : colors.surfaceRaised;
    const message = error?.message ?? hint;

    return (
        <Column gap={1.5}>
            <Text variant="captionStrong" color="textMuted">
                {label}
            </Text>
            <Row style={[styles.box, { borderColor: error ? colors.danger : validBorderColor }]}>
                <TextInput
                    ref={ref}
                    aria-label={label}
                    value={value}
                    onChangeText={onChange}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => {
                        setIsFocused(false);
                        onBlur();
                    }}
                    style={inputProps.multiline && styles.multiline}
                    {...inputProps}
                />
                {accessory}
            </Row>
            {message !== undefined && (
                <Text aria-live="polite" variant="caption" color={error ? 'danger' : 'textMuted'}>
                    {message}
                </Text>
            )}
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    box: {
        borderWidth: 1.5,
        borderRadius: theme.radius.medium,
        backgroundColor: theme.colors.surface,
    },
    multiline: { minHeight: theme.getSpacing(36), textAlignVertical: 'top' },
}));
