import type {
    NotificationPermission,
    NotificationService,
    ScheduledNotification,
} from '@/services/notifications';
import { ListenerSet, type Unsubscribe } from '@/services/listeners';

export class FakeNotifications implements NotificationService {
    permission: NotificationPermission = 'undetermined';
    permissionAfterRequest: NotificationPermission = 'granted';
    schedule: ScheduledNotification[] = [];

    private readonly pathListeners = new ListenerSet<[string]>();

    async getPermission(): Promise<NotificationPermission> {
        return this.permission;
    }

    async requestPermission(): Promise<NotificationPermission> {
        if (this.permission === 'undetermined') this.permission = this.permissionAfterRequest;
        return this.permission;
    }

    async replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
        this.schedule = notifications;
    }

    watchOpenedPaths(listener: (path: string) => void): Unsubscribe {
        return this.pathListeners.addListener(listener);
    }

    openNotification({ path }: ScheduledNotification): void {
        this.pathListeners.notifyListeners(path);
    }
}
