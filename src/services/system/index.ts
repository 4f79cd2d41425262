import type { Unsubscribe } from '../subscription';

export interface SystemService {
    /** Opens this app's page in the system settings. */
    openAppSettings(): Promise<void>;
    /** Calls `listener` each time the app returns to the foreground. */
    watchForeground(listener: () => void): Unsubscribe;
}
