import type { Services } from '@/services';

import { FakeClock } from './fakeClock';
import { FakeHaptics } from './fakeHaptics';
import { FakeHealth } from './fakeHealth';
import { FakeHeartRate } from './fakeHeartRate';
import { FakeKeyValue } from './fakeKeyValue';
import { FakeLocation } from './fakeLocation';
import { FakeNetwork } from './fakeNetwork';
import { FakeSystem } from './fakeSystem';

export interface FakeServices extends Services {
    clock: FakeClock;
    haptics: FakeHaptics;
    health: FakeHealth;
    heartRate: FakeHeartRate;
    keyValue: FakeKeyValue;
    location: FakeLocation;
    network: FakeNetwork;
    system: FakeSystem;
}

/** `appleAuth` is null because FakeAppleAuth imports React Native, which Node cannot load. */
export function createFakeServices(): FakeServices {
    return {
        appleAuth: null,
        clock: new FakeClock(),
        haptics: new FakeHaptics(),
        health: new FakeHealth(),
        heartRate: new FakeHeartRate(),
        keyValue: new FakeKeyValue(),
        location: new FakeLocation(),
        network: new FakeNetwork(),
        system: new FakeSystem(),
    };
}
