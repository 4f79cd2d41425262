import type { Unsubscribe } from '@/services/listeners';
import type { TimelineRefresher, WidgetService } from '@/services/widgets';
import type { WidgetKind, WidgetTimeline } from '@/widgets/content';

export class FakeWidgets implements WidgetService {
    /** The last published timeline. */
    timeline: WidgetTimeline = [];
    changedKinds: WidgetKind[] = [];
    publishCount = 0;
    /** While set, `publishTimeline` rejects with it. */
    error: Error | null = null;

    private refreshTimeline: TimelineRefresher | null = null;

    async publishTimeline(timeline: WidgetTimeline, changedKinds: WidgetKind[]): Promise<void> {
        if (this.error) throw this.error;
        this.timeline = timeline;
        this.changedKinds = changedKinds;
        this.publishCount++;
    }

    registerBackgroundRefresh(refreshTimeline: TimelineRefresher): Unsubscribe {
        this.refreshTimeline = refreshTimeline;
        return () => {
            this.refreshTimeline = null;
        };
    }

    async runBackgroundRefresh(): Promise<WidgetTimeline | undefined> {
        return this.refreshTimeline?.();
    }
}
