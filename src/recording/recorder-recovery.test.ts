import { setImmediate as flushPromises } from 'node:timers/promises';

import { FakeRecordingDevice } from '../../dev/fake-recording-device';
import journalV1 from './fixtures/journal-v1.json';

let device;

beforeEach(() => {
    device = new FakeRecordingDevice();
});

function expectStats({ distanceM, durationSec }) {
    expect(device.getRecording().stats).toMatchObject({
        distanceM: expect.closeTo(distanceM, 0),
        durationSec,
    });
}

test('recovers a version 1 journal that lacks heartRateWithoutFix', () => {
    Object.entries(journalV1).forEach(([key, value]) =>
        device.accountStore.set(key, JSON.stringify(value)),
    );

    device.relaunchApp(600);
    device.recorder.finishRecording();

    expect(device.savedRecordings[0].track).toEqual({
        points: Array(24).fill(expect.objectContaining({ hr: 150 })),
        pauses: [{ startSec: 36, endSec: 45 }],
        endSec: 81,
        segmentTimes: [
            { startSec: 0, endSec: 69 },
            { startSec: 69, endSec: 81 },
        ],
    });
});

describe('a relaunch 10 minutes after 5 km', () => {
    beforeEach(async () => {
        await device.startRun();
        device.simulateMovement({ durationSec: 1250, speedMps: 4 });
        device.relaunchApp(600);
        device.positionM += 800;
    });

    test('recovers 5 km without the 10 minutes', () => {
        expect(device.getRecording().status).toBe('interrupted');
        expectStats({ distanceM: 5000, durationSec: 1250 });
    });

    test('stops the location updates of the earlier process', () => {
        expect(device.services.location.isUpdating).toBe(false);
    });

    test('can be saved', () => {
        device.recorder.finishRecording();

        expect(device.savedRecordings[0].track.points).toHaveLength(1251);
        expect(device.savedRecordings[0].track.endSec).toBe(1250);
    });

    test('can be resumed, without the distance of the interruption', async () => {
        await device.recorder.resumeRecording();
        device.emitSample();
        device.simulateMovement({ durationSec: 250, speedMps: 4 });

        expectStats({ distanceM: 6000, durationSec: 1500 });
    });

    test('survives a second interruption', async () => {
        await device.recorder.resumeRecording();
        device.emitSample();
        device.simulateMovement({ durationSec: 250, speedMps: 4 });

        device.relaunchApp(600);

        expectStats({ distanceM: 6000, durationSec: 1500 });
    });

    test('stays interrupted after another immediate relaunch', () => {
        device.relaunchApp(5);

        expect(device.getRecording().status).toBe('interrupted');
    });

    test('stays interrupted if the permission was revoked', async () => {
        device.services.location.permission = 'denied';

        await expect(device.recorder.resumeRecording()).rejects.toThrow('received "denied"');

        expect(device.getRecording().status).toBe('interrupted');
    });

    test('is not replaced by startRecording', async () => {
        await device.recorder.startRecording({ type: 'ride' });

        expect(device.getRecording()).toMatchObject({ type: 'run', status: 'interrupted' });
    });

    test('leaves location updates stopped if it is saved during a pending resume', async () => {
        const pendingResume = device.recorder.resumeRecording();

        device.recorder.finishRecording();
        await pendingResume;

        expect(device.services.location.isUpdating).toBe(false);
    });
});

