import { computeWorkoutStats } from '@/domain/track';

import { FakeRecordingDevice } from '../../dev/fake-recording-device';
import { isWorkoutTooShort } from './limits';

const HOUR_MS = 3_600_000;

let device;

beforeEach(async () => {
    device = new FakeRecordingDevice();
    await device.startRun();
});

afterEach(() => jest.restoreAllMocks());

function getSavedDurationsSec() {
    return device.savedRecordings.map(({ track }) => computeWorkoutStats(track, 'run').durationSec);
}

function advanceHours(hourCount) {
    device.services.clock.advanceTime(hourCount * HOUR_MS);
    device.recorder.refreshState();
}

describe('the too-short rule', () => {
    test.each([
        { distanceM: 99.9, durationSec: 59, expected: true },
        { distanceM: 100, durationSec: 59, expected: false },
        { distanceM: 0, durationSec: 60, expected: false },
    ])('is $expected for $distanceM m in $durationSec s', ({ expected, ...stats }) => {
        expect(isWorkoutTooShort(stats)).toBe(expected);
    });

    test('leaves a short recording paused and unsaved', () => {
        device.simulateMovement({ durationSec: 20, speedMps: 3 });

        const result = device.recorder.finishRecording();

        expect(result).toEqual({ outcome: 'tooShort' });
        expect(device.getRecording().status).toBe('paused');
        expect(device.savedRecordings).toEqual([]);
    });

    test('saves a short recording that was resumed and extended', async () => {
        device.simulateMovement({ durationSec: 20, speedMps: 3 });
        device.recorder.finishRecording();
        await device.recorder.resumeRecording();
        device.simulateMovement({ durationSec: 20, speedMps: 3 });

        device.recorder.finishRecording();

        expect(getSavedDurationsSec()).toEqual([40]);
    });
});

describe('the 12 h limit', () => {
    test('is not reached 1 s earlier', () => {
        device.services.clock.advanceTime(12 * HOUR_MS - 2000);

        device.simulateMovement({ durationSec: 1, speedMps: 3 });

        expect(device.getRecording().stats.durationSec).toBe(43_199);
    });

    test('stops and saves when a sample reaches it', () => {
        const { id } = device.getRecording();
        device.services.clock.advanceTime(12 * HOUR_MS - 1000);

        device.simulateMovement({ durationSec: 1, speedMps: 3 });

        expect(getSavedDurationsSec()).toEqual([43_200]);
        expect(device.recorder.store.getState()).toEqual({
            countdown: null,
            recording: null,
            autoSavedWorkoutId: id,
        });
        expect(device.services.location.isUpdating).toBe(false);
    });

    test('drops the part of a late batch that exceeds it', () => {
        device.services.clock.advanceTime(12 * HOUR_MS - 10_000);
        const samples = device.collectSamples({ durationSec: 60, speedMps: 3 });

        device.services.location.emitSamples(samples);

        expect(getSavedDurationsSec()).toEqual([43_200]);
    });

    test('excludes pauses', async () => {
        advanceHours(6);
        device.recorder.pauseRecording();
        advanceHours(8);
        await device.recorder.resumeRecording();

        advanceHours(7);

        expect(getSavedDurationsSec()).toEqual([43_200]);
        expect(device.savedRecordings[0].track.endSec).toBe(72_000);
    });

    test('saves a recording that stays paused for 12 h', () => {
        advanceHours(1);
        device.recorder.pauseRecording();

        advanceHours(12);

        expect(getSavedDurationsSec()).toEqual([3600]);
    });

    test('interrupts a short recording that stays paused for 12 h', () => {
        device.recorder.pauseRecording();

        advanceHours(12);

        expect(device.getRecording().status).toBe('interrupted');
        expect(device.services.location.isUpdating).toBe(false);
    });

    test('does not apply to an interruption of 3 days', () => {
        advanceHours(1);

        device.relaunchApp(3 * 24 * 3600);

        expect(device.getRecording()).toMatchObject({
            status: 'interrupted',
            stats: { durationSec: 3600 },
        });
    });

    test('leaves the recording for the user to save if saveWorkout throws', () => {
        jest.spyOn(console, 'warn').mockImplementation();
        device.saveError = new Error('No disk space');
        advanceHours(13);
        expect(device.getRecording().status).toBe('interrupted');

        device.saveError = null;
        device.recorder.finishRecording();

        expect(getSavedDurationsSec()).toEqual([43_200]);
    });

    test('acknowledgeAutoSave clears autoSavedWorkoutId', () => {
        advanceHours(12);

        device.recorder.acknowledgeAutoSave();

        expect(device.recorder.store.getState()).toEqual({
            countdown: null,
            recording: null,
            autoSavedWorkoutId: null,
        });
    });
});
