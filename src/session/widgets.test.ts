import { setImmediate as flushPromises } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import { createDefaultSettings } from '@/crud/settings';
import { addDays } from '@/domain/dates';
import {
    activePlanIdFormat,
    entitlementFormat,
    planFormat,
    planWorkoutsFormat,
    settingsFormat,
} from '@/storage/formats';
import { openAccountStorage, openDeviceStorage } from '@/storage/typed-storage';
import { removeWorkout, storeWorkouts } from '@/storage/workouts';

import { createFakeServices } from '../../dev/fake-services';
import { FakeWidgets } from '../../dev/fakeWidgets';
import { createWorkout } from '../../tests/support/workouts';
import { createActivePlan, SUBSCRIBED, TODAY } from '../../tests/widgets/states';
import { startWidgets } from './widgets';

const MS_PER_DAY = 86_400_000;

async function launchApp(services = createFakeServices()) {
    const storage = openAccountStorage(services.keyValue, 'owner');
    const session = { storage, services, outbox: { listPayloads: () => [] } };
    const store = createStore(() => ({ session }));
    const widgets = new FakeWidgets();
    startWidgets({ widgets, services, deviceStorage: openDeviceStorage(services.keyValue), store });
    await flushPromises();
    return { services, storage, store, widgets };
}

function storePlan(storage, { plan, planWorkouts } = createActivePlan()) {
    storage.writeValue(entitlementFormat, SUBSCRIBED);
    storage.writeValue(planFormat, plan, plan.id);
    storage.writeValue(planWorkoutsFormat, planWorkouts, plan.id);
    storage.writeValue(activePlanIdFormat, plan.id);
}

async function getTodayEntry(widgets) {
    await flushPromises();
    return widgets.timeline[0];
}

function createServicesWithSteps(stepCount) {
    const services = createFakeServices();
    services.health.stepCount = stepCount;
    return services;
}

afterEach(() => jest.restoreAllMocks());

test('publishes every widget at launch', async () => {
    const services = createFakeServices();
    const widgets = new FakeWidgets();

    startWidgets({
        widgets,
        services,
        deviceStorage: openDeviceStorage(services.keyValue),
        store: createStore(() => ({ session: null })),
    });
    await flushPromises();

    expect(widgets.changedKinds).toEqual(['verse', 'plan', 'week', 'steps', 'latest']);
});

test('publishes only the week and the latest workout after a save', async () => {
    const { storage, widgets } = await launchApp();

    storeWorkouts(storage, [createWorkout()]);

    expect((await getTodayEntry(widgets)).week.headline).toEqual({ value: '3.1', unit: 'mi' });
    expect(widgets.changedKinds).toEqual(['week', 'latest']);
});

test('removes a deleted workout from the week, the latest workout and the plan', async () => {
    const { storage, widgets } = await launchApp();
    storeWorkouts(storage, [createWorkout()]);
    storePlan(storage, createActivePlan({ status: 'done', workoutId: 'workout-1' }));
    await flushPromises();

    removeWorkout(storage, 'workout-1');

    expect(await getTodayEntry(widgets)).toMatchObject({
        week: { headline: { value: '0' } },
        latest: { headline: { value: 'No workouts yet' } },
        plan: { headline: { value: '5 × 3 min intervals' } },
    });
});

test('refreshes after a units change', async () => {
    const { storage, widgets } = await launchApp();

    storage.writeValue(settingsFormat, { ...createDefaultSettings(), units: 'km' });

    expect((await getTodayEntry(widgets)).week.headline.unit).toBe('km');
});

test('refreshes after a plan change', async () => {
    const { storage, widgets } = await launchApp();
    storePlan(storage);
    await flushPromises();

    storage.writeValue(
        planWorkoutsFormat,
        createActivePlan({ status: 'skipped' }).planWorkouts,
        'plan-1',
    );

    expect((await getTodayEntry(widgets)).plan.headline.value).toBe('Skipped');
});

test('hides the plan workout when the server revokes the entitlement', async () => {
    const { storage, widgets } = await launchApp();
    storePlan(storage);
    await flushPromises();

    storage.writeValue(entitlementFormat, { ...SUBSCRIBED, isSubscriber: false });

    expect((await getTodayEntry(widgets)).plan.headline.value).toBe('Plan on hold');
});

