import { claimWatchWorkout } from '@/crud/watch';
import { listWorkoutSummaries } from '@/crud/workout';
import { trackFormat, workoutFormat } from '@/storage/formats';

import { flushPromises, OfflinePhone } from '../sync/support/offline-phone';

/** The track, the outbox index and the outbox entry. */
const WRITE_COUNT_TO_QUEUE_UPLOAD = 3;

let phone;

beforeEach(async () => {
    phone = new OfflinePhone();
    await phone.openSession();
});

describe('Finish', () => {
    beforeEach(async () => {
        await phone.account.recorder.startRecording({ type: 'run' });
        phone.services.clock.advanceTime(100_000);
    });

    test('is completed at the next launch if the process ends after the upload is queued', async () => {
        // The first 3 writes journal the pause.
        phone.services.keyValue.remainingWriteCount = 3 + WRITE_COUNT_TO_QUEUE_UPLOAD;
        expect(() => phone.account.recorder.finishRecording()).toThrow('The process ended');

        await phone.openSession();

        expect(phone.account.recorder.store.getState().recording).toBeNull();
        expect(listWorkoutSummaries(phone.account)).toHaveLength(1);
    });

    test('is rolled back if the disk fills up after the upload is queued', () => {
        const { recorder, storage, syncStore } = phone.account;
        storage.watchChanges((formatName) => {
            phone.services.keyValue.isDiskFull ||= formatName === workoutFormat.name;
        });

        expect(() => recorder.finishRecording()).toThrow('No disk space');

        expect(syncStore.getState().pendingCount).toBe(0);
        expect(storage.listIds(workoutFormat)).toEqual([]);
        expect(storage.listIds(trackFormat)).toEqual([]);
    });
});

describe('a claim of a watch workout whose process ends after the upload is queued', () => {
    let workoutId;

    beforeEach(async () => {
        workoutId = phone.services.watch.deliverWorkout({ userId: null });
        await flushPromises();
        // The first write stores the claim.
        phone.services.keyValue.remainingWriteCount = 1 + WRITE_COUNT_TO_QUEUE_UPLOAD;
        expect(() => claimWatchWorkout(phone.account, workoutId)).toThrow('The process ended');
    });

    test('is not offered to another account', async () => {
        await phone.openSession('other-user');

        expect(phone.account.watchStore.getState().unclaimedWorkouts).toEqual([]);
    });

    test('is completed at the next launch', async () => {
        await phone.openSession();

        expect(listWorkoutSummaries(phone.account)).toMatchObject([{ id: workoutId }]);
    });
});
