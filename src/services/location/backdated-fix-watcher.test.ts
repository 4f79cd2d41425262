import { FakeRecordingDevice } from '../../../dev/fake-recording-device';
import { ListenerSet } from '../listeners';
import { BackdatedFixWatcher } from './backdated-fix-watcher';

let device, positionListeners, watcher, forwardedSamples, lastTaskTimestampMs;

beforeEach(async () => {
    device = new FakeRecordingDevice();
    positionListeners = new ListenerSet();
    forwardedSamples = [];
    lastTaskTimestampMs = 0;
    watcher = new BackdatedFixWatcher({
        watchPosition: (listener) => positionListeners.addListener(listener),
        onSample: (sample) => {
            forwardedSamples.push(sample);
            device.services.location.emitSamples([sample]);
        },
    });
    watcher.startWatch();
    await device.startRun();
});

/** Applies the `sLastTimestamp` filter of expo-location's LocationTaskConsumer.kt. */
function deliverToTask(sample) {
    if (sample.timestampMs <= lastTaskTimestampMs) return;

    lastTaskTimestampMs = sample.timestampMs;
    watcher.observeTaskSamples([sample]);
    device.services.location.emitSamples([sample]);
}

function runOnAndroid(durationSec) {
    for (let second = 0; second < durationSec; second++) {
        const [sample] = device.collectSamples({ durationSec: 1, speedMps: 3 });
        deliverToTask(sample);
        positionListeners.notifyListeners(sample);
    }
}

function setClockBack(offsetMs) {
    const { clock } = device.services;
    clock.setWallTime(clock.getWallTimeMs() - offsetMs);
}

test.each([120_500, 86_400_000])('loses no fix if the clock moves back %i ms', (offsetMs) => {
    runOnAndroid(300);
    setClockBack(offsetMs);
    runOnAndroid(300);

    device.recorder.finishRecording();

    expect(device.savedRecordings[0].track.points).toHaveLength(601);
});

test('forwards no fix that the task delivers', () => {
    runOnAndroid(10);

    expect(forwardedSamples).toEqual([]);
});

test('restartWatch replaces the watch', () => {
    watcher.restartWatch();

    expect(positionListeners.size).toBe(1);
});

test('restartWatch has no effect after stopWatch', () => {
    watcher.stopWatch();

    watcher.restartWatch();

    expect(positionListeners.size).toBe(0);
});
