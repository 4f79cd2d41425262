import { claimWatchWorkout, consumePendingVerse, discardWatchWorkout } from '@/crud/watch';
import { deleteWorkout, getWorkout, listWorkoutSummaries } from '@/crud/workout';
import { storeDeletedAccount } from '@/storage/device-accounts';

import { createWatchWorkoutFile } from '../../dev/simulation/watch-workout';
import { createTrack } from '../../tests/support/tracks';
import { flushPromises, OfflinePhone, USER_ID } from '../../tests/sync/support/offline-phone';

const track = createTrack([{ durationSec: 600, speedMps: 3, hr: 150 }]);

let phone;
let watch;

const listWorkoutIds = () => listWorkoutSummaries(phone.account).map(({ id }) => id);
const listUnclaimedWorkouts = () => phone.account.watchStore.getState().unclaimedWorkouts;
const countCopies = () => ({
    onWatch: watch.unacknowledgedWorkouts.size,
    onPhone: watch.receivedFiles.size,
});

async function deliverWorkout(options = {}) {
    const workoutId = watch.deliverWorkout({ userId: USER_ID, track, ...options });
    await flushPromises();
    return workoutId;
}

/** Finishes a workout on the watch without transferring it. */
function recordWorkout() {
    const file = createWatchWorkoutFile(phone.services.clock, { userId: USER_ID, track });
    watch.unacknowledgedWorkouts.set(file.id, file);
    return file;
}

async function resendWorkouts() {
    watch.resendWorkouts();
    await flushPromises();
}

beforeEach(async () => {
    phone = new OfflinePhone();
    watch = phone.services.watch;
    await phone.openSession();
});

describe('a delivered workout', () => {
    test('is saved with statistics from its samples', async () => {
        const workoutId = await deliverWorkout();

        expect(getWorkout(phone.account, workoutId)).toMatchObject({
            source: 'watch',
            distanceM: expect.closeTo(1800, -1),
            movingSec: 600,
            avgHr: 150,
        });
    });

    test('is acknowledged, and its file is removed', async () => {
        await deliverWorkout();

        expect(countCopies()).toEqual({ onWatch: 0, onPhone: 0 });
    });

    test('is imported at launch if it arrived while the app was not running', async () => {
        phone.closeSession();
        const workoutId = await deliverWorkout();

        await phone.openSession();

        expect(listWorkoutIds()).toEqual([workoutId]);
    });

    test('is imported in the foreground if its event was missed', async () => {
        const file = recordWorkout();
        watch.receivedFiles.set(`${file.id}-1.json`, JSON.stringify(file));

        phone.services.system.emitForeground();
        await flushPromises();

        expect(listWorkoutIds()).toEqual([file.id]);
    });

    test('waits for the first download of the account', async () => {
        phone.account.syncStore.setState({ hasLoadedPlans: false });
        const workoutId = await deliverWorkout();
        expect(listWorkoutIds()).toEqual([]);

        phone.account.syncStore.setState({ hasLoadedPlans: true });
        await flushPromises();

        expect(listWorkoutIds()).toEqual([workoutId]);
    });

    test('is acknowledged when the watch session becomes available', async () => {
        watch.setAppInstalled(false);
        await deliverWorkout();
        expect(countCopies()).toEqual({ onWatch: 1, onPhone: 1 });

        watch.setAppInstalled(true);
        await flushPromises();

        expect(countCopies()).toEqual({ onWatch: 0, onPhone: 0 });
    });
});

