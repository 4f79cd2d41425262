import { waitFor } from '@testing-library/react-native';

import { createPlan, editPlan, endPlan, getActivePlan, getPlanWorkout } from '@/crud/plan';
import {
    getEntitlement,
    hasActiveEntitlement,
    purchaseSubscription,
    restoreSubscription,
} from '@/crud/subscription';
import { deleteWorkout, saveWorkout } from '@/crud/workout';
import { addDays, getWeekday } from '@/domain/dates';
import { SUBSCRIPTION_PRODUCT_IDS } from '@/domain/schema';
import { getToday } from '@/services/clock';
import { planFormat } from '@/storage/formats';

import { disposeRuntime } from '../../dev/dispose-runtime';
import { startPlan, subscribeAthlete } from '../support/subscription';
import { createSecondDevice, createSignedInDevice } from './support/device';
import { readServerDocument, writeServerDocument } from '../support/server';
import { createRecording } from '../support/workouts';

const MS_PER_DAY = 86_400_000;

let device;
let otherDevice;
let billing;

const purchaseYear = () => purchaseSubscription(device.account, SUBSCRIPTION_PRODUCT_IDS.year);

async function setUpDevice() {
    device = await createSignedInDevice();
    otherDevice = null;
    // The server dates a plan on the real clock.
    device.services.clock.setWallTime(Date.now());
    billing = device.services.billing;
}

async function disposeDevices() {
    for (const usedDevice of [device, otherDevice].filter(Boolean)) {
        await disposeRuntime(usedDevice.runtime);
        usedDevice.runtime = null;
    }
}

async function reconnectDevice() {
    device.setOnline(true);
    await device.waitUntilSynced();
}

function disconnectDuringPurchase() {
    const purchase = billing.purchase.bind(billing);
    jest.spyOn(billing, 'purchase').mockImplementationOnce((offerId, appAccountToken) => {
        device.setOnline(false);
        return purchase(offerId, appAccountToken);
    });
}

/** The server handles the next call of `functionName`, but the client sees a connection failure. */
function dropNextResponse(functionName) {
    const originalFetch = globalThis.fetch;
    const spy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
        const response = await originalFetch(url, options);
        if (!String(url).endsWith(`/${functionName}`)) return response;
        spy.mockRestore();
        throw new TypeError('Network request failed');
    });
}

describe('a subscription', () => {
    beforeEach(setUpDevice);
    afterEach(disposeDevices);

    test('is stored as the free entitlement for a new account', async () => {
        await device.waitForSyncState({ hasLoadedPlans: true });

        expect(getEntitlement(device.account)).toEqual({
            stravaLinked: false,
            stravaRevoked: false,
            isSubscriber: false,
            subscriptionExpiresAt: null,
        });
    });

    test('takes no payment while the server is unreachable', async () => {
        device.setOnline(false);

        await expect(purchaseYear()).rejects.toMatchObject({ code: 'offline' });

        expect(await billing.listUnfinishedTransactions()).toEqual([]);
    });

    test('that was paid offline is verified and finished after a restart', async () => {
        disconnectDuringPurchase();
        expect(await purchaseYear()).toBe('unverified');
        expect(await billing.listUnfinishedTransactions()).toHaveLength(1);

        await device.relaunchApp();
        await reconnectDevice();

        expect(hasActiveEntitlement(device.account)).toBe(true);
        expect(await billing.listUnfinishedTransactions()).toEqual([]);
    });

    test('starts when a pending purchase is approved', async () => {
        billing.purchaseOutcome = 'pending';
        expect(await purchaseYear()).toBe('pending');

        billing.approvePendingPurchase();
        await device.waitUntilSynced();

        expect(hasActiveEntitlement(device.account)).toBe(true);
    });

    test('cannot be restored by another account', async () => {
        await subscribeAthlete(device.runtime);
        await device.runtime.signOut();
        await device.createAccount();

        expect(await restoreSubscription(device.account)).toBe('otherAccount');
    });
});

