import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueService } from '@/services/key-value';
import { type StoredFormat, TypedStorage } from '@/storage/typed-storage';

import { type BillingState, billingStateSchema, purchaseOutcomeSchema } from './fakeBilling';

export const devSettingsSchema = z.strictObject({
    isOffline: z.boolean().default(false),
    isHandleVisible: z.boolean().default(true),
    /** Always true in a browser. */
    isLocationSimulated: z.boolean().default(false),
    locationPermission: z
        .enum(['undetermined', 'granted', 'approximate', 'denied', 'disabled'])
        .default('undetermined'),
    healthPermission: z
        .enum(['undetermined', 'granted', 'denied', 'unavailable'])
        .default('undetermined'),
    notificationPermission: z.enum(['granted', 'denied']).default('granted'),
    hasPhotoPermission: z.boolean().default(true),
    bluetoothStatus: z.enum(['ready', 'off', 'denied', 'unsupported']).default('ready'),
    gpsSignal: z.enum(['good', 'weak', 'none']).default('good'),
    speedMps: z.number().nonnegative().default(3),
    /** Simulated seconds for each real second of a running recording. */
    timeScale: z.number().min(1).default(1),
    heartRateBpm: z.int().positive().default(150),
    isSensorInRange: z.boolean().default(true),
    stepCount: z.int().nonnegative().default(6482),
    purchaseOutcome: purchaseOutcomeSchema.default('purchased'),
    hasOffers: z.boolean().default(true),
    billingDelayMs: z.int().nonnegative().default(0),
});

const progressSchema = z.object({
    /** How far the fake clock is ahead of the real one. */
    clockOffsetMs: z.number().default(0),
    routeDistanceM: z.number().default(0),
});

const trackFileStateSchema = z.object({
    file: z.object({ name: z.string(), encodedTrack: z.string() }).nullable().default(null),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

/** Separate stores, because `progress` changes every second and `trackFile` is large. */
export interface DevState {
    settings: StoreApi<DevSettings>;
    progress: StoreApi<z.infer<typeof progressSchema>>;
    trackFile: StoreApi<z.infer<typeof trackFileStateSchema>>;
    billing: StoreApi<BillingState>;
}

function createPersistentStore<State>(
    storage: TypedStorage,
    name: string,
    schema: z.ZodType<State>,
): StoreApi<State> {
    const format: StoredFormat<State> = { name, version: 1, schema };
    const store = createStore<State>(() => storage.tryReadValue(format) ?? schema.parse({}));
    store.subscribe((state) => storage.writeValue(format, state));
    return store;
}

/** Opens the state of the dev panel and the simulator, which survives a reload. */
export function openDevState(keyValue: KeyValueService): DevState {
    const storage = new TypedStorage(keyValue.openStore('dev'));
    return {
        settings: createPersistentStore(storage, 'settings', devSettingsSchema),
        progress: createPersistentStore(storage, 'progress', progressSchema),
        trackFile: createPersistentStore(storage, 'trackFile', trackFileStateSchema),
        billing: createPersistentStore(storage, 'billing', billingStateSchema),
    };
}

/** Calls `listener` with the current state, then on each change. */
export function watchStore<State>(store: StoreApi<State>, listener: (state: State) => void): void {
    listener(store.getState());
    store.subscribe(listener);
}
