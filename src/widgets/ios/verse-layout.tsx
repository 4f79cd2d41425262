import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
    accessibilityElement,
    accessibilityHidden,
    background,
    containerBackground,
    font,
    foregroundStyle,
    frame,
    kerning,
    lineLimit,
    minimumScaleFactor,
    padding,
    resizable,
    textCase,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';

import type { LayoutEnvironment, VerseProps } from './props';

/** WidgetKit renders its placeholder with empty `props`. */
export function VerseLayout(
    props: Partial<VerseProps>,
    environment: LayoutEnvironment,
): ReactElement {
    'widget';
    const { content, palettes, logoUri } = props;
    const { widgetFamily, colorScheme, showsContainerBackground, widgetContentMargins } =
        environment;
    if (!content || !palettes) {
        return (
            <Image
                systemName="sun.max.fill"
                color="gray"
                modifiers={[containerBackground('clear', 'widget')]}
            />
        );
    }

    const lockScreenModifiers = [containerBackground('clear', 'widget'), widgetURL(content.url)];
    if (widgetFamily === 'accessoryInline') {
        return (
            <HStack modifiers={lockScreenModifiers}>
                <Image systemName="book.closed.fill" size={13} />
                <Text>{content.reference}</Text>
            </HStack>
        );
    }
    if (widgetFamily === 'accessoryRectangular') {
        return (
            <VStack alignment="leading" spacing={0} modifiers={lockScreenModifiers}>
                <Text
                    modifiers={[
                        font({ size: 13, weight: 'bold' }),
                        lineLimit(1),
                        minimumScaleFactor(0.8),
                        frame({ maxWidth: Infinity, alignment: 'leading' }),
                    ]}
                >
                    {content.reference}
                </Text>
                <Text modifiers={[font({ size: 12, design: 'serif' }), lineLimit(3)]}>
                    {content.text}
                </Text>
            </VStack>
        );
    }

    const isDark = colorScheme === 'dark' || showsContainerBackground === false;
    const palette = isDark ? palettes.dark : palettes.light;
    const isLarge = widgetFamily === 'systemLarge';
    // iOS 16 has neither content margins nor container backgrounds.
    const fallbackModifiers = widgetContentMargins
        ? []
        : [padding({ all: 16 }), background(palette.background)];

    return (
        <VStack
            alignment="leading"
            spacing={4}
            modifiers={[
                ...fallbackModifiers,
                accessibilityElement('combine'),
                containerBackground(palette.background, 'widget'),
                widgetURL(content.url),
            ]}
        >
            {(isLarge || !content.isLong) && (
                <Text
                    modifiers={[
                        font({ size: 11, weight: 'bold' }),
                        kerning(0.8),
                        textCase('uppercase'),
                        foregroundStyle(palette.accentText),
                        lineLimit(1),
                    ]}
                >
                    {content.heading}
                </Text>
            )}
            <Text
                modifiers={[
                    font({ size: isLarge ? 32 : 20, design: 'serif' }),
                    foregroundStyle(palette.text),
                    minimumScaleFactor(0.5),
                    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
                ]}
            >
                {content.text}
            </Text>
            <HStack>
                <Text
                    modifiers={[
                        font({ size: 13 }),
                        foregroundStyle(palette.textMuted),
                        lineLimit(1),
                    ]}
                >
                    {content.reference}
                </Text>
                <Spacer />
                <Image
                    uiImage={logoUri}
                    modifiers={[
                        resizable(),
                        frame({ width: 18, height: 18 }),
                        accessibilityHidden(),
                    ]}
                />
            </HStack>
        </VStack>
    );
}
