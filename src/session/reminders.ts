import type { StoreApi } from 'zustand/vanilla';

import { getActivePlan, PLAN_FORMATS } from '@/crud/plan';
import { getSettings } from '@/crud/settings';
import { hasActiveEntitlement } from '@/crud/subscription';
import { addDays, type LocalDate, resolveLocalTimeMs } from '@/domain/dates';
import { getVerseForDate } from '@/domain/verse';
import { getSessionTitle } from '@/locale/plan-sessions';
import { formatSessionSummary } from '@/locale/plan-summaries';
import type { Services } from '@/services';
import { getToday } from '@/services/clock';
import type { ScheduledNotification } from '@/services/notifications';
import { combineSubscriptions, type Unsubscribe } from '@/services/listeners';
import { TaskRunner } from '@/services/task-runner';
import {
    devicePreferencesFormat,
    readDevicePreferences,
    type Reminder,
} from '@/storage/device-preferences';
import { entitlementFormat, settingsFormat } from '@/storage/formats';
import type { TypedStorage } from '@/storage/typed-storage';

import type { AccountSession } from './account-session';
import type { AppState } from './app-runtime';
import { watchStoredInputs } from './stored-inputs';

/** Each day's text differs, so a repeating notification cannot be used. iOS keeps at most 64. */
const SCHEDULED_DAY_COUNT = 30;

const INPUT_FORMATS = [devicePreferencesFormat, entitlementFormat, settingsFormat, ...PLAN_FORMATS];

type NotificationContent = Omit<ScheduledNotification, 'timeMs'>;

function createVerseContent(date: LocalDate): NotificationContent {
    const { reference, text } = getVerseForDate(date);
    return { title: reference, body: text, path: `/verse?date=${date}` };
}

function createTrainingContents(session: AccountSession): Map<LocalDate, NotificationContent> {
    const activePlan = getActivePlan(session);
    const units = getSettings(session)?.units;
    if (!activePlan || !units || !hasActiveEntitlement(session)) return new Map();

    const { sport } = activePlan.plan;
    const scheduledDays = activePlan.planWorkouts.filter(
        (day) => day.kind !== 'rest' && day.status === 'scheduled',
    );
    return new Map(
        scheduledDays.map((day) => [
            day.date,
            {
                title: getSessionTitle(day, sport, units),
                body: formatSessionSummary(day, sport, units),
                path: `/plan-day/${day.id}`,
            },
        ]),
    );
}

function listNotifications(
    { clock }: Services,
    reminder: Reminder,
    createContent: (date: LocalDate) => NotificationContent | undefined,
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
    const runner = new TaskRunner('replaceSchedule');
    let lastScheduleJson: string | null = null;

    function createSchedule(): ScheduledNotification[] {
        const { session } = store.getState();
        if (!session) return [];
        const { verseReminder, trainingReminder } = readDevicePreferences(deviceStorage);
        const trainingContents = trainingReminder.isEnabled
            ? createTrainingContents(session)
            : null;
        return [
            ...listNotifications(services, verseReminder, createVerseContent),
            ...listNotifications(services, trainingReminder, (date) => trainingContents?.get(date)),
        ];
    }

    async function replaceChangedSchedule(): Promise<void> {
        const schedule = createSchedule();
        const scheduleJson = JSON.stringify(schedule);
        if (scheduleJson === lastScheduleJson) return;
        lastScheduleJson = null;
        await services.notifications.replaceSchedule(schedule);
        // iOS discards what is scheduled without permission, so the next update must repeat it.
        const permission = await services.notifications.getPermission();
        if (permission === 'granted') lastScheduleJson = scheduleJson;
    }

    function queueUpdate(): void {
        void runner.queueRun(replaceChangedSchedule);
    }

    queueUpdate();
    return combineSubscriptions(
        services.system.watchForeground(queueUpdate),
        watchStoredInputs({ deviceStorage, store }, INPUT_FORMATS, queueUpdate),
    );
}
