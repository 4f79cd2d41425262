import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { formatMeasurement, type Measurement } from '@/locale/measurements';

import icons from '../../../assets/widgets/icons.json';
import type { CardContent } from '../content';
import { Label, type LayoutContext, Spacer, Surface } from './primitives';

const MIN_WIDE_WIDTH = 290;
/** The native view reads `flex` as an integer. */
const TOTAL_BAR_WEIGHT = 1000;

interface CardProps {
    content: CardContent;
    context: LayoutContext;
}

function isWide({ width }: LayoutContext): boolean {
    return width >= MIN_WIDE_WIDTH;
}

/** The widget is drawn as one bitmap, so a screen reader receives only this text. */
function formatAccessibilityLabel({ overline, headline, caption, details }: CardContent): string {
    const detailTexts = details.map((detail) => `${detail.label} ${formatMeasurement(detail)}`);
    return [formatMeasurement(headline), caption, overline, ...detailTexts]
        .filter(Boolean)
        .join(', ');
}

/** A horizontal LinearLayout aligns the baselines of its texts. */
function MeasurementRow({
    measurement: { value, unit },
    size,
    context,
}: {
    measurement: Measurement;
    size: number;
    context: LayoutContext;
}): ReactElement {
    return (
        <FlexWidget style={{ flexDirection: 'row', flexGap: 3 }}>
            <Label
                context={context}
                text={value}
                size={size}
                font={size > 20 ? 'extrabold' : 'bold'}
            />
            {unit !== undefined && <Label context={context} text={unit} />}
        </FlexWidget>
    );
}

function Bars({ content: { bars, headlineStyle }, context }: CardProps): ReactElement {
    const { palette, scale } = context;
    const isDailyChart = headlineStyle === 'number';
    const maxHeight = context.height * (isDailyChart ? 0.3 : 0.15);
    const gap = isDailyChart ? 4 : Math.min(3, 30 / bars.length);

    return (
        <FlexWidget
            style={{
                width: 'match_parent',
                flexDirection: 'row',
                alignItems: 'flex-end',
                flexGap: gap * scale,
            }}
        >
            {bars.map(({ widthFraction, heightFraction, isHighlighted, label }, index) => (
                <FlexWidget
                    key={index}
                    style={{
                        width: 0,
                        flex: Math.ceil(widthFraction * TOTAL_BAR_WEIGHT),
                        alignItems: 'center',
                        flexGap: 2,
                    }}
                >
                    <FlexWidget
                        style={{
                            width: 'match_parent',
                            height: Math.max(4, maxHeight * heightFraction) * scale,
                            borderRadius: 4,
                            backgroundColor: isHighlighted ? palette.bar : palette.barMuted,
                        }}
                    />
                    {isWide(context) && label !== undefined && (
                        <Label context={context} text={label} size={10} />
                    )}
                </FlexWidget>
            ))}
        </FlexWidget>
    );
}

function Summary({ content, context }: CardProps): ReactElement {
    const { icon, overline, headline, headlineStyle, caption, footnote } = content;
    const hasBars = content.bars.length > 0;
    const hasFootnote = !isWide(context) && footnote !== undefined;
    const iconSize = 26 * context.scale;
    // Five characters and a unit exceed the width of the small size at 32 dp.
    const numberSize = formatMeasurement(headline).length > 7 ? 26 : 32;

    return (
        <FlexWidget style={{ width: 0, flex: 1, height: 'match_parent' }}>
            <FlexWidget
                style={{
                    width: 'match_parent',
                    flexDirection: 'row',
                    alignItems: 'center',
                    flexGap: isWide(context) ? 8 : 0,
                }}
            >
                {!hasBars && (
                    <SvgWidget
                        svg={icons[icon].replace('currentColor', context.palette.accentText)}
                        style={{ width: iconSize, height: iconSize }}
                    />
                )}
                {!hasBars && !isWide(context) && <Spacer />}
                {overline !== undefined && (
                    <Label
                        context={context}
                        text={overline}
                        font={hasBars ? 'semibold' : 'regular'}
                    />
                )}
            </FlexWidget>
            {(!hasBars || overline !== undefined) && <Spacer />}
            {headlineStyle === 'number' ? (
                <MeasurementRow context={context} measurement={headline} size={numberSize} />
            ) : (
                <Label
                    context={context}
                    text={headline.value}
                    size={18}
                    font="bold"
                    maxLineCount={2}
                />
            )}
            <Label
                context={context}
                text={caption}
                font={footnote ? 'semibold' : 'regular'}
                maxLineCount={hasFootnote ? 1 : 2}
            />
            {hasFootnote && <Label context={context} text={footnote} />}
            {hasBars && <Spacer />}
            {hasBars && <Bars content={content} context={context} />}
        </FlexWidget>
    );
}

function Details({ content, context }: CardProps): ReactElement {
    return (
        <FlexWidget
            style={{
                width: 120 * context.scale,
                height: 'match_parent',
                marginLeft: 20 * context.scale,
                justifyContent: 'space-between',
            }}
        >
            {content.details.map((detail) => (
                <FlexWidget key={detail.label}>
                    <Label context={context} text={detail.label} size={11} />
                    <MeasurementRow context={context} measurement={detail} size={15} />
                </FlexWidget>
            ))}
        </FlexWidget>
    );
}

export function CardLayout({ content, context }: CardProps): ReactElement {
    return (
        <Surface
            context={context}
            url={content.url}
            accessibilityLabel={formatAccessibilityLabel(content)}
            flexDirection="row"
        >
            <Summary content={content} context={context} />
            {isWide(context) && content.details.length > 0 && (
                <Details content={content} context={context} />
            )}
        </Surface>
    );
}
