import { strFromU8, unzipSync } from 'fflate';

import { createGpx } from '@/domain/gpx';
import { decodeTrack, encodeTrack } from '@/domain/track';
import { trackFormat } from '@/storage/formats';
import { openAccountStorage } from '@/storage/typed-storage';
import { storeWorkouts } from '@/storage/workouts';

import { createFakeServices } from '../../../dev/fake-services';
import { createTrack } from '../../../tests/support/tracks';
import { createWorkout } from '../../../tests/support/workouts';
import { exportAllWorkouts } from './export-workouts';

function createAccount({ workoutCount, durationSec }) {
    const services = createFakeServices();
    const storage = openAccountStorage(services.keyValue, 'owner');
    const encodedTrack = encodeTrack(createTrack([{ durationSec, speedMps: 3, hr: 150 }]));
    const workouts = Array.from({ length: workoutCount }, (_, index) =>
        createWorkout({ id: `workout-${index}`, title: 'Café run 🏃' }),
    );
    workouts.forEach(({ id }) => storage.writeValue(trackFormat, encodedTrack, id));
    storeWorkouts(storage, workouts);
    return { services, storage, workouts, track: decodeTrack(encodedTrack) };
}

async function exportFiles(account, options = {}) {
    const { signal } = new AbortController();
    await exportAllWorkouts(account, { signal, onProgress: () => {}, ...options });
    return unzipSync(Buffer.concat(account.services.sharing.sharedFiles[0].chunks));
}

test('archives the whole GPX of a workout that takes several chunks', async () => {
    const account = createAccount({ workoutCount: 1, durationSec: 3600 });

    const files = await exportFiles(account);

    expect(strFromU8(files['2027-01-06-run-workout-0.gpx'])).toBe(
        createGpx(account.workouts[0], account.track),
    );
});

test('archives every workout of a history that takes several batches', async () => {
    const files = await exportFiles(createAccount({ workoutCount: 35, durationSec: 10 }));

    expect(Object.keys(files)).toHaveLength(35);
});

test('reports the progress after each workout', async () => {
    const onProgress = jest.fn();

    await exportFiles(createAccount({ workoutCount: 2, durationSec: 10 }), { onProgress });

    expect(onProgress.mock.calls.map(([{ exportedCount }]) => exportedCount)).toEqual([0, 1, 2]);
});

test('keeps the screen awake while it writes', async () => {
    const account = createAccount({ workoutCount: 1, durationSec: 10 });
    const onProgress = jest.fn(() => account.services.system.isKeptAwake);

    await exportFiles(account, { onProgress });

    expect(onProgress).toHaveLastReturnedWith(true);
});

test('can be cancelled during a workout', async () => {
    const account = createAccount({ workoutCount: 1, durationSec: 3600 });
    const controller = new AbortController();
    setTimeout(() => controller.abort());

    await expect(exportFiles(account, { signal: controller.signal })).rejects.toThrow('aborted');

    expect(account.services.sharing.sharedFiles).toEqual([]);
});
