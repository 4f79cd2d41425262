import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { FONTS } from '@/theme/typography';

import logo from '../../../assets/widgets/logo.json';
import type { VerseContent } from '../content';
import { Label, type LayoutContext, Spacer, Surface } from './primitives';

const MIN_LARGE_HEIGHT = 240;

export function VerseLayout({
    content,
    context,
}: {
    content: VerseContent;
    context: LayoutContext;
}): ReactElement {
    const { url, heading, text, reference, isLong } = content;
    const { palette, scale } = context;
    const isLarge = context.height >= MIN_LARGE_HEIGHT;

    return (
        <Surface
            context={context}
            url={url}
            accessibilityLabel={[heading, reference, text].join(', ')}
            flexDirection="column"
        >
            {(isLarge || !isLong) && (
                <TextWidget
                    text={heading.toUpperCase()}
                    maxLines={1}
                    allowFontScaling={false}
                    style={{
                        marginBottom: 6 * scale,
                        fontFamily: FONTS.bold,
                        fontSize: 11 * scale,
                        letterSpacing: 0.8,
                        color: palette.accentText,
                    }}
                />
            )}
            <FlexWidget
                style={{ flex: 1, width: 'match_parent', height: 0, marginVertical: 4 * scale }}
            >
                <TextWidget
                    text={text}
                    style={{
                        // Android fits text only to a view whose size does not depend on the text.
                        width: 'match_parent',
                        height: 'match_parent',
                        adjustsFontSizeToFit: true,
                        fontFamily: FONTS.serif,
                        fontSize: isLarge ? 36 : 22,
                        lineSpacingExtra: 3 * scale,
                        color: palette.text,
                    }}
                />
            </FlexWidget>
            <FlexWidget
                style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
            >
                <Label context={context} text={reference} />
                <Spacer />
                <SvgWidget svg={logo.svg} style={{ width: 18 * scale, height: 18 * scale }} />
            </FlexWidget>
        </Surface>
    );
}
