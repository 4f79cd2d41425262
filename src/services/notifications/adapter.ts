import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/locale';

import type { NotificationPermission, NotificationService } from '.';

const CHANNEL_ID = 'reminders';

function convertPermission({
    granted,
    status,
    canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
    // Android 13 reports `granted` with a denied `status` if the app's notifications are turned off.
    if (granted) return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither a notification nor the permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('settings.reminders.title'),
        importance: Notifications.AndroidImportance.DEFAULT,
    });
}

export function createNotificationAdapter(): NotificationService {
    // Without a handler, a notification that is due while the app is open is not shown.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: false,
            shouldSetBadge: false,
        }),
    });

    return {
        getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
        async requestPermission() {
            await createChannel();
            return convertPermission(await Notifications.requestPermissionsAsync());
        },
        async replaceSchedule(notifications) {
            await createChannel();
            await Notifications.cancelAllScheduledNotificationsAsync();
            for (const { timeMs, title, body, path } of notifications) {
                await Notifications.scheduleNotificationAsync({
                    content: { title, body, sound: true, data: { path } },
                    trigger: {
                        type: Notifications.SchedulableTriggerInputTypes.DATE,
                        date: timeMs,
                        channelId: CHANNEL_ID,
                    },
                });
            }
        },
        watchOpenedPaths(listener) {
            function reportResponse(response: Notifications.NotificationResponse | null): void {
                const path = response?.notification.request.content.data?.path;
                if (typeof path !== 'string') return;
                Notifications.clearLastNotificationResponse();
                listener(path);
            }

            reportResponse(Notifications.getLastNotificationResponse());
            const subscription =
                Notifications.addNotificationResponseReceivedListener(reportResponse);
            return () => subscription.remove();
        },
    };
}