describe('after 100 s and 300 m', () => {
    beforeEach(async () => {
        await device.startRun();
        device.simulateMovement({ durationSec: 100, speedMps: 3 });
    });

    test.each([
        [60, 'recording'],
        [61, 'interrupted'],
    ])('a relaunch after %i s has the status %s', (delaySec, expectedStatus) => {
        device.relaunchApp(delaySec);

        expect(device.getRecording().status).toBe(expectedStatus);
    });

    test('a relaunch after 20 s keeps the time and distance of the gap', () => {
        device.relaunchApp(20);
        device.positionM += 60;

        device.simulateMovement({ durationSec: 80, speedMps: 3 });

        expectStats({ distanceM: 600, durationSec: 200 });
    });

    test('a relaunch after 20 s is interrupted if location updates cannot start', async () => {
        device.services.location.startError = new Error('Foreground service refused');

        device.relaunchApp(20);
        await flushPromises();

        expect(device.getRecording().status).toBe('interrupted');
        expectStats({ distanceM: 300, durationSec: 100 });
    });

    test('a paused recording is interrupted at the start of its pause', () => {
        device.recorder.pauseRecording();
        device.simulateMovement({ durationSec: 30, speedMps: 1 });

        device.relaunchApp(5);

        expect(device.getRecording().status).toBe('interrupted');
        expectStats({ distanceM: 300, durationSec: 100 });
    });

    test('a relaunch with an earlier wall clock resumes on a new route line', async () => {
        device.services.clock.setWallTime(0);
        device.relaunchApp(0);

        await device.recorder.resumeRecording();
        device.emitSample();
        device.simulateMovement({ durationSec: 100, speedMps: 3 });

        expectStats({ distanceM: 600, durationSec: 200 });
        expect(device.recorder.getRouteShape()).toHaveLength(2);
    });

    test('dispose stops location updates and keeps the journal', () => {
        device.recorder.dispose();
        expect(device.services.location.isUpdating).toBe(false);

        device.relaunchApp(600);

        expectStats({ distanceM: 300, durationSec: 100 });
    });

    test('startRecording after dispose does not overwrite the journal', async () => {
        device.recorder.dispose();

        await device.startRun();
        device.relaunchApp(600);

        expectStats({ distanceM: 300, durationSec: 100 });
    });

    test('an unreadable chunk loses only its 20 points', () => {
        device.accountStore.set('journal-chunk/2', '{"version":1,"val');

        device.relaunchApp(600);
        device.recorder.finishRecording();

        expect(device.savedRecordings[0].track.points).toHaveLength(81);
        expect(device.savedRecordings[0].track.endSec).toBe(100);
    });

    test.each(['primary', 'backup'])('an unreadable %s header loses nothing', (headerId) => {
        device.accountStore.set(`journal-header/${headerId}`, '');

        device.relaunchApp(600);

        expectStats({ distanceM: 300, durationSec: 100 });
    });

    test('chunks of a partly removed journal are not part of the next recording', async () => {
        device.accountStore.remove('journal-header/primary');
        device.accountStore.remove('journal-header/backup');
        device.relaunchApp(600);
        await device.startRun();
        device.simulateMovement({ durationSec: 30, speedMps: 3 });

        device.relaunchApp(600);

        expectStats({ distanceM: 90, durationSec: 30 });
    });

    test('a full disk is reported, and the recording continues in memory', () => {
        device.services.keyValue.isDiskFull = true;

        device.simulateMovement({ durationSec: 100, speedMps: 3 });

        expect(device.getRecording().hasStorageError).toBe(true);
        expectStats({ distanceM: 600, durationSec: 200 });
    });

    test('points and pauses are journaled once the disk has space again', async () => {
        device.services.keyValue.isDiskFull = true;
        device.recorder.pauseRecording();
        device.simulateMovement({ durationSec: 50, speedMps: 3 });
        await device.recorder.resumeRecording();
        device.emitSample();
        device.simulateMovement({ durationSec: 99, speedMps: 3 });

        device.services.keyValue.isDiskFull = false;
        device.simulateMovement({ durationSec: 1, speedMps: 3 });
        expect(device.getRecording().hasStorageError).toBe(false);
        device.relaunchApp(600);

        expectStats({ distanceM: 600, durationSec: 200 });
    });

    test('one sample an hour later writes one value of under 1.5 KB', () => {
        device.simulateMovement({ durationSec: 3618, speedMps: 3 });
        const setValue = jest.spyOn(device.accountStore, 'set');

        device.simulateMovement({ durationSec: 1, speedMps: 3 });

        expect(setValue).toHaveBeenCalledTimes(1);
        expect(setValue.mock.calls[0][1].length).toBeLessThan(1500);
    });
});

test('a recording without a GPS fix keeps its duration across a relaunch', async () => {
    await device.recorder.startRecording({ type: 'run' });
    device.services.clock.advanceTime(900_000);
    device.recorder.refreshState();

    device.relaunchApp(600);

    expectStats({ distanceM: 0, durationSec: 900 });
});