test('removes the account’s data from every entry at sign-out', async () => {
    const { storage, store, widgets } = await launchApp(createServicesWithSteps(3208));
    storeWorkouts(storage, [createWorkout()]);
    storePlan(storage);
    await flushPromises();

    store.setState({ session: null });

    expect((await getTodayEntry(widgets)).week.headline.value).toBe('Sign in');
    expect(JSON.stringify(widgets.timeline)).not.toMatch(/Morning run|3,208|plan-day/);
});

test('publishes once for a batch of writes', async () => {
    const { storage, widgets } = await launchApp();
    widgets.publishCount = 0;

    storeWorkouts(
        storage,
        Array.from({ length: 50 }, (_, index) => createWorkout({ id: `workout-${index}` })),
    );
    await flushPromises();

    expect(widgets.publishCount).toBe(1);
});

test('does not publish a change that no widget shows', async () => {
    const { storage, widgets } = await launchApp();
    storeWorkouts(storage, [createWorkout()]);
    await flushPromises();
    widgets.publishCount = 0;

    storeWorkouts(storage, [createWorkout({ notes: 'Windy' })]);
    await flushPromises();

    expect(widgets.publishCount).toBe(0);
});

test('reads as many stored values with 1,000 workouts as with 100', async () => {
    async function countReads(workoutCount) {
        const { storage, widgets } = await launchApp();
        const workouts = Array.from({ length: workoutCount }, (_, index) =>
            createWorkout({ id: `workout-${index}`, localDate: addDays(TODAY, -index) }),
        );
        storeWorkouts(storage, workouts);
        await flushPromises();
        const readValue = jest.spyOn(storage, 'readValue');
        await widgets.runBackgroundRefresh();
        return readValue.mock.calls.length;
    }

    expect(await countReads(1000)).toBe(await countReads(100));
});

test('repeats a failed update in the foreground', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services, storage, widgets } = await launchApp();
    widgets.error = new Error('App group is unavailable');
    storeWorkouts(storage, [createWorkout()]);
    await flushPromises();
    widgets.error = null;

    services.system.emitForeground();

    expect((await getTodayEntry(widgets)).latest.caption).toBe('Morning run');
});

test('starts from Thursday in a background refresh on Thursday', async () => {
    const { services, storage, widgets } = await launchApp();
    storePlan(storage);
    await flushPromises();
    services.clock.advanceTime(MS_PER_DAY);

    const [entry] = await widgets.runBackgroundRefresh();

    expect(entry).toMatchObject({
        date: '2027-01-07',
        plan: { url: 'unweary://plan-day/thursday' },
    });
});

describe('steps', () => {
    test('are published before a background refresh resolves', async () => {
        const { services, widgets } = await launchApp();
        services.health.stepCount = 6000;

        await widgets.runBackgroundRefresh();

        expect(widgets.timeline[0].steps.headline.value).toBe('6,000');
    });

    test.each([
        ['keep the count on the same day', 3_600_000, '3,208'],
        ['show no count on the next day', MS_PER_DAY, '—'],
    ])('%s if the read fails after a relaunch', async (_title, delayMs, expectedValue) => {
        const { services } = await launchApp(createServicesWithSteps(3208));
        jest.spyOn(services.health, 'getStepCount').mockRejectedValue(
            new Error('Device is locked'),
        );
        services.clock.advanceTime(delayMs);

        const { widgets } = await launchApp(services);

        expect(widgets.timeline[0].steps.headline.value).toBe(expectedValue);
    });

    test('ask for access once the permission is denied', async () => {
        const { services, widgets } = await launchApp();
        services.health.permission = 'denied';

        services.system.emitForeground();

        expect((await getTodayEntry(widgets)).steps.caption).toBe('Allow access in Apple Health');
    });

    test('do not delay the other widgets', async () => {
        const services = createFakeServices();
        jest.spyOn(services.health, 'getStepCount').mockReturnValue(new Promise(() => {}));

        const { widgets } = await launchApp(services);

        expect(widgets.timeline[0].date).toBe(TODAY);
    });
});
