import { doc, getDocFromServer } from 'firebase/firestore';

import type { AppRuntime } from '@/session';

/**
 * Disposes of `runtime` after the emulator has removed its listeners. The emulator keeps the
 * listeners of a closed connection and runs their queries at every commit, so each one that is
 * left behind slows all later writes.
 */
export async function disposeRuntime(runtime: AppRuntime): Promise<void> {
    const { session, isOnline } = runtime.store.getState();
    if (session && isOnline) {
        session.dispose();
        // This read uses the listeners' stream, so it completes after their removal.
        await Promise.allSettled([
            getDocFromServer(doc(session.api.firestore, 'users', session.userId)),
        ]);
    }
    await runtime.dispose();
}
