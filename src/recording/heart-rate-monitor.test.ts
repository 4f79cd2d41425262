import { openDeviceStorage } from '@/storage/typed-storage';

import { createFakeServices } from '../../dev/fake-services';
import { HeartRateMonitor } from './heart-rate-monitor';

const STRAP = { id: 'strap', name: 'Chest strap' };
const ARMBAND = { id: 'armband', name: null };

let services;
let monitor;

beforeEach(() => {
    jest.useFakeTimers();
    services = createFakeServices();
    services.heartRate.sensors = [STRAP, ARMBAND];
    monitor = createMonitor();
});

afterEach(() => {
    monitor.dispose();
    jest.useRealTimers();
});

function createMonitor() {
    return new HeartRateMonitor({ services, deviceStorage: openDeviceStorage(services.keyValue) });
}

async function advanceSeconds(durationSec) {
    await jest.advanceTimersByTimeAsync(0);
    for (let second = 0; second < durationSec; second++) {
        services.clock.advanceTime(1000);
        await jest.advanceTimersByTimeAsync(1000);
    }
}

/** iOS never fails a connection to a sensor that is out of range. */
function leaveNextConnectionPending() {
    jest.spyOn(services.heartRate, 'connectSensor').mockReturnValueOnce(new Promise(() => {}));
}

describe('without a paired sensor', () => {
    test('acquireConnection uses neither Bluetooth nor a timer', () => {
        monitor.acquireConnection();

        expect(services.heartRate.connectionAttemptCount).toBe(0);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('an unreadable stored sensor counts as unpaired', () => {
        services.keyValue.openStore('device').set('heart-rate-sensor/current', '{');

        expect(createMonitor().store.getState().status).toBe('unpaired');
    });
});

describe('pairSensor', () => {
    test('persists the sensor', async () => {
        await monitor.pairSensor(STRAP);

        expect(createMonitor().store.getState()).toEqual({
            sensor: STRAP,
            status: 'disconnected',
            bpm: null,
        });
    });

    test('disconnects afterwards if the connection is not acquired', async () => {
        await monitor.pairSensor(STRAP);

        expect(services.heartRate.connectedSensorIds).toEqual([]);
    });

    test('rejects after a timeout of 15 s', async () => {
        leaveNextConnectionPending();
        const outcome = monitor.pairSensor(STRAP).catch((error) => error.message);

        await advanceSeconds(15);

        expect(await outcome).toContain('"timeout"');
        expect(monitor.store.getState().status).toBe('unpaired');
    });

    test('rejects if the sensor cannot be stored', async () => {
        services.keyValue.isDiskFull = true;

        await expect(monitor.pairSensor(STRAP)).rejects.toThrow('"failed"');
    });

    test('is cancelled by pairing another sensor', async () => {
        leaveNextConnectionPending();
        const outcome = monitor.pairSensor(STRAP).catch((error) => error.message);

        await monitor.pairSensor(ARMBAND);

        expect(await outcome).toContain('"cancelled"');
        expect(monitor.store.getState().sensor).toEqual(ARMBAND);
    });
});

describe('with an acquired connection', () => {
    let releaseConnection;

    beforeEach(async () => {
        await monitor.pairSensor(STRAP);
        releaseConnection = monitor.acquireConnection();
        await advanceSeconds(0);
        services.heartRate.emitMeasurement(142);
    });

    test('publishes a measurement', () => {
        expect(monitor.store.getState()).toEqual({ sensor: STRAP, status: 'connected', bpm: 142 });
    });

    test.each([
        [10, 142],
        [11, null],
    ])('%i s after the last measurement, bpm is %s', async (durationSec, expectedBpm) => {
        await advanceSeconds(durationSec);

        expect(monitor.store.getState().bpm).toBe(expectedBpm);
    });

    test('clears bpm when the sensor disconnects', () => {
        services.heartRate.setInRange(false);

        expect(monitor.store.getState()).toMatchObject({ status: 'disconnected', bpm: null });
    });

    test.each([
        [1, 1],
        [14, 3],
        [15, 4],
        [63, 7],
    ])('after %i s out of range, has retried %i times', async (durationSec, expectedCount) => {
        services.heartRate.connectionAttemptCount = 0;
        services.heartRate.setInRange(false);

        await advanceSeconds(durationSec);

        expect(services.heartRate.connectionAttemptCount).toBe(expectedCount);
    });

    test('reconnects within 16 s of the sensor returning', async () => {
        services.heartRate.setInRange(false);
        await advanceSeconds(100);

        services.heartRate.setInRange(true);
        await advanceSeconds(16);

        expect(monitor.store.getState().status).toBe('connected');
    });

    test('retries after a reconnection times out', async () => {
        leaveNextConnectionPending();
        services.heartRate.setInRange(false);
        services.heartRate.setInRange(true);

        await advanceSeconds(18);

        expect(monitor.store.getState().status).toBe('connected');
    });

    test('stays connected while another reference remains', () => {
        monitor.acquireConnection();

        releaseConnection();
        releaseConnection();

        expect(services.heartRate.connectedSensorIds).toEqual(['strap']);
    });

    test('disconnects and stops its timer when the last reference is released', () => {
        releaseConnection();

        expect(services.heartRate.connectedSensorIds).toEqual([]);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('pairSensor replaces the connected sensor', async () => {
        await monitor.pairSensor(ARMBAND);

        expect(services.heartRate.connectedSensorIds).toEqual(['armband']);
    });

    test('returns to the previous sensor if pairSensor fails', async () => {
        await expect(monitor.pairSensor({ id: 'absent', name: null })).rejects.toThrow('"failed"');

        await advanceSeconds(1);

        expect(monitor.store.getState()).toMatchObject({ sensor: STRAP, status: 'connected' });
    });

    test('forgetSensor disconnects and removes the stored sensor', () => {
        monitor.forgetSensor();

        expect(services.heartRate.connectedSensorIds).toEqual([]);
        expect(monitor.store.getState()).toEqual({ sensor: null, status: 'unpaired', bpm: null });
        expect(createMonitor().store.getState().sensor).toBeNull();
    });
});
