import { setTimeout } from 'node:timers/promises';

import { readServerDocument } from '../support/server';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 90_000;

/** `predicate` receives the fields of the document, or `null` if it is absent. */
export async function waitForDocument(path, predicate = (fields) => fields !== null) {
    const deadlineMs = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
        const fields = await readServerDocument(path);
        if (predicate(fields)) return fields;
        await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`${path} does not satisfy predicate after ${TIMEOUT_MS} ms`);
}
