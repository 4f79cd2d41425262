import type { StoreApi } from 'zustand/vanilla';

import { addDays, type LocalDate, resolveLocalTimeMs } from '@/domain/dates';
import { getVerseForDate } from '@/domain/verse';
import type { Services } from '@/services';
import { getToday } from '@/services/clock';
import type { ScheduledNotification } from '@/services/notifications';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscription';
import {
    devicePreferencesFormat,
    readDevicePreferences,
    type Reminder,
} from '@/storage/device-preferences';
import type { TypedStorage } from '@/storage/typed-storage';

import type { AppState } from './app-runtime';

/** Each day's text differs, so a repeating notification cannot be used. iOS keeps at most 64. */
const SCHEDULED_DAY_COUNT = 30;

type NotificationContent = Omit<ScheduledNotification, 'timeMs'>;

function createVerseContent(date: LocalDate): NotificationContent {
    const { reference, text } = getVerseForDate(date);
    return { title: reference, body: text, path: `/verse?date=${date}` };
}

function listNotifications(
    { clock }: Services,
    reminder: Reminder,
    createContent: (date: LocalDate) => NotificationContent | null,
): ScheduledNotification[] {
    if (!reminder.isEnabled) return [];

    const nowMs = clock.getWallTimeMs();
    const today = getToday(clock);
    const dates = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addDays(today, index));

    return dates.flatMap((date) => {
        const timeMs = resolveLocalTimeMs(date, reminder.minuteOfDay, clock);
        const content = createContent(date);
        return content && timeMs > nowMs ? [{ ...content, timeMs }] : [];
    });
}

interface ReminderDependencies {
    services: Services;
    deviceStorage: TypedStorage;
    store: StoreApi<AppState>;
}

/** Renews the schedule at launch, on return to the foreground and when its inputs change. */
export function startReminders({
    services,
    deviceStorage,
    store,
}: ReminderDependencies): Unsubscribe {
    let lastUpdate = Promise.resolve();
    let lastScheduleJson: string | null = null;

    function createSchedule(): ScheduledNotification[] {
        if (!store.getState().session) return [];
        const { verseReminder } = readDevicePreferences(deviceStorage);
        return listNotifications(services, verseReminder, createVerseContent);
    }

    async function replaceChangedSchedule(): Promise<void> {
        const schedule = createSchedule();
        const scheduleJson = JSON.stringify(schedule);
        if (scheduleJson === lastScheduleJson) return;
        lastScheduleJson = null;
        await services.notifications.replaceSchedule(schedule);
        // iOS discards what is scheduled without permission, so the next update must repeat it.
        if ((await services.notifications.getPermission()) === 'granted')
            lastScheduleJson = scheduleJson;
    }

    function updateSchedule(): void {
        lastUpdate = lastUpdate
            .then(replaceChangedSchedule)
            .catch((error: unknown) => console.warn('replaceSchedule failed', error));
    }

    updateSchedule();
    return combineSubscriptions(
        services.system.watchForeground(updateSchedule),
        store.subscribe(({ session }, previous) => {
            if (session !== previous.session) updateSchedule();
        }),
        deviceStorage.watchChanges((formatName) => {
            if (formatName === devicePreferencesFormat.name) updateSchedule();
        }),
    );
}
