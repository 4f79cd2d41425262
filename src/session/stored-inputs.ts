import type { StoreApi } from 'zustand/vanilla';

import { combineSubscriptions, type Unsubscribe } from '@/services/listeners';
import type { StoredFormat, TypedStorage } from '@/storage/typed-storage';

import type { AppState } from './app-runtime';

interface InputSources {
    deviceStorage: TypedStorage;
    store: StoreApi<AppState>;
}

/**
 * Calls `listener` when the session changes, and when a value of `formats` changes in the store of
 * the device or of the signed-in account.
 */
export function watchStoredInputs(
    { deviceStorage, store }: InputSources,
    formats: StoredFormat<unknown>[],
    listener: () => void,
): Unsubscribe {
    function handleStorageChange(formatName: string): void {
        if (formats.some(({ name }) => name === formatName)) listener();
    }

    let unwatchAccount = store.getState().session?.storage.watchChanges(handleStorageChange);
    return combineSubscriptions(
        deviceStorage.watchChanges(handleStorageChange),
        store.subscribe(({ session }, previous) => {
            if (session === previous.session) return;
            unwatchAccount?.();
            unwatchAccount = session?.storage.watchChanges(handleStorageChange);
            listener();
        }),
        () => unwatchAccount?.(),
    );
}
