import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { WIDGET_KINDS, WIDGET_NAMES, type WidgetTimeline } from '../content';
import { renderEntry } from './render-entry';

/** Android stores no timeline, so each task rebuilds it for the current date. */
export async function handleWidgetTask(
    { widgetAction, widgetInfo, renderWidget }: WidgetTaskHandlerProps,
    refreshTimeline: () => Promise<WidgetTimeline>,
): Promise<void> {
    const kind = WIDGET_KINDS.find(
        (candidate) => WIDGET_NAMES[candidate] === widgetInfo.widgetName,
    );
    if (!kind || widgetAction === 'WIDGET_DELETED') return;

    try {
        const [todayEntry] = await refreshTimeline();
        renderWidget(renderEntry(todayEntry, kind, widgetInfo));
    } catch (error) {
        console.warn(`${widgetAction} failed for ${widgetInfo.widgetName}`, error);
    }
}
