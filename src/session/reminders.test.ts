import { updateDevicePreferences } from '@/storage/device-preferences';

import { flushPromises, OfflinePhone } from '../../tests/sync/support/offline-phone';
import { startReminders } from './reminders';

let phone;
let notifications;

async function enableVerseReminder(minuteOfDay) {
    const verseReminder = { isEnabled: true, minuteOfDay };
    updateDevicePreferences(phone.deviceStorage, { verseReminder });
    await flushPromises();
}

async function returnToForeground() {
    phone.services.system.emitForeground();
    await flushPromises();
}

beforeEach(async () => {
    phone = new OfflinePhone();
    notifications = phone.services.notifications;
    notifications.permission = 'granted';
    await phone.openSession();
    startReminders(phone);
});

test.each([
    [30, 13 * 60],
    [29, 7 * 60],
])('at noon, schedules %d verses for minuteOfDay %d', async (expectedCount, minuteOfDay) => {
    await enableVerseReminder(minuteOfDay);

    expect(notifications.schedule).toHaveLength(expectedCount);
});

test('clears the schedule at sign-out', async () => {
    await enableVerseReminder(7 * 60);

    phone.closeSession();
    await flushPromises();

    expect(notifications.schedule).toEqual([]);
});

test.each([
    ['granted', 0],
    ['denied', 1],
])(
    'with permission %s, repeats an unchanged schedule %d times in the foreground',
    async (permission, expectedCount) => {
        notifications.permission = permission;
        await enableVerseReminder(7 * 60);
        const replaceSchedule = jest.spyOn(notifications, 'replaceSchedule');

        await returnToForeground();

        expect(replaceSchedule).toHaveBeenCalledTimes(expectedCount);
    },
);
