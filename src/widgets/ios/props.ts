import type { ImageProps } from '@expo/ui/swift-ui';
import type { WidgetEnvironment } from 'expo-widgets';

import logo from '../../../assets/widgets/logo.json';
import type { ActivityContent } from '../activity-content';
import type { CardContent, VerseContent, WidgetIcon } from '../content';
import { PALETTES, type Palettes } from '../palettes';

// A function with the 'widget' directive is serialized and runs in the widget extension, without
// its module's scope. Colours, symbols and images therefore reach it as props.

type SymbolName = NonNullable<ImageProps['systemName']>;

const SYMBOL_NAMES: Record<WidgetIcon, SymbolName> = {
    run: 'figure.run',
    ride: 'figure.outdoor.cycle',
    hike: 'figure.hiking',
    walk: 'figure.walk',
    steps: 'shoeprints.fill',
    plan: 'calendar',
    week: 'chart.bar.fill',
    rest: 'moon.fill',
    done: 'checkmark.circle.fill',
    locked: 'lock.fill',
    paused: 'pause.fill',
};

export interface LayoutEnvironment extends WidgetEnvironment {
    /** False on the lock screen, in StandBy and on a tinted home screen. */
    showsContainerBackground?: boolean;
}

export interface SymbolProps<Content> {
    content: Content;
    palettes: Palettes;
    symbolName: SymbolName;
}

export interface VerseProps {
    content: VerseContent;
    palettes: Palettes;
    logoUri: string;
}

export function createSymbolProps<Content extends CardContent | ActivityContent>(
    content: Content,
): SymbolProps<Content> {
    return { content, palettes: PALETTES, symbolName: SYMBOL_NAMES[content.icon] };
}

export function createVerseProps(content: VerseContent): VerseProps {
    return { content, palettes: PALETTES, logoUri: logo.pngDataUri };
}
