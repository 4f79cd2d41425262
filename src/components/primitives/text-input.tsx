import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useColors } from '@/theme/colors-context';
import { MAX_FONT_SCALE } from '@/theme/typography';

/** An input in the body type style. It fills a row, which draws its background. */
export function TextInput({
    style,
    ...props
}: TextInputProps & { ref?: Ref<NativeTextInput> }): ReactElement {
    const colors = useColors();

    return (
        <NativeTextInput
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accentText}
            style={[styles.input, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: theme.getSpacing(12),
        paddingHorizontal: theme.getSpacing(4),
        paddingVertical: theme.getSpacing(3.5),
        fontFamily: theme.typography.body.fontFamily,
        fontSize: theme.typography.body.fontSize,
        color: theme.colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
}));
