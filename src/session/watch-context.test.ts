import { getPlanWorkout } from '@/crud/plan';
import { updateSettings } from '@/crud/settings';
import { createPlanRecords } from '@/domain/plan-state';
import { updateDevicePreferences } from '@/storage/device-preferences';
import { patchEntitlement } from '@/storage/entitlement';
import { storePlans, storePlanWorkouts } from '@/storage/plans';

import { flushPromises, OfflinePhone, USER_ID } from '../../tests/sync/support/offline-phone';
import { startWatchContext } from './watch-context';

const WEEK_MS = 7 * 86_400_000;

let phone;
let watch;
let stopWatchContext;

async function launchApp() {
    stopWatchContext?.();
    await phone.openSession();
    stopWatchContext = startWatchContext(phone, watch);
    await flushPromises();
}

beforeEach(async () => {
    phone = new OfflinePhone();
    watch = phone.services.watch;
    await launchApp();
});

test('sends the user id', () => {
    expect(watch.account.userId).toBe(USER_ID);
});

test('sends the verses of 14 days from today', () => {
    const dates = watch.account.verses.map(({ date }) => date);

    expect(dates).toHaveLength(14);
    expect([dates[0], dates[13]]).toEqual(['2027-01-06', '2027-01-19']);
});

test('sends changed settings', async () => {
    updateSettings(phone.account, { units: 'km', healthSync: false });
    await flushPromises();

    expect(watch.account.settings).toMatchObject({ units: 'km', healthSync: false });
});

test('sends changed cue preferences', async () => {
    updateDevicePreferences(phone.deviceStorage, { paceAlerts: false });
    await flushPromises();

    expect(watch.account.settings.paceAlerts).toBe(false);
});

test('advances the dates in the foreground', async () => {
    phone.services.clock.advanceTime(WEEK_MS);

    phone.services.system.emitForeground();
    await flushPromises();

    expect(watch.account.verses[0].date).toBe('2027-01-13');
});

test('repeats a failed context update in the foreground', async () => {
    watch.account = null;
    watch.emitSendError();

    phone.services.system.emitForeground();
    await flushPromises();

    expect(watch.account.userId).toBe(USER_ID);
});

test('clears the account at sign-out', async () => {
    phone.closeSession();
    await flushPromises();

    expect(watch.account).toBeNull();
});

describe('with a plan of 3 days a week', () => {
    beforeEach(async () => {
        const { storage } = phone.account;
        const { plan, planWorkouts } = createPlanRecords({
            planId: 'plan',
            userId: USER_ID,
            input: {
                templateKey: 'first-5k',
                fitnessInput: { recent5kSec: 1800 },
                daysPerWeek: 3,
                longDay: 3,
                startDate: '2027-01-06',
            },
            utcOffsetMin: 0,
            nowMs: Date.UTC(2027, 0, 6),
        });
        patchEntitlement(storage, { isSubscriber: true, subscriptionExpiresAt: Date.UTC(2028, 0) });
        storePlans(storage, [plan]);
        storePlanWorkouts(storage, planWorkouts);
        await flushPromises();
    });

    test('sends the 6 plan workouts of 14 days', () => {
        expect(watch.account.planWorkouts).toHaveLength(6);
    });

    test('sends the verse audio of each plan workout', () => {
        expect(watch.sentAudioFiles).toHaveLength(6);
    });

    test('sends no audio file again after a relaunch', async () => {
        await launchApp();

        expect(watch.sentAudioFiles).toHaveLength(6);
    });

    test('repeats the audio transfers in the foreground after one fails', async () => {
        watch.emitSendError();

        phone.services.system.emitForeground();
        await flushPromises();

        expect(watch.sentAudioFiles).toHaveLength(12);
    });

    test('sends everything again to a reinstalled watch app', async () => {
        watch.setAppInstalled(false);
        await flushPromises();

        watch.setAppInstalled(true);
        await flushPromises();

        expect(watch.account.planWorkouts).toHaveLength(6);
        expect(watch.sentAudioFiles).toHaveLength(12);
    });

    test('sends no plan workouts after the subscription lapses', async () => {
        patchEntitlement(phone.account.storage, { isSubscriber: false });
        await flushPromises();

        expect(watch.account.planWorkouts).toEqual([]);
    });

    test('an imported workout completes the plan workout that the watch was sent', async () => {
        const planWorkoutId = watch.account.planWorkouts[0].id;

        const workoutId = watch.deliverWorkout({ userId: USER_ID, planWorkoutId });
        await flushPromises();

        expect(getPlanWorkout(phone.account, planWorkoutId).planWorkout).toMatchObject({
            status: 'done',
            workoutId,
        });
    });

    test('omits a completed plan workout from the next context', async () => {
        const planWorkoutId = watch.account.planWorkouts[0].id;

        watch.deliverWorkout({ userId: USER_ID, planWorkoutId });
        await flushPromises();

        expect(watch.account.planWorkouts).toHaveLength(5);
    });
});
