import type { NetworkService } from '@/services/network';
import { ListenerSet, type Unsubscribe } from '@/services/listeners';

export class FakeNetwork implements NetworkService {
    isOnline = true;

    private readonly listeners = new ListenerSet<[boolean]>();

    watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
        listener(this.isOnline);
        return this.listeners.addListener(listener);
    }

    setOnline(isOnline: boolean): void {
        if (isOnline === this.isOnline) return;
        this.isOnline = isOnline;
        this.listeners.notifyListeners(isOnline);
    }
}
