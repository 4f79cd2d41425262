import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createWidget } from 'expo-widgets';

import { WIDGET_NAMES, type WidgetKind, type WidgetTimeline } from '@/widgets/content';
import { CardLayout } from '@/widgets/ios/card-layout';
import { createSymbolProps, createVerseProps } from '@/widgets/ios/props';
import { VerseLayout } from '@/widgets/ios/verse-layout';

import type { TimelineRefresher, WidgetService } from '.';

const TASK_NAME = 'refresh-widgets';
const MIN_REFRESH_INTERVAL_MIN = 30;

let refreshTimeline: TimelineRefresher | null = null;

// Defined at module load, because the system can launch the process only to run this task.
defineTask(TASK_NAME, async () => {
    await refreshTimeline?.();
    return BackgroundTaskResult.Success;
});

function updateWidget(kind: WidgetKind, timeline: WidgetTimeline): void {
    if (kind === 'verse') {
        createWidget(WIDGET_NAMES.verse, VerseLayout).updateTimeline(
            timeline.map((entry) => ({
                date: new Date(entry.startMs),
                props: createVerseProps(entry.verse),
            })),
        );
    } else {
        createWidget(WIDGET_NAMES[kind], CardLayout).updateTimeline(
            timeline.map((entry) => ({
                date: new Date(entry.startMs),
                props: createSymbolProps(entry[kind]),
            })),
        );
    }
}

export function createWidgetAdapter(): WidgetService {
    return {
        async publishTimeline(timeline, changedKinds) {
            changedKinds.forEach((kind) => updateWidget(kind, timeline));
        },
        registerBackgroundRefresh(refresher) {
            refreshTimeline = refresher;
            registerTaskAsync(TASK_NAME, { minimumInterval: MIN_REFRESH_INTERVAL_MIN }).catch(
                (error: unknown) =>
                    console.warn(`registerTaskAsync failed for ${TASK_NAME}`, error),
            );
            return () => {
                refreshTimeline = null;
            };
        },
    };
}