describe('a plan', () => {
    let input;
    let plan;
    let sessions;
    let restDay;

    const getDay = ({ account }, { id }) => getPlanWorkout(account, id)?.planWorkout;
    const getServerPath = ({ id }) => `users/${plan.userId}/planWorkouts/${id}`;

    function saveRun(date, planWorkoutId) {
        const startedAt = Date.parse(`${date}T07:00Z`);
        const recording = createRecording({ startedAt, planWorkoutId });
        saveWorkout(device.account, recording);
        return recording.id;
    }

    beforeEach(async () => {
        await setUpDevice();
        await subscribeAthlete(device.runtime);
        const today = getToday(device.services.clock);
        input = {
            templateKey: 'faster-5k',
            fitnessInput: { recent5kSec: 1500, longestRideKm: undefined },
            daysPerWeek: 3,
            longDay: getWeekday(today),
            startDate: addDays(today, 1),
        };
        const records = await startPlan(device.runtime, input);
        plan = records.plan;
        sessions = records.planWorkouts.filter(({ kind }) => kind !== 'rest');
        restDay = records.planWorkouts.find(({ kind }) => kind === 'rest');
    });
    afterEach(disposeDevices);

    test('that is swapped and skipped offline becomes equal on a second device', async () => {
        otherDevice = await createSecondDevice(device);
        device.setOnline(false);
        const moves = [
            { planWorkoutId: sessions[0].id, date: restDay.date },
            { planWorkoutId: restDay.id, date: sessions[0].date },
        ];
        editPlan(device.account, plan.id, { type: 'swap', moves });
        editPlan(device.account, plan.id, { type: 'skip', planWorkoutId: sessions[1].id });
        const offlinePlan = getActivePlan(device.account);

        await reconnectDevice();

        await waitFor(() => expect(getDay(otherDevice, sessions[1]).status).toBe('skipped'));
        expect(getDay(otherDevice, sessions[0]).date).toBe(restDay.date);
        expect(getActivePlan(otherDevice.account)).toEqual(offlinePlan);
    });

    test('has a done day from the offline save of its workout onward', async () => {
        device.setOnline(false);

        const workoutId = saveRun(sessions[0].date, sessions[0].id);

        expect(getDay(device, sessions[0])).toMatchObject({ status: 'done', workoutId });
        await reconnectDevice();
        expect(getDay(device, sessions[0])).toMatchObject({ status: 'done', workoutId });
    });

    test('has a scheduled day from the offline deletion of its workout onward', async () => {
        const workoutId = saveRun(sessions[0].date, sessions[0].id);
        await device.waitUntilSynced();
        device.setOnline(false);

        deleteWorkout(device.account, workoutId);

        expect(getDay(device, sessions[0])).toEqual(sessions[0]);
        await reconnectDevice();
        expect(await readServerDocument(getServerPath(sessions[0]))).toMatchObject(sessions[0]);
    });

    test('links a workout that replaces a deleted one before either change is sent', async () => {
        const planWorkoutId = sessions[0].id;
        const deletedWorkoutId = saveRun(sessions[0].date, planWorkoutId);
        await device.waitUntilSynced();
        device.setOnline(false);
        deleteWorkout(device.account, deletedWorkoutId);
        const workoutId = saveRun(sessions[0].date, null);

        editPlan(device.account, plan.id, { type: 'link', planWorkoutId, workoutId });
        await reconnectDevice();

        expect(await readServerDocument(getServerPath(sessions[0]))).toMatchObject({ workoutId });
    });

    test('that is completed offline stays completed when the next one starts', async () => {
        device.setOnline(false);
        endPlan(device.account, plan.id, 'completed');
        expect(getActivePlan(device.account)).toBeNull();

        device.setOnline(true);
        await createPlan(device.account, input);

        expect(getPlanWorkout(device.account, sessions[0].id).plan.status).toBe('completed');
    });

    test('is created once if the request is retried after a lost response', async () => {
        const nextInput = { ...input, templateKey: 'first-10k' };
        dropNextResponse('createPlan');
        await expect(createPlan(device.account, nextInput)).rejects.toMatchObject({
            name: 'ApiError',
        });

        const nextPlan = await startPlan(device.runtime, nextInput);

        expect(device.account.storage.listIds(planFormat)).toEqual([plan.id, nextPlan.plan.id]);
    });

    test('moves forward 2 weeks on renewal if a frozen session is 9 days old', async () => {
        const frozenDate = addDays(getToday(device.services.clock), -9);
        await writeServerDocument(getServerPath(sessions[0]), { date: frozenDate });
        billing.lapseSubscription(Date.now() - 10 * MS_PER_DAY);
        await device.waitUntilSynced();
        expect(hasActiveEntitlement(device.account)).toBe(false);

        await purchaseYear();

        const expectedDate = addDays(sessions[1].date, 14);
        await waitFor(() => expect(getDay(device, sessions[1]).date).toBe(expectedDate));
    });
});
