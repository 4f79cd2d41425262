import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { renderEntry } from '@/widgets/android/render-entry';
import { handleWidgetTask } from '@/widgets/android/task-handler';
import { WIDGET_NAMES } from '@/widgets/content';

import type { TimelineRefresher, WidgetService } from '.';

let refreshTimeline: TimelineRefresher | null = null;

// Registered at module load, because the system can launch the process only to run this task.
registerWidgetTaskHandler(async (task) => {
    if (refreshTimeline) await handleWidgetTask(task, refreshTimeline);
});

export function createWidgetAdapter(): WidgetService {
    return {
        async publishTimeline([todayEntry], changedKinds) {
            await Promise.all(
                changedKinds.map((kind) =>
                    requestWidgetUpdate({
                        widgetName: WIDGET_NAMES[kind],
                        renderWidget: (widgetInfo) => renderEntry(todayEntry, kind, widgetInfo),
                    }),
                ),
            );
        },
        // The period is each widget's updatePeriodMillis, so no task runs without a widget.
        registerBackgroundRefresh(refresher) {
            refreshTimeline = refresher;
            return () => {
                refreshTimeline = null;
            };
        },
    };
}
