import type { Unsubscribe } from '../listeners';

export interface SystemService {
    /** Opens this app's page in the system settings. */
    openAppSettings(): Promise<void>;
    /** Opens the device's location switch on Android. iOS allows only this app's page. */
    openLocationSettings(): Promise<void>;
    /** Sets the colour scheme of this app's system views; `null` follows the device. */
    overrideColorScheme(colorScheme: 'light' | 'dark' | null): void;
    /** Stops the screen from locking, which would suspend the app, until `task` settles. */
    keepAwakeDuring(task: () => Promise<void>): Promise<void>;
    /** Calls `listener` each time the app returns to the foreground. */
    watchForeground(listener: () => void): Unsubscribe;
    watchBackground(listener: () => void): Unsubscribe;
}
