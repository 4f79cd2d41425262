import type { WidgetKind, WidgetTimeline } from '@/widgets/content';

import type { Unsubscribe } from '../listeners';

export type TimelineRefresher = () => Promise<WidgetTimeline>;

export interface WidgetService {
    /** Redraws the widgets of `changedKinds` from `timeline`. */
    publishTimeline(timeline: WidgetTimeline, changedKinds: WidgetKind[]): Promise<void>;
    /** The system calls `refreshTimeline` periodically, and launches the process if necessary. */
    registerBackgroundRefresh(refreshTimeline: TimelineRefresher): Unsubscribe;
}
