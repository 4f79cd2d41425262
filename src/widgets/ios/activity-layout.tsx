import { HStack, Image, Spacer, Text, type TextProps, VStack } from '@expo/ui/swift-ui';
import {
    activityBackgroundTint,
    background,
    clipShape,
    font,
    foregroundStyle,
    frame,
    lineLimit,
    minimumScaleFactor,
    monospacedDigit,
    multilineTextAlignment,
    padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { ActivityContent, ActivitySegment } from '../activity-content';
import type { LabeledMeasurement } from '../content';
import type { SymbolProps } from './props';

interface TextOptions extends Pick<TextProps, 'timerInterval' | 'countsDown'> {
    size: number;
    weight?: 'semibold' | 'heavy';
    color: string;
}

/** Dark in both themes, as the Dynamic Island is. */
export function ActivityLayout(
    props: SymbolProps<ActivityContent>,
    environment: LiveActivityEnvironment,
): LiveActivityLayout {
    'widget';
    const TIMER_RANGE_MS = 24 * 60 * 60 * 1000;
    const { content, symbolName } = props;
    const { dark, accent } = props.palettes;
    const { timerStartMs, segment } = content;
    // Stale content means that the process has ended, so the system's timers must stop.
    const isStale = environment.isStale === true;
    const elapsedInterval =
        timerStartMs === undefined
            ? undefined
            : createInterval(timerStartMs, timerStartMs + TIMER_RANGE_MS);

    function createInterval(startMs: number, endMs: number): TextProps['timerInterval'] {
        return isStale ? undefined : { lower: new Date(startMs), upper: new Date(endMs) };
    }

    /** With `timerInterval`, the system's timer replaces `text`. */
    function renderText(text: string, options: TextOptions): ReactElement {
        const { size, weight, color, timerInterval, countsDown } = options;
        return (
            <Text
                timerInterval={timerInterval}
                countsDown={countsDown === true}
                modifiers={[
                    font({ size, weight }),
                    monospacedDigit(),
                    foregroundStyle(color),
                    lineLimit(1),
                    minimumScaleFactor(0.6),
                ]}
            >
                {text}
            </Text>
        );
    }

    /** A timer takes all the width that it is offered, so `width` is fixed. */
    function renderTrailingText(text: string, width: number, options: TextOptions): ReactElement {
        return (
            <HStack
                modifiers={[
                    multilineTextAlignment('trailing'),
                    frame({ width, alignment: 'trailing' }),
                ]}
            >
                {renderText(text, options)}
            </HStack>
        );
    }

    function renderIcon(): ReactElement {
        return (
            <Image
                systemName={isStale ? 'exclamationmark.circle.fill' : symbolName}
                size={15}
                color={dark.accentText}
            />
        );
    }

    function renderStatus(): ReactElement {
        return (
            <HStack spacing={6}>
                {renderIcon()}
                {renderText(isStale ? content.staleStatus : content.status, {
                    size: 14,
                    weight: 'semibold',
                    color: dark.accentText,
                })}
            </HStack>
        );
    }

    function renderMetric(
        metric: LabeledMeasurement,
        size: number,
        timerInterval?: TextProps['timerInterval'],
    ): ReactElement {
        return (
            <VStack
                alignment="leading"
                spacing={0}
                modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
            >
                <HStack alignment="firstTextBaseline" spacing={2}>
                    {renderText(metric.value, {
                        size,
                        weight: 'heavy',
                        color: isStale ? dark.textMuted : dark.text,
                        timerInterval,
                    })}
                    {metric.unit !== undefined &&
                        renderText(metric.unit, { size: 12, color: dark.textMuted })}
                </HStack>
                {renderText(metric.label, { size: 11, color: dark.textMuted })}
            </VStack>
        );
    }

    function renderSegment({ name, caption, remaining, timer }: ActivitySegment): ReactElement {
        return (
            <HStack
                spacing={8}
                modifiers={[
                    padding({ horizontal: 12, vertical: 5 }),
                    background(accent.background),
                    clipShape('roundedRectangle', 14),
                ]}
            >
                <VStack alignment="leading" spacing={0}>
                    {renderText(name, { size: 14, weight: 'semibold', color: accent.text })}
                    {renderText(caption, { size: 12, color: accent.text })}
                </VStack>
                <Spacer minLength={0} />
                {remaining !== '' &&
                    renderTrailingText(remaining, 104, {
                        size: 22,
                        weight: 'heavy',
                        color: accent.text,
                        timerInterval: timer && createInterval(timer.startMs, timer.endMs),
                        countsDown: true,
                    })}
            </HStack>
        );
    }

    function renderBody(): ReactElement {
        return (
            <VStack spacing={6}>
                <HStack spacing={8}>
                    {renderMetric(content.time, 28, elapsedInterval)}
                    {renderMetric(content.distance, 28)}
                    {renderMetric(content.speed, 28)}
                </HStack>
                {segment !== undefined && !isStale && renderSegment(segment)}
            </VStack>
        );
    }

    const appName = renderText(content.appName, {
        size: 13,
        weight: 'semibold',
        color: dark.textMuted,
    });
    const islandModifiers = [padding({ horizontal: 6 })];

    return {
        banner: (
            <VStack
                spacing={6}
                modifiers={[padding({ all: 14 }), activityBackgroundTint(dark.background)]}
            >
                <HStack>
                    {renderStatus()}
                    <Spacer />
                    {appName}
                </HStack>
                {renderBody()}
            </VStack>
        ),
        bannerSmall: (
            <VStack
                alignment="leading"
                spacing={2}
                modifiers={[padding({ all: 8 }), activityBackgroundTint(dark.background)]}
            >
                {renderStatus()}
                <HStack spacing={4}>
                    {renderMetric(content.time, 20, elapsedInterval)}
                    {renderMetric(content.distance, 20)}
                </HStack>
            </VStack>
        ),
        compactLeading: (
            <HStack spacing={4}>
                {renderIcon()}
                {renderText(content.distance.value, {
                    size: 14,
                    weight: 'semibold',
                    color: dark.text,
                })}
            </HStack>
        ),
        compactTrailing: renderTrailingText(content.time.value, 52, {
            size: 14,
            weight: 'semibold',
            color: dark.accentText,
            timerInterval: elapsedInterval,
        }),
        minimal: renderIcon(),
        expandedLeading: <HStack modifiers={islandModifiers}>{renderStatus()}</HStack>,
        expandedTrailing: <HStack modifiers={islandModifiers}>{appName}</HStack>,
        expandedBottom: <HStack modifiers={islandModifiers}>{renderBody()}</HStack>,
    };
}
