import { createStore } from 'zustand/vanilla';

import { TypedStorage } from '@/storage/typed-storage';

import { FakeRecordingDevice } from '../../dev/fake-recording-device';
import { FakeLiveActivity } from '../../dev/fakeLiveActivity';
import { INTERVAL_SEGMENTS } from '../../tests/widgets/states';
import { startLiveActivity } from './live-activity';

let device;
let liveActivity;
let store;
let stopLiveActivity;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchApp() {
    const session = { recorder: device.recorder, storage: new TypedStorage(device.accountStore) };
    store = createStore(() => ({ session }));
    stopLiveActivity = startLiveActivity({ liveActivity, services: device.services, store });
    await flushPromises();
}

async function recordRun(durationSec) {
    await device.startRun();
    for (let second = 0; second < durationSec; second++) {
        await flushPromises();
        device.simulateMovement({ durationSec: 1, speedMps: 3.2 });
    }
    await flushPromises();
}

beforeEach(async () => {
    jest.useFakeTimers();
    device = new FakeRecordingDevice();
    liveActivity = new FakeLiveActivity();
    await launchApp();
});

afterEach(() => {
    stopLiveActivity();
    jest.useRealTimers();
    jest.restoreAllMocks();
});

test('starts during the countdown', async () => {
    await device.recorder.startCountdown({ type: 'ride' });
    await flushPromises();

    expect(liveActivity.content).toMatchObject({ icon: 'ride', status: 'Get ready' });
});

test('shows time, distance and pace', async () => {
    await recordRun(120);

    expect(liveActivity.content).toMatchObject({
        timerStartMs: Date.UTC(2027, 0, 6, 12),
        distance: { value: '0.24', unit: 'mi' },
        // 3.2 m/s is 8:23 /mi; the rounding of coordinates shifts the live pace by up to 1 s.
        speed: { value: expect.stringMatching(/^8:2[2-4]$/), unit: '/mi' },
    });
});

test('updates at the start, at the first fix and then every 10 s', async () => {
    await recordRun(120);

    expect(liveActivity.updateCount).toBe(14);
});

test('shows a pause at once', async () => {
    await recordRun(12);

    device.recorder.pauseRecording();
    await flushPromises();

    expect(liveActivity.content).toMatchObject({
        status: 'Paused',
        time: { value: '0:12' },
        timerStartMs: undefined,
    });
});

test('excludes a pause from the timer', async () => {
    await recordRun(12);
    device.recorder.pauseRecording();
    device.services.clock.advanceTime(60_000);

    await device.recorder.resumeRecording();
    await flushPromises();

    expect(liveActivity.content.timerStartMs).toBe(Date.UTC(2027, 0, 6, 12, 1));
});

test('shows a new segment at once', async () => {
    await device.startGuidedRun(INTERVAL_SEGMENTS);
    await flushPromises();

    device.recorder.skipSegment();
    await flushPromises();

    expect(liveActivity.content.segment).toMatchObject({
        name: 'Interval 1 of 5',
        remaining: '3:00',
    });
});

test('renews the stale date while no samples arrive', async () => {
    await recordRun(0);

    device.services.clock.advanceTime(45_000);
    await jest.advanceTimersByTimeAsync(45_000);

    expect(liveActivity.staleAtMs).toBe(Date.UTC(2027, 0, 6, 12, 2, 45));
});

test.each([
    ['Finish', () => device.recorder.finishRecording()],
    ['Discard', () => device.recorder.discardRecording()],
    ['sign-out', () => store.setState({ session: null })],
])('ends at %s', async (_event, endRecording) => {
    await recordRun(70);

    endRecording();
    await flushPromises();

    expect(liveActivity.content).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
});

test('repeats a failed end in the foreground', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await recordRun(5);
    liveActivity.error = new Error('endActivity failed');
    device.recorder.discardRecording();
    await flushPromises();
    liveActivity.error = null;

    device.services.system.emitForeground();
    await flushPromises();

    expect(liveActivity.content).toBeNull();
});

test('ends at the launch after a crash that interrupted the recording', async () => {
    await recordRun(70);
    stopLiveActivity();
    device.relaunchApp(600);

    await launchApp();

    expect(liveActivity.content).toBeNull();
});

test('continues after a relaunch that continues the recording', async () => {
    await recordRun(70);
    stopLiveActivity();
    device.relaunchApp(5);

    await launchApp();

    expect(liveActivity.content.time.value).toBe('1:15');
});

test('does not restart a dismissed activity in the background', async () => {
    await recordRun(5);
    await liveActivity.endActivity();

    device.simulateMovement({ durationSec: 20, speedMps: 3 });
    await flushPromises();

    expect(liveActivity.content).toBeNull();
});

describe('if the service fails', () => {
    beforeEach(() => {
        jest.spyOn(console, 'warn').mockImplementation();
        liveActivity.error = new Error('Live Activities are disabled');
    });

    test('the workout is recorded and saved', async () => {
        await recordRun(70);

        expect(device.recorder.finishRecording().outcome).toBe('saved');
    });

    test('the start is repeated in the foreground', async () => {
        await recordRun(5);
        liveActivity.error = null;

        device.services.system.emitForeground();
        await flushPromises();

        expect(liveActivity.content.status).toBe('Run');
    });
});
