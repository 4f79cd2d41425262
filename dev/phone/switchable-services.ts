import type { Services } from '@/services';
import type { LocationService } from '@/services/location';
import type { NetworkService } from '@/services/network';
import { combineSubscriptions, type Unsubscribe } from '@/services/listeners';
import type { SystemService } from '@/services/system';
import type { WatchService } from '@/services/watch';

import type { DevState } from '../dev-state';
import type { FakeServices } from '../fake-services';

function createSwitchableLocation(
    adapter: LocationService,
    fake: LocationService,
    isSimulated: () => boolean,
): LocationService {
    const getSource = (): LocationService => (isSimulated() ? fake : adapter);
    return {
        getPermission: () => getSource().getPermission(),
        requestPermission: () => getSource().requestPermission(),
        startUpdates: (notification) => getSource().startUpdates(notification),
        async stopUpdates() {
            await Promise.all([adapter.stopUpdates(), fake.stopUpdates()]);
        },
        // Only the source whose updates were started delivers samples.
        watchSamples: (listener) =>
            combineSubscriptions(adapter.watchSamples(listener), fake.watchSamples(listener)),
        watchForegroundPosition: (listener) =>
            isSimulated()
                ? fake.watchForegroundPosition(listener)
                : combineSubscriptions(
                      adapter.watchForegroundPosition(listener),
                      fake.watchForegroundPosition(listener),
                  ),
    };
}

/** Online only while both `adapter` and `fake` are. */
function combineNetworks(adapter: NetworkService, fake: NetworkService): NetworkService {
    return {
        watchConnectivity(listener) {
            const offlineSources = new Set<NetworkService>();
            const watchSource = (source: NetworkService): Unsubscribe =>
                source.watchConnectivity((isOnline) => {
                    if (isOnline) offlineSources.delete(source);
                    else offlineSources.add(source);
                    listener(offlineSources.size === 0);
                });
            return combineSubscriptions(watchSource(fake), watchSource(adapter));
        },
    };
}

function combineSystems(adapter: SystemService, fake: SystemService): SystemService {
    return {
        ...adapter,
        watchForeground: (listener) =>
            combineSubscriptions(adapter.watchForeground(listener), fake.watchForeground(listener)),
    };
}

/** Adds the workouts that the panel delivers to those of a real watch. */
function combineWatches(adapter: WatchService, fake: WatchService): WatchService {
    const getSource = (fileName: string): WatchService =>
        fake.listReceivedFiles().includes(fileName) ? fake : adapter;
    return {
        ...adapter,
        listReceivedFiles: () => [...adapter.listReceivedFiles(), ...fake.listReceivedFiles()],
        readReceivedFile: (fileName) => getSource(fileName).readReceivedFile(fileName),
        removeReceivedFile: (fileName) => getSource(fileName).removeReceivedFile(fileName),
        watchReceivedFiles: (listener) =>
            combineSubscriptions(
                adapter.watchReceivedFiles(listener),
                fake.watchReceivedFiles(listener),
            ),
    };
}

/** Returns `adapters`, with billing, clock, location and connectivity under the panel's control. */
export function createSwitchableServices(
    adapters: Services,
    fakes: FakeServices,
    settings: DevState['settings'],
): Services {
    const isSimulated = (): boolean => settings.getState().isLocationSimulated;
    return {
        ...adapters,
        billing: fakes.billing,
        clock: fakes.clock,
        location: createSwitchableLocation(adapters.location, fakes.location, isSimulated),
        network: combineNetworks(adapters.network, fakes.network),
        system: combineSystems(adapters.system, fakes.system),
        watch: adapters.watch ? combineWatches(adapters.watch, fakes.watch) : fakes.watch,
    };
}
