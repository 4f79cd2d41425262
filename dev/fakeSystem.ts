import { ListenerSet, type Unsubscribe } from '@/services/listeners';
import type { SystemService } from '@/services/system';

export class FakeSystem implements SystemService {
    settingsOpenCount = 0;
    colorSchemeOverride: 'light' | 'dark' | null = null;
    isKeptAwake = false;

    private readonly foregroundListeners = new ListenerSet();
    private readonly backgroundListeners = new ListenerSet();

    async openAppSettings(): Promise<void> {
        this.settingsOpenCount++;
    }

    async openLocationSettings(): Promise<void> {
        this.settingsOpenCount++;
    }

    overrideColorScheme(colorScheme: 'light' | 'dark' | null): void {
        this.colorSchemeOverride = colorScheme;
    }

    async keepAwakeDuring(task: () => Promise<void>): Promise<void> {
        this.isKeptAwake = true;
        try {
            await task();
        } finally {
            this.isKeptAwake = false;
        }
    }

    watchForeground(listener: () => void): Unsubscribe {
        return this.foregroundListeners.addListener(listener);
    }

    watchBackground(listener: () => void): Unsubscribe {
        return this.backgroundListeners.addListener(listener);
    }

    emitBackground(): void {
        this.backgroundListeners.notifyListeners();
    }

    emitForeground(): void {
        this.foregroundListeners.notifyListeners();
    }
}
