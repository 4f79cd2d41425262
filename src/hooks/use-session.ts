import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { AccountSession } from '@/session';

export const SessionContext = createContext<AccountSession | null>(null);

export function useSession(): AccountSession {
    const session = use(SessionContext);
    if (!session) throw new Error('useSession requires a signed-in account');
    return session;
}

export function useSyncState<Slice>(
    selectSlice: (state: ExtractState<AccountSession['syncStore']>) => Slice,
): Slice {
    return useStore(useSession().syncStore, selectSlice);
}
