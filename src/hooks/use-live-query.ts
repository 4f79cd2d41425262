import { useMemo, useSyncExternalStore } from 'react';

import type { AccountContext } from '@/crud/account-context';
import type { LiveQuery } from '@/crud/community';

import { useSession } from './use-session';

export interface LiveResult<Value> extends Pick<LiveQuery<Value>, 'loadMore' | 'retry'> {
    /** `undefined` until it is known. */
    value: Value | undefined;
    hasError: boolean;
    hasMore: boolean;
}

/** Subscribes to community data. React Query would keep a result after its owner withdraws it. */
export function useLiveQuery<Value, Args extends string[]>(
    createQuery: (account: AccountContext, ...args: Args) => LiveQuery<Value>,
    ...args: Args
): LiveResult<Value> {
    const session = useSession();
    const argsJson = JSON.stringify(args);
    const query = useMemo(
        () => createQuery(session, ...(JSON.parse(argsJson) as Args)),
        [createQuery, session, argsJson],
    );
    const state = useSyncExternalStore(query.subscribe, query.getState);

    return { ...state, loadMore: query.loadMore, retry: query.retry };
}
