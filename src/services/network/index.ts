import type { Unsubscribe } from '../listeners';

export interface NetworkService {
    /** Calls `listener` with the current state as soon as it is known, then on each change. */
    watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
