import {
    type QueryClient,
    type QueryKey,
    useMutation,
    type UseMutationResult,
    useQuery,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Unsubscribe } from '@/services/listeners';
import type { StoredFormat, TypedStorage } from '@/storage/typed-storage';
import { showToast } from '@/stores/toast';

declare module '@tanstack/react-query' {
    interface Register {
        queryMeta: { formatNames: string[] };
    }
}

interface LocalQueryOptions<Data> {
    queryKey: QueryKey;
    /** The query runs again when a value of one of these formats changes. */
    formats: StoredFormat<unknown>[];
    readData(): Data;
}

/** Reads local storage synchronously, so the first render already has the data. */
export function useLocalQuery<Data>({
    queryKey,
    formats,
    readData,
}: LocalQueryOptions<Data>): Data {
    const { data } = useQuery({
        queryKey,
        queryFn: readData,
        initialData: readData,
        staleTime: Infinity,
        throwOnError: true,
        meta: { formatNames: formats.map(({ name }) => name) },
    });
    return data as Data;
}

/** A write to local storage. A failure, such as a full disk, is shown to the user. */
export function useLocalMutation<Input = void, Output = void>(
    writeData: (input: Input) => Output,
): UseMutationResult<Output, Error, Input> {
    const { t } = useTranslation();

    return useMutation({
        mutationFn: async (input: Input) => writeData(input),
        onError: () => showToast(t('errors.saveFailed')),
    });
}

/** Refreshes local queries once after each synchronous batch of writes to `storage`. */
export function invalidateQueriesOnChange(
    queryClient: QueryClient,
    storage: TypedStorage,
): Unsubscribe {
    const changedNames = new Set<string>();

    function invalidateQueries(): void {
        const names = [...changedNames];
        changedNames.clear();
        void queryClient.invalidateQueries({
            predicate: ({ meta }) => names.some((name) => meta?.formatNames.includes(name)),
        });
    }

    // A write between the first render and this subscription would otherwise be missed.
    void queryClient.invalidateQueries({ predicate: ({ meta }) => meta !== undefined });

    return storage.watchChanges((formatName) => {
        if (changedNames.size === 0) queueMicrotask(invalidateQueries);
        changedNames.add(formatName);
    });
}