describe('after a lost acknowledgement', () => {
    let workoutId;

    beforeEach(async () => {
        watch.dropsAcknowledgements = true;
        workoutId = await deliverWorkout();
        watch.dropsAcknowledgements = false;
    });

    test('the duplicate is dropped and acknowledged', async () => {
        await resendWorkouts();

        expect(listWorkoutIds()).toEqual([workoutId]);
        expect(countCopies()).toEqual({ onWatch: 0, onPhone: 0 });
    });

    test('the duplicate does not restore a deleted workout', async () => {
        deleteWorkout(phone.account, workoutId);

        await resendWorkouts();

        expect(listWorkoutIds()).toEqual([]);
        expect(countCopies()).toEqual({ onWatch: 0, onPhone: 0 });
    });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
    'a relaunch completes an import that ended after %i writes',
    async (writeCount) => {
        jest.spyOn(console, 'warn').mockImplementation();
        phone.services.keyValue.remainingWriteCount = writeCount;
        const workoutId = await deliverWorkout();
        expect(countCopies()).toEqual({ onWatch: 1, onPhone: 1 });

        await phone.openSession();

        expect(listWorkoutIds()).toEqual([workoutId]);
        expect(phone.account.syncStore.getState().pendingCount).toBe(1);
        expect(countCopies()).toEqual({ onWatch: 0, onPhone: 0 });
    },
);

describe('a truncated file', () => {
    let file;

    beforeEach(async () => {
        file = recordWorkout();
        watch.deliverFile(file.id, JSON.stringify(file).slice(0, 1000));
        await flushPromises();
    });

    test('is removed without an acknowledgement', () => {
        expect(listWorkoutIds()).toEqual([]);
        expect(countCopies()).toEqual({ onWatch: 1, onPhone: 0 });
    });

    test('is replaced by the next transfer', async () => {
        await resendWorkouts();

        expect(listWorkoutIds()).toEqual([file.id]);
    });
});

test('one copy of a file of an unknown version is kept without an acknowledgement', async () => {
    recordWorkout().version = 2;

    await resendWorkouts();
    await resendWorkouts();

    expect(listWorkoutIds()).toEqual([]);
    expect(countCopies()).toEqual({ onWatch: 1, onPhone: 1 });
});

describe('a file of another account', () => {
    let workoutId;

    beforeEach(async () => {
        workoutId = await deliverWorkout({ userId: 'other' });
    });

    test('is kept as one copy, and not imported', async () => {
        await resendWorkouts();

        expect(listWorkoutIds()).toEqual([]);
        expect(listUnclaimedWorkouts()).toEqual([]);
        expect(countCopies()).toEqual({ onWatch: 1, onPhone: 1 });
    });

    test('is imported when that account signs in', async () => {
        phone.storeInitialDownload('other');

        await phone.openSession('other');

        expect(listWorkoutIds()).toEqual([workoutId]);
    });

    test('is discarded if that account has been deleted', async () => {
        storeDeletedAccount(phone.deviceStorage, { userId: 'other', isCleared: true });

        await resendWorkouts();

        expect(listWorkoutIds()).toEqual([]);
        expect(countCopies()).toEqual({ onWatch: 0, onPhone: 0 });
    });
});

describe('a file without a user id', () => {
    let workoutId;

    beforeEach(async () => {
        workoutId = await deliverWorkout({ userId: null });
    });

    test('is listed once as unclaimed', async () => {
        await resendWorkouts();

        expect(listWorkoutIds()).toEqual([]);
        expect(listUnclaimedWorkouts()).toMatchObject([
            { workoutId, type: 'run', durationSec: 600, distanceM: expect.closeTo(1800, -1) },
        ]);
    });

    test('is saved and acknowledged by claimWatchWorkout', async () => {
        claimWatchWorkout(phone.account, workoutId);
        await flushPromises();

        expect(listWorkoutIds()).toEqual([workoutId]);
        expect(listUnclaimedWorkouts()).toEqual([]);
        expect(countCopies()).toEqual({ onWatch: 0, onPhone: 0 });
    });

    test('is kept if claimWatchWorkout fails', () => {
        phone.services.keyValue.isDiskFull = true;

        expect(() => claimWatchWorkout(phone.account, workoutId)).toThrow('No disk space');
        expect(countCopies()).toEqual({ onWatch: 1, onPhone: 1 });
    });

    test('is removed from both devices by discardWatchWorkout', async () => {
        discardWatchWorkout(phone.account, workoutId);
        await flushPromises();

        expect(listWorkoutIds()).toEqual([]);
        expect(countCopies()).toEqual({ onWatch: 0, onPhone: 0 });
    });

    test('is not offered to another account after a claim whose acknowledgement was lost', async () => {
        watch.dropsAcknowledgements = true;
        claimWatchWorkout(phone.account, workoutId);
        phone.storeInitialDownload('other');
        await phone.openSession('other');

        await resendWorkouts();

        expect(listUnclaimedWorkouts()).toEqual([]);
    });
});

describe('consumePendingVerse', () => {
    test('returns true once, even if the workout is transferred again', async () => {
        watch.dropsAcknowledgements = true;
        const workoutId = await deliverWorkout({ planWorkoutId: 'plan_001' });
        expect(consumePendingVerse(phone.account, workoutId)).toBe(true);

        await resendWorkouts();

        expect(consumePendingVerse(phone.account, workoutId)).toBe(false);
    });

    test.each([
        ['whose verse the watch has played', { planWorkoutId: 'plan_001', hasPlayedVerse: true }],
        ['without a plan', {}],
    ])('returns false for a workout %s', async (_, options) => {
        const workoutId = await deliverWorkout(options);

        expect(consumePendingVerse(phone.account, workoutId)).toBe(false);
    });
});
