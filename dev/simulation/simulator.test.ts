import { encodeTrack } from '@/domain/track';

import { createTrack } from '../../tests/support/tracks';
import { openDevState } from '../dev-state';
import { FakeRecordingDevice } from '../fake-recording-device';
import { Simulator } from './simulator';

function createSimulation() {
    const device = new FakeRecordingDevice();
    const state = openDevState(device.services.keyValue);
    state.settings.setState({ isLocationSimulated: true });
    const simulator = new Simulator({
        state,
        services: device.services,
        getRecorder: () => device.recorder,
    });

    return {
        device,
        state,
        simulator,
        loadTrack(track) {
            state.trackFile.setState({
                file: { name: 'run.json', encodedTrack: encodeTrack(track) },
            });
        },
        runRealSeconds(durationSec) {
            for (let second = 0; second < durationSec; second++) {
                device.services.clock.advanceTime(1000);
                simulator.runTick(1000);
                device.recorder.refreshState();
            }
        },
    };
}

test('emits one stationary fix per second before a recording starts', () => {
    const { device, runRealSeconds } = createSimulation();
    const samples = [];
    device.services.location.watchForegroundPosition((sample) => samples.push(sample));

    runRealSeconds(2);

    expect(samples).toEqual([
        samples[0],
        { ...samples[0], timestampMs: samples[0].timestampMs + 1000 },
    ]);
});

test('moves along the street route at speedMps', async () => {
    const { device, state, simulator } = createSimulation();
    state.settings.setState({ speedMps: 4 });
    await device.recorder.startRecording({ type: 'run' });

    simulator.skipTime(500);

    expect(device.getRecording().stats.distanceM).toBeCloseTo(2000, -2);
});

test('reports speedMps with each fix of the street route', async () => {
    const { device, state, simulator } = createSimulation();
    const speedsMps = [];
    state.settings.setState({ speedMps: 4 });
    await device.recorder.startRecording({ type: 'run' });
    device.services.location.watchForegroundPosition(({ speedMps }) => speedsMps.push(speedMps));

    simulator.skipTime(3);

    expect(speedsMps).toEqual([4, 4, 4]);
});

test('advances a recording by timeScale seconds per real second', async () => {
    const { device, state, runRealSeconds } = createSimulation();
    state.settings.setState({ timeScale: 60 });
    await device.recorder.startRecording({ type: 'run' });

    runRealSeconds(2);

    expect(device.getRecording().stats.durationSec).toBe(120);
});

test('ignores timeScale while the user has paused', async () => {
    const { device, state, runRealSeconds } = createSimulation();
    state.settings.setState({ timeScale: 60 });
    await device.recorder.startRecording({ type: 'run' });
    device.recorder.pauseRecording();

    runRealSeconds(2);

    expect(state.progress.getState().clockOffsetMs).toBe(0);
});

test('stores the clock offset for the next launch', () => {
    const { device, simulator } = createSimulation();

    simulator.skipTime(90);

    expect(openDevState(device.services.keyValue).progress.getState().clockOffsetMs).toBe(90_000);
});

test('returns to real time at the end of a track', async () => {
    const { device, state, loadTrack, runRealSeconds } = createSimulation();
    loadTrack(createTrack([{ durationSec: 100, speedMps: 3 }]));
    state.settings.setState({ timeScale: 300 });
    await device.recorder.startRecording({ type: 'run' });

    runRealSeconds(3);

    expect(device.getRecording().stats.durationSec).toBe(102);
});

test('replays the pauses of a track', async () => {
    const { device, simulator, loadTrack } = createSimulation();
    const pauses = [{ startSec: 60, endSec: 90 }];
    loadTrack({ ...createTrack([{ durationSec: 200, speedMps: 3 }]), pauses });
    await device.recorder.startRecording({ type: 'run' });

    simulator.skipTime(201);
    device.recorder.finishRecording();

    expect(device.savedRecordings[0].track.pauses).toEqual([{ startSec: 60, endSec: 90 }]);
});
