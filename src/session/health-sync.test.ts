import { writeHealthBacklog } from '@/crud/health';
import { updateSettings } from '@/crud/settings';
import { deleteWorkout, getWorkout, listWorkoutSummaries, saveWorkout } from '@/crud/workout';

import { createTrack } from '../../tests/support/tracks';
import { createRecording } from '../../tests/support/workouts';
import { flushPromises, OfflinePhone, USER_ID } from '../../tests/sync/support/offline-phone';

const WORKOUT_ID = 'workout-1';

let phone;
let health;

const listRecordIds = () => health.workouts.map(({ id }) => id);
const isHealthSynced = () => getWorkout(phone.account, WORKOUT_ID).healthSynced;

async function saveRun(overrides = {}) {
    saveWorkout(phone.account, createRecording({ id: WORKOUT_ID, ...overrides }));
    await flushPromises();
}

beforeEach(async () => {
    phone = new OfflinePhone();
    health = phone.services.health;
    await phone.openSession();
});

describe('a workout that is saved offline', () => {
    test('is written with its type, times and distance', async () => {
        await saveRun({ type: 'hike' });

        expect(health.workouts).toMatchObject([
            {
                id: WORKOUT_ID,
                type: 'hike',
                startedAt: Date.UTC(2027, 0, 6, 7),
                endedAt: Date.UTC(2027, 0, 6, 7, 10),
                distanceM: expect.closeTo(1800, -1),
            },
        ]);
    });

    test('is marked as healthSynced', async () => {
        await saveRun();

        expect(isHealthSynced()).toBe(true);
    });

    test('is not written again after a relaunch', async () => {
        const writeWorkout = jest.spyOn(health, 'writeWorkout');
        await saveRun();

        await phone.openSession();

        expect(writeWorkout).toHaveBeenCalledTimes(1);
    });

    test('counts only its upload as unsynced', async () => {
        await saveRun();

        expect(phone.account.syncStore.getState().pendingCount).toBe(1);
    });

    test('is written at the next launch after a failure', async () => {
        jest.spyOn(console, 'warn').mockImplementation();
        jest.spyOn(health, 'writeWorkout').mockRejectedValueOnce(new Error('The store is locked'));
        await saveRun();
        expect(isHealthSynced()).toBe(false);

        await phone.openSession();

        expect(listRecordIds()).toEqual([WORKOUT_ID]);
    });
});

describe('the record', () => {
    test('has one heart rate for each 10 s', async () => {
        await saveRun();

        expect(health.workouts[0].heartRates.map(({ hr }) => hr)).toEqual(Array(60).fill(150));
    });

    test('omits a position jump from the route', async () => {
        const track = createTrack([{ durationSec: 100, speedMps: 3 }]);
        track.points[50].lat += 0.01;

        await saveRun({ track });

        expect(health.workouts[0].route).toHaveLength(99);
    });

    test('has at most 5,000 route points for 12 h', async () => {
        await saveRun({ track: createTrack([{ durationSec: 43_200, speedMps: 3 }]) });

        expect(health.workouts[0].route).toHaveLength(4800);
    });
});

describe.each(['denied', 'undetermined', 'unavailable'])('with permission %s', (permission) => {
    beforeEach(async () => {
        health.writePermission = permission;
        await saveRun();
    });

    test('healthSynced stays false', () => {
        expect(isHealthSynced()).toBe(false);
    });

    test('no refusal is shown', () => {
        expect(phone.account.syncStore.getState().refusedEntries).toEqual([]);
    });

    test('a later grant writes the backlog in the foreground', async () => {
        health.writePermission = 'granted';

        phone.services.system.emitForeground();
        await flushPromises();

        expect(listRecordIds()).toEqual([WORKOUT_ID]);
    });
});

test('writeHealthBacklog resolves after the backlog is written', async () => {
    health.writePermission = 'undetermined';
    await saveRun();
    await health.requestPermissions();

    await writeHealthBacklog(phone.account);

    expect(listRecordIds()).toEqual([WORKOUT_ID]);
});

test('a workout waits until healthSync is turned on', async () => {
    updateSettings(phone.account, { healthSync: false });
    await saveRun();
    expect(listRecordIds()).toEqual([]);

    updateSettings(phone.account, { healthSync: true });
    await flushPromises();

    expect(listRecordIds()).toEqual([WORKOUT_ID]);
});

describe('deleteWorkout', () => {
    test.each([true, false])('removes the record while healthSync is %s', async (healthSync) => {
        await saveRun();
        updateSettings(phone.account, { healthSync });

        deleteWorkout(phone.account, WORKOUT_ID);
        await flushPromises();

        expect(listRecordIds()).toEqual([]);
    });

    test('removes a record whose write is in progress', async () => {
        jest.spyOn(health, 'writeWorkout').mockImplementationOnce(async (workout) => {
            deleteWorkout(phone.account, WORKOUT_ID);
            health.workouts.push(workout);
        });

        await saveRun();

        expect(health.writeWorkout).toHaveBeenCalledTimes(1);
        expect(listRecordIds()).toEqual([]);
    });
});

describe('a watch workout', () => {
    test('that the watch wrote and transferred twice is saved once and not written', async () => {
        const { watch } = phone.services;
        watch.dropsAcknowledgements = true;
        const workoutId = watch.deliverWorkout({ userId: USER_ID, isHealthSaved: true });
        await flushPromises();

        watch.resendWorkouts();
        await flushPromises();

        expect(listWorkoutSummaries(phone.account)).toHaveLength(1);
        expect(getWorkout(phone.account, workoutId).healthSynced).toBe(true);
        expect(listRecordIds()).toEqual([]);
    });

    test('that the watch did not write is written by the phone', async () => {
        const workoutId = phone.services.watch.deliverWorkout({ userId: USER_ID });
        await flushPromises();

        expect(listRecordIds()).toEqual([workoutId]);
    });
});
