import type { LocalDate } from '@/domain/dates';
import type { WorkoutType } from '@/domain/schema';
import { formatMeasurement, type Measurement } from '@/locale/measurements';

import names from './names.json';

export type WidgetKind = keyof typeof names;

/** The native type name of each widget. plugins/with-widgets.js reads the same file. */
export const WIDGET_NAMES: Record<WidgetKind, string> = names;
export const WIDGET_KINDS = Object.keys(names) as WidgetKind[];

export type WidgetIcon =
    WorkoutType | 'steps' | 'plan' | 'week' | 'rest' | 'done' | 'locked' | 'paused';

export interface Bar {
    /** The bar's share of the chart's width. The shares of one chart sum to 1. */
    widthFraction: number;
    heightFraction: number;
    isHighlighted: boolean;
    /** Shown in the wide size. */
    label?: string;
}

export interface LabeledMeasurement extends Measurement {
    label: string;
}

/** The content of each widget except the verse. UserDefaults stores it, so no value is null. */
export interface CardContent {
    url: string;
    isAccent: boolean;
    /** The home screen omits it from a card that has `bars`. */
    icon: WidgetIcon;
    overline?: string;
    headline: Measurement;
    headlineStyle: 'number' | 'title';
    caption: string;
    bars: Bar[];
    /** The second column of the wide size. */
    details: LabeledMeasurement[];
    /** Replaces `details` in the small size. */
    footnote?: string;
    /** The text of the circular lock-screen widget. */
    shortLabel: string;
    /** The text of the inline lock-screen widget. */
    inlineLabel: string;
}

export interface VerseContent {
    url: string;
    heading: string;
    text: string;
    reference: string;
    /** A widget of two rows omits `heading` for a long `text`. */
    isLong: boolean;
}

export interface TimelineDay {
    date: LocalDate;
    /** The local midnight that starts `date`, in epoch milliseconds. */
    startMs: number;
}

export type Cards = Record<Exclude<WidgetKind, 'verse'>, CardContent>;

export interface TimelineEntry extends TimelineDay, Cards {
    verse: VerseContent;
}

/** In date order, from today. */
export type WidgetTimeline = TimelineEntry[];

/** `path` is a route with its leading slash. */
export function createDeepLink(path: string): string {
    return `unweary:/${path}`;
}

export function createCard(
    fields: Pick<CardContent, 'url' | 'icon' | 'headline' | 'caption'> & Partial<CardContent>,
): CardContent {
    const headlineText = formatMeasurement(fields.headline);
    return {
        isAccent: false,
        headlineStyle: 'number',
        bars: [],
        details: [],
        shortLabel: headlineText,
        inlineLabel: headlineText,
        ...fields,
    };
}

export interface Message {
    path: string;
    icon: WidgetIcon;
    title: string;
    caption: string;
    shortLabel?: string;
}

export function createMessageCard({ path, title, ...fields }: Message): CardContent {
    return createCard({
        url: createDeepLink(path),
        headline: { value: title },
        headlineStyle: 'title',
        ...fields,
    });
}
