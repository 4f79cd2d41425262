/**
 * `unavailable`: the device has no health store. HealthKit does not reveal a refusal to read, so
 * iOS reports `granted` once the prompt has been answered, and a refusal reads as 0 steps.
 */
export type HealthPermission = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface HealthService {
    readonly storeName: 'appleHealth' | 'healthConnect';
    getStepPermission(): Promise<HealthPermission>;
    requestPermissions(): Promise<HealthPermission>;
    /** The store's deduplicated total over all sources from `startMs` to `endMs`. */
    getStepCount(startMs: number, endMs: number): Promise<number>;
    /** Opens the screen where the user grants this app access to the health store. */
    openSettings(): Promise<void>;
}
