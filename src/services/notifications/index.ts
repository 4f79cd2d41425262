import type { Unsubscribe } from '../listeners';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface ScheduledNotification {
    /** Epoch milliseconds. */
    timeMs: number;
    title: string;
    body: string;
    /** The route that a press on the notification opens. */
    path: string;
}

/** Local notifications only. */
export interface NotificationService {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    /** Cancels every pending notification first. iOS keeps at most 64. Calls must not overlap. */
    replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
    /** Also reports, once, the notification that launched the app. */
    watchOpenedPaths(listener: (path: string) => void): Unsubscribe;
}
