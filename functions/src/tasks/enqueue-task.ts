import type { App, FirebaseError } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';

import { computeSha256 } from '../sha256';
import type { EnqueueTask, Task } from './task';

/** Returns a function that adds a task to the Cloud Tasks queue of `runTask`. */
export function createTaskEnqueuer(app: App): EnqueueTask {
    return async (task, { delaySec = 0, deduplicationKey } = {}) => {
        const queue = getFunctions(app).taskQueue<Task>('runTask');
        const id = deduplicationKey && computeSha256(deduplicationKey);
        await queue
            .enqueue(task, { id, scheduleDelaySeconds: delaySec })
            .catch((error: FirebaseError) => {
                if (error.code !== 'functions/task-already-exists') throw error;
            });
    };
}
