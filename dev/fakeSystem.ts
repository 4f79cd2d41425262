import { ListenerSet, type Unsubscribe } from '@/services/subscription';
import type { SystemService } from '@/services/system';

export class FakeSystem implements SystemService {
    settingsOpenCount = 0;

    private readonly foregroundListeners = new ListenerSet();

    async openAppSettings(): Promise<void> {
        this.settingsOpenCount++;
    }

    watchForeground(listener: () => void): Unsubscribe {
        return this.foregroundListeners.addListener(listener);
    }

    emitForeground(): void {
        this.foregroundListeners.notifyListeners();
    }
}
