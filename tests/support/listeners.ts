import { doc, getDocFromServer } from 'firebase/firestore';

import type { AccountSession } from '@/session';

/**
 * Resolves when the emulator has added the listeners that `session` has started, because it misses
 * a write that commits in the meantime. This read follows them on their stream.
 */
export async function waitForListeners({ api }: AccountSession) {
    await api.sendRequest(() => getDocFromServer(doc(api.firestore, 'users', 'absent')));
}
