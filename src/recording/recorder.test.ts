import { computeWorkoutStats, decodeTrack, encodeTrack } from '@/domain/track';

import { FakeRecordingDevice } from '../../dev/fake-recording-device';
import { LocationPermissionError } from '.';

let device;

beforeEach(() => {
    device = new FakeRecordingDevice();
});

describe('startRecording', () => {
    test('starts a recording and location updates', async () => {
        await device.recorder.startRecording({ type: 'ride' });

        expect(device.getRecording()).toMatchObject({
            type: 'ride',
            status: 'recording',
            planWorkoutId: null,
            stats: { durationSec: 0, distanceM: 0 },
        });
        expect(device.services.location.isUpdating).toBe(true);
    });

    test.each(['undetermined', 'approximate', 'denied', 'disabled'])(
        'rejects while the location permission is %s',
        async (permission) => {
            device.services.location.permission = permission;

            await expect(device.startRun()).rejects.toThrow(LocationPermissionError);

            expect(device.getRecording()).toBeNull();
            expect(device.services.location.isUpdating).toBe(false);
        },
    );

    test('stores nothing if location updates cannot start', async () => {
        device.services.location.startError = new Error('Foreground service refused');

        await expect(device.startRun()).rejects.toThrow('Foreground service refused');

        expect(device.getRecording()).toBeNull();
        expect(device.accountStore.getAllKeys()).toEqual([]);
    });

    test('starts only the first of two concurrent recordings', async () => {
        await Promise.all([
            device.recorder.startRecording({ type: 'run' }),
            device.recorder.startRecording({ type: 'ride' }),
        ]);

        expect(device.getRecording().type).toBe('run');
    });

    test('is cancelled by dispose', async () => {
        const pendingStart = device.recorder.startRecording({ type: 'run' });

        device.recorder.dispose();
        await pendingStart;

        expect(device.services.location.isUpdating).toBe(false);
        expect(device.accountStore.getAllKeys()).toEqual([]);
    });
});

describe('live state', () => {
    beforeEach(() => device.startRun());

    test('follows the samples without refreshState', () => {
        device.simulateMovement({ durationSec: 100, speedMps: 3 });

        expect(device.getRecording()).toMatchObject({
            stats: { durationSec: 100, distanceM: expect.closeTo(300, 0) },
            currentSpeedMps: expect.closeTo(3, 1),
            hasGpsSignal: true,
        });
    });

    test('advances the time and loses the GPS signal without fixes', () => {
        device.services.clock.advanceTime(11_000);

        device.recorder.refreshState();

        expect(device.getRecording()).toMatchObject({
            stats: { durationSec: 11 },
            hasGpsSignal: false,
        });
    });

    test('does not count a fix with 200 m accuracy as a GPS signal', () => {
        device.services.clock.advanceTime(11_000);

        device.emitSample({ accuracyM: 200 });

        expect(device.getRecording().hasGpsSignal).toBe(false);
    });

    test('refreshes when the app returns to the foreground', () => {
        device.services.clock.advanceTime(90_000);

        device.services.system.emitForeground();

        expect(device.getRecording().stats.durationSec).toBe(90);
    });
});

