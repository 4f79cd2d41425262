import type { StoreApi } from 'zustand/vanilla';

const TIMEOUT_MS = 120_000;

/** Resolves to the first truthy value that `selectValue` returns for a state of `store`. */
export function waitForState<State, Value>(
    store: StoreApi<State>,
    selectValue: (state: State) => Value | null | false,
): Promise<Value> {
    return new Promise((resolve, reject) => {
        const unsubscribe = store.subscribe(checkState);
        const timeout = setTimeout(() => {
            unsubscribe();
            reject(new Error(`${selectValue} was not truthy within ${TIMEOUT_MS} ms`));
        }, TIMEOUT_MS);
        checkState(store.getState());

        function checkState(state: State): void {
            const value = selectValue(state);
            if (!value) return;
            unsubscribe();
            clearTimeout(timeout);
            resolve(value);
        }
    });
}
