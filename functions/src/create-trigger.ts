import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { type Change, onDocumentWritten } from 'firebase-functions/firestore';

/** The maximum for a trigger. A fan-out that times out restarts from its first follower. */
const TIMEOUT_SEC = 540;

export type Trigger = ReturnType<typeof onDocumentWritten<string>>;

/** `handleChange` can receive a write more than once, and after a later write. */
export function createTrigger(
    pathPattern: string,
    handleChange: (change: Change<DocumentSnapshot>) => Promise<void>,
): Trigger {
    const options = { document: pathPattern, retry: true, timeoutSeconds: TIMEOUT_SEC };
    return onDocumentWritten(options, async ({ data }) => {
        if (data) await handleChange(data);
    });
}
