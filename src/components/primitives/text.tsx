import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/colors-context';
import { MAX_FONT_SCALE, type TextVariant, typography } from '@/theme/typography';

/** Large variants stop scaling at this size, so that they fit a 320 pt screen. */
const MAX_SCALED_FONT_SIZE = 40;
/**
 * With `adjustsFontSizeToFit`, iOS uses its minimum font size if rounding makes the frame shorter
 * than `lineHeight` (react-native#52642).
 */
const LINE_HEIGHT_TOLERANCE_PT = 0.1;

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'left' | 'center' | 'right';
}

export function Text({
    variant = 'body',
    color = 'text',
    align,
    style,
    ...props
}: TextProps): ReactElement {
    const colors = useColors();
    const fontStyle = typography[variant];
    const maxScale = Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontStyle.fontSize);
    const lineHeight =
        fontStyle.lineHeight - (props.adjustsFontSizeToFit ? LINE_HEIGHT_TOLERANCE_PT : 0);

    return (
        <NativeText
            maxFontSizeMultiplier={Math.max(1, maxScale)}
            style={[fontStyle, { lineHeight, color: colors[color], textAlign: align }, style]}
            {...props}
        />
    );
}