describe('pauseRecording', () => {
    beforeEach(async () => {
        await device.startRun();
        device.simulateMovement({ durationSec: 300, speedMps: 1000 / 300 });
        device.recorder.pauseRecording();
        device.simulateMovement({ durationSec: 250, speedMps: 2 });
    });

    async function runSecondKilometre() {
        await device.recorder.resumeRecording();
        device.emitSample();
        device.simulateMovement({ durationSec: 300, speedMps: 1000 / 300 });
    }

    test('stops the statistics and keeps the GPS signal', () => {
        expect(device.getRecording()).toMatchObject({
            status: 'paused',
            stats: { durationSec: 300, distanceM: expect.closeTo(1000, 0) },
            currentSpeedMps: null,
            hasGpsSignal: true,
        });
    });

    test('keeps the start of the pause when it is called again', () => {
        device.recorder.pauseRecording();

        expect(device.getRecording().stats.durationSec).toBe(300);
    });

    test('excludes 500 m moved during the pause', async () => {
        await runSecondKilometre();

        expect(device.getRecording().stats).toMatchObject({
            distanceM: expect.closeTo(2000, 0),
            durationSec: 600,
            movingSec: 600,
        });
        expect(device.recorder.getRouteShape()).toHaveLength(2);
    });

    test('excludes the same 500 m after a relaunch', async () => {
        await runSecondKilometre();

        device.relaunchApp(600);

        expect(device.getRecording().stats).toMatchObject({
            distanceM: expect.closeTo(2000, 0),
            durationSec: 600,
            movingSec: 600,
        });
        expect(device.recorder.getRouteShape()).toHaveLength(2);
    });

    test('yields a saved track with the live statistics', async () => {
        await runSecondKilometre();
        const liveStats = device.getRecording().stats;

        device.recorder.finishRecording();

        const savedTrack = decodeTrack(encodeTrack(device.savedRecordings[0].track));
        expect(computeWorkoutStats(savedTrack, 'run')).toEqual(liveStats);
    });

    test('ends the saved track at the start of the last pause', () => {
        device.recorder.finishRecording();

        expect(device.savedRecordings[0].track).toMatchObject({ pauses: [], endSec: 300 });
    });
});

describe('finishRecording', () => {
    test('saves the metadata of the start', async () => {
        device.services.clock.setWallTime(1_799_634_600_000);
        device.services.clock.setUtcOffset(-300);
        await device.recorder.startRecording({ type: 'hike', planWorkoutId: 'plan-workout-1' });
        device.simulateMovement({ durationSec: 120, speedMps: 1 });
        device.services.clock.setUtcOffset(0);

        const { workoutId } = device.recorder.finishRecording();

        expect(device.savedRecordings).toMatchObject([
            {
                id: workoutId,
                type: 'hike',
                source: 'phone',
                startedAt: 1_799_634_600_000,
                utcOffsetMin: -300,
                planWorkoutId: 'plan-workout-1',
            },
        ]);
    });

    test('saves exactly one workout when it is called twice', async () => {
        await device.startRun();
        device.simulateMovement({ durationSec: 120, speedMps: 3 });

        const results = [device.recorder.finishRecording(), device.recorder.finishRecording()];

        expect(results).toMatchObject([{ outcome: 'saved' }, { outcome: 'notRecording' }]);
        expect(device.savedRecordings).toHaveLength(1);
    });

    test('propagates an error of saveWorkout and keeps the journal', async () => {
        await device.startRun();
        device.simulateMovement({ durationSec: 120, speedMps: 3 });
        device.saveError = new Error('No disk space');

        expect(() => device.recorder.finishRecording()).toThrow('No disk space');

        expect(device.getRecording().status).toBe('paused');
        device.relaunchApp(600);
        expect(device.getRecording().stats.durationSec).toBe(120);
    });
});

describe.each(['finishRecording', 'discardRecording'])('after %s', (methodName) => {
    beforeEach(async () => {
        await device.startRun();
        device.simulateMovement({ durationSec: 120, speedMps: 3 });
        device.recorder[methodName]();
    });

    test('no recording, journal or location updates remain', () => {
        expect(device.getRecording()).toBeNull();
        expect(device.accountStore.getAllKeys()).toEqual([]);
        expect(device.services.location.isUpdating).toBe(false);
    });

    test('resumeRecording has no effect', async () => {
        await device.recorder.resumeRecording();

        expect(device.getRecording()).toBeNull();
    });

    test('the next recording journals only its own samples', async () => {
        await device.startRun();
        device.simulateMovement({ durationSec: 30, speedMps: 3 });

        device.relaunchApp(600);

        expect(device.getRecording().stats.distanceM).toBeCloseTo(90, 0);
    });
});

test('discardRecording saves no workout', async () => {
    await device.startRun();
    device.simulateMovement({ durationSec: 120, speedMps: 3 });

    device.recorder.discardRecording();

    expect(device.savedRecordings).toEqual([]);
});

test('resumeRecording completes the save of a recording whose workout is already stored', async () => {
    await device.startRun();
    device.simulateMovement({ durationSec: 100, speedMps: 3 });
    device.recorder.pauseRecording();
    device.savedRecordings.push({ id: device.getRecording().id });

    await device.recorder.resumeRecording();

    expect(device.getRecording()).toBeNull();
});
