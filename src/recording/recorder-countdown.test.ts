import { FakeRecordingDevice } from '../../dev/fake-recording-device';

let device;

beforeEach(async () => {
    device = new FakeRecordingDevice();
    await device.recorder.startCountdown({ type: 'run' });
});

test('starts location updates when the countdown starts', () => {
    expect(device.services.location.isUpdating).toBe(true);
});

test('reports the remaining seconds before the recording exists', () => {
    device.simulateMovement({ durationSec: 1, speedMps: 0 });

    expect(device.recorder.store.getState()).toMatchObject({
        countdown: { remainingSec: 2 },
        recording: null,
    });
});

test('starts the recording after 3 s, driven by location samples alone', () => {
    device.simulateMovement({ durationSec: 13, speedMps: 3 });

    expect(device.getRecording()).toMatchObject({
        status: 'recording',
        stats: { durationSec: 10 },
    });
});

test('startRecording ends the countdown early', async () => {
    await device.recorder.startRecording({ type: 'run' });

    expect(device.recorder.store.getState()).toMatchObject({
        countdown: null,
        recording: { status: 'recording' },
    });
});

test('cancelCountdown prevents the recording', () => {
    device.recorder.cancelCountdown();
    device.services.clock.advanceTime(5000);
    device.recorder.refreshState();

    expect(device.recorder.store.getState()).toMatchObject({ countdown: null, recording: null });
});

test('cancelCountdown stops location updates', () => {
    device.recorder.cancelCountdown();

    expect(device.services.location.isUpdating).toBe(false);
});

test('counts the time from the end of the countdown if no sample arrives', () => {
    device.services.clock.advanceTime(603_000);

    device.recorder.refreshState();

    expect(device.getRecording().stats.durationSec).toBe(600);
});
