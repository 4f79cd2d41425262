import type { ReactElement, ReactNode } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { FONTS } from '@/theme/typography';

import type { Palette } from '../palettes';

export interface LayoutContext {
    palette: Palette;
    /** The widget's size, divided by `scale`. */
    width: number;
    height: number;
    /** Multiplies each dimension, because the size of a cell differs between launchers. */
    scale: number;
}

interface SurfaceProps {
    context: LayoutContext;
    url: string;
    accessibilityLabel: string;
    flexDirection: 'row' | 'column';
    children: ReactNode;
}

export function Surface({
    context,
    url,
    accessibilityLabel,
    flexDirection,
    children,
}: SurfaceProps): ReactElement {
    return (
        <FlexWidget
            clickAction="OPEN_URI"
            clickActionData={{ uri: url }}
            accessibilityLabel={accessibilityLabel}
            style={{
                width: 'match_parent',
                height: 'match_parent',
                flexDirection,
                padding: 16 * context.scale,
                borderRadius: 24,
                backgroundColor: context.palette.background,
            }}
        >
            {children}
        </FlexWidget>
    );
}

interface LabelProps {
    context: LayoutContext;
    text: string;
    size?: number;
    /** `regular` text has the muted colour. */
    font?: keyof typeof FONTS;
    maxLineCount?: number;
}

export function Label({
    context: { palette, scale },
    text,
    size = 13,
    font = 'regular',
    maxLineCount = 1,
}: LabelProps): ReactElement {
    return (
        <TextWidget
            text={text}
            maxLines={maxLineCount}
            truncate="END"
            allowFontScaling={false}
            style={{
                fontFamily: FONTS[font],
                fontSize: size * scale,
                color: font === 'regular' ? palette.textMuted : palette.text,
            }}
        />
    );
}

export function Spacer(): ReactElement {
    return <FlexWidget style={{ flex: 1 }} />;
}
