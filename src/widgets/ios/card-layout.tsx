import {
    AccessoryWidgetBackground,
    HStack,
    Image,
    RoundedRectangle,
    Spacer,
    Text,
    VStack,
    ZStack,
} from '@expo/ui/swift-ui';
import {
    accessibilityElement,
    background,
    containerBackground,
    font,
    foregroundStyle,
    frame,
    layoutPriority,
    lineLimit,
    minimumScaleFactor,
    multilineTextAlignment,
    padding,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';

import type { Measurement } from '@/locale/measurements';

import type { CardContent } from '../content';
import type { LayoutEnvironment, SymbolProps } from './props';

/** WidgetKit renders its placeholder with empty `props`. */
export function CardLayout(
    props: Partial<SymbolProps<CardContent>>,
    environment: LayoutEnvironment,
): ReactElement {
    'widget';
    if (!props.content || !props.palettes) {
        return (
            <Image
                systemName="sun.max.fill"
                color="gray"
                modifiers={[containerBackground('clear', 'widget')]}
            />
        );
    }

    const { content, palettes, symbolName } = props;
    const { widgetFamily, colorScheme, showsContainerBackground, widgetContentMargins } =
        environment;
    const isLockScreen = widgetFamily.startsWith('accessory');
    const isWide = widgetFamily === 'systemMedium';
    const filledPalette = palettes[content.isAccent ? 'accent' : (colorScheme ?? 'light')];
    const palette =
        isLockScreen || showsContainerBackground === false ? palettes.dark : filledPalette;
    const fullWidth = frame({ maxWidth: Infinity, alignment: 'leading' });
    const rootModifiers = [
        accessibilityElement('combine'),
        containerBackground(isLockScreen ? 'clear' : palette.background, 'widget'),
        widgetURL(content.url),
    ];

    function renderText(
        text: string,
        size: number,
        weight: 'regular' | 'semibold' | 'bold' | 'heavy',
        maxLineCount = 1,
    ): ReactElement {
        const color = weight === 'regular' ? palette.textMuted : palette.text;
        return (
            <Text
                modifiers={[
                    font({ size, weight }),
                    foregroundStyle(color),
                    lineLimit(maxLineCount),
                    minimumScaleFactor(size > 13 ? 0.6 : 0.85),
                ]}
            >
                {text}
            </Text>
        );
    }

    function renderMeasurement({ value, unit }: Measurement, size: number): ReactElement {
        return (
            <HStack alignment="firstTextBaseline" spacing={3}>
                {renderText(value, size, size > 20 ? 'heavy' : 'bold')}
                {unit !== undefined && renderText(unit, 13, 'regular')}
            </HStack>
        );
    }

    function renderBars(): ReactElement {
        const isDailyChart = content.headlineStyle === 'number';
        const maxHeight = isDailyChart ? 42 : 24;
        const spacing = isDailyChart ? 4 : Math.min(3, 30 / content.bars.length);
        // The layout cannot measure itself. This is the width on the largest iPhone, and the
        // stack narrows the bars on other devices.
        const totalWidth = (isWide ? 196 : 138) - spacing * (content.bars.length - 1);
        return (
            <HStack alignment="bottom" spacing={spacing}>
                {content.bars.map((bar, index) => (
                    <VStack
                        key={index}
                        spacing={2}
                        modifiers={[
                            frame({ maxWidth: Math.max(2, totalWidth * bar.widthFraction) }),
                        ]}
                    >
                        <RoundedRectangle
                            cornerRadius={4}
                            modifiers={[
                                foregroundStyle(bar.isHighlighted ? palette.bar : palette.barMuted),
                                frame({ height: Math.max(4, maxHeight * bar.heightFraction) }),
                            ]}
                        />
                        {isWide && bar.label !== undefined && renderText(bar.label, 10, 'regular')}
                    </VStack>
                ))}
            </HStack>
        );
    }

    function renderSummary(): ReactElement {
        const { overline, headline, caption, footnote } = content;
        const hasBars = content.bars.length > 0;
        const hasFootnote = !isWide && footnote !== undefined;
        return (
            <VStack alignment="leading" spacing={0} modifiers={[fullWidth]}>
                <HStack spacing={isWide ? 8 : 0}>
                    {!hasBars && (
                        <Image systemName={symbolName} size={22} color={palette.accentText} />
                    )}
                    {!hasBars && !isWide && <Spacer minLength={4} />}
                    {overline !== undefined &&
                        renderText(overline, 13, hasBars ? 'semibold' : 'regular')}
                </HStack>
                {(!hasBars || overline !== undefined) && <Spacer minLength={2} />}
                <VStack alignment="leading" spacing={1} modifiers={[layoutPriority(1)]}>
                    {content.headlineStyle === 'number'
                        ? renderMeasurement(headline, 32)
                        : renderText(headline.value, 18, 'bold', 2)}
                    {renderText(
                        caption,
                        13,
                        footnote ? 'semibold' : 'regular',
                        hasFootnote ? 1 : 2,
                    )}
                    {hasFootnote && renderText(footnote, 13, 'regular')}
                </VStack>
                {hasBars && <Spacer minLength={4} />}
                {hasBars && renderBars()}
            </VStack>
        );
    }

    function renderDetails(): ReactElement {
        return (
            <VStack
                alignment="leading"
                spacing={6}
                modifiers={[frame({ width: 116, alignment: 'leading' })]}
            >
                {content.details.map((detail) => (
                    <VStack
                        key={detail.label}
                        alignment="leading"
                        spacing={0}
                        modifiers={[frame({ maxHeight: Infinity })]}
                    >
                        {renderText(detail.label, 11, 'regular')}
                        {renderMeasurement(detail, 16)}
                    </VStack>
                ))}
            </VStack>
        );
    }

    if (widgetFamily === 'accessoryInline') {
        return (
            <HStack modifiers={rootModifiers}>
                <Image systemName={symbolName} size={13} />
                <Text>{content.inlineLabel}</Text>
            </HStack>
        );
    }
    if (widgetFamily === 'accessoryCircular') {
        return (
            <ZStack modifiers={rootModifiers}>
                <AccessoryWidgetBackground />
                <VStack
                    spacing={1}
                    modifiers={[multilineTextAlignment('center'), padding({ all: 7 })]}
                >
                    <Image systemName={symbolName} size={16} color={palette.text} />
                    {renderText(content.shortLabel, 14, 'bold', 2)}
                </VStack>
            </ZStack>
        );
    }
    if (widgetFamily === 'accessoryRectangular') {
        return (
            <VStack alignment="leading" spacing={0} modifiers={[fullWidth, ...rootModifiers]}>
                {content.headlineStyle === 'number'
                    ? renderMeasurement(content.headline, 28)
                    : renderText(content.headline.value, 16, 'bold', 2)}
                <HStack alignment="firstTextBaseline" spacing={4}>
                    <Image systemName={symbolName} size={12} color={palette.text} />
                    {renderText(content.caption, 13, 'semibold', 2)}
                </HStack>
            </VStack>
        );
    }

    // iOS 16 has neither content margins nor container backgrounds.
    const fallbackModifiers = widgetContentMargins
        ? []
        : [padding({ all: 16 }), background(palette.background)];
    return (
        <HStack spacing={20} modifiers={[...fallbackModifiers, ...rootModifiers]}>
            {renderSummary()}
            {isWide && content.details.length > 0 && renderDetails()}
        </HStack>
    );
}
