import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '.';
import type { Unsubscribe } from '../listeners';

function watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
    let isSubscribed = true;
    let wasOnline: boolean | null = null;

    const reportState = (state: NetworkState): void => {
        // An unknown state counts as online, so that requests are still attempted.
        const isOnline = state.isInternetReachable ?? state.isConnected ?? true;
        if (!isSubscribed || isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
    };

    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync()
        .catch((): NetworkState => ({}))
        .then((initialState) => {
            // An event that arrived first is newer than initialState.
            if (wasOnline === null) reportState(initialState);
        });

    return () => {
        isSubscribed = false;
        subscription.remove();
    };
}

export function createNetworkAdapter(): NetworkService {
    return { watchConnectivity };
}
