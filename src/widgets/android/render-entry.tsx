import type { ReactElement } from 'react';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import type { TimelineEntry, WidgetKind } from '../content';
import { PALETTES } from '../palettes';
import { CardLayout } from './card-layout';
import { VerseLayout } from './verse-layout';

/** The shortest side that holds the layouts without scaling. */
const BASE_SIZE_DP = 160;
/** The minimum in plugins/with-widgets.js. A launcher can report 0 before its first layout. */
const MIN_SIZE_DP = 110;

/** Renders both themes, between which the launcher switches without starting the app. */
export function renderEntry(
    entry: TimelineEntry,
    kind: WidgetKind,
    { width, height }: Pick<WidgetInfo, 'width' | 'height'>,
): WidgetRepresentation {
    const scale = Math.max(MIN_SIZE_DP, Math.min(width, height, BASE_SIZE_DP)) / BASE_SIZE_DP;
    const dimensions = { width: width / scale, height: height / scale, scale };

    function renderTheme(themeName: 'light' | 'dark'): ReactElement {
        if (kind === 'verse') {
            return (
                <VerseLayout
                    content={entry.verse}
                    context={{ ...dimensions, palette: PALETTES[themeName] }}
                />
            );
        }
        const palette = PALETTES[entry[kind].isAccent ? 'accent' : themeName];
        return <CardLayout content={entry[kind]} context={{ ...dimensions, palette }} />;
    }

    return { light: renderTheme('light'), dark: renderTheme('dark') };
}
