import type { ClockService } from '@/services/clock';
import type { HealthPermission } from '@/services/health';
import type { LocationPermission } from '@/services/location';

import { type DevState, watchStore } from '../dev-state';
import { createFakeServices, type FakeServices } from '../fake-services';
import { FAKE_OFFERS, FakeBilling } from '../fakeBilling';
import { FakeClock } from '../fakeClock';
import { FakeHealth } from '../fakeHealth';
import { FakeLocation } from '../fakeLocation';
import { FakeWatch } from '../fakeWatch';

/** Stores the answer to the permission prompt in the dev settings. */
class SimulatedLocation extends FakeLocation {
    constructor(private readonly settings: DevState['settings']) {
        super();
    }

    override async requestPermission(): Promise<LocationPermission> {
        const locationPermission = await super.requestPermission();
        this.settings.setState({ locationPermission });
        return locationPermission;
    }
}

/** Stores the answer to the permission prompt in the dev settings. */
class SimulatedHealth extends FakeHealth {
    constructor(private readonly settings: DevState['settings']) {
        super();
    }

    override async requestPermissions(): Promise<HealthPermission> {
        const healthPermission = await super.requestPermissions();
        this.settings.setState({ healthPermission });
        return healthPermission;
    }
}

/** Creates fakes that follow the dev settings, with a clock that runs on top of `baseClock`. */
export function createSimulatedServices(state: DevState, baseClock: ClockService): FakeServices {
    const clock = new FakeClock(baseClock);
    const services: FakeServices = {
        ...createFakeServices(),
        billing: new FakeBilling(clock, state.billing),
        clock,
        health: new SimulatedHealth(state.settings),
        location: new SimulatedLocation(state.settings),
        watch: new FakeWatch(clock),
    };
    services.clock.advanceTime(state.progress.getState().clockOffsetMs);

    watchStore(state.settings, (settings) => {
        services.location.permission = settings.locationPermission;
        services.health.permission = settings.healthPermission;
        services.health.writePermission = settings.healthPermission;
        services.notifications.permission = settings.notificationPermission;
        services.video.hasLibraryPermission = settings.hasPhotoPermission;
        services.health.stepCount = settings.stepCount;
        services.heartRate.bluetoothStatus = settings.bluetoothStatus;
        services.heartRate.setInRange(
            settings.isSensorInRange && settings.bluetoothStatus === 'ready',
        );
        services.billing.purchaseOutcome = settings.purchaseOutcome;
        services.billing.offers = settings.hasOffers ? FAKE_OFFERS : [];
        services.billing.delayMs = settings.billingDelayMs;
        services.network.setOnline(!settings.isOffline);
        // The app reads permissions and steps again when the user returns from the system settings.
        services.system.emitForeground();
    });
    return services;
}
