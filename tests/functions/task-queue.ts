/** An in-memory queue that runs a task only when the test asks, and ignores its `delaySec`. */
export function createTaskQueue(dispatchTask) {
    const entries = [];
    const deduplicationKeys = new Set();

    async function enqueueTask(task, { delaySec = 0, deduplicationKey } = {}) {
        if (deduplicationKeys.has(deduplicationKey)) return;
        if (deduplicationKey) deduplicationKeys.add(deduplicationKey);
        entries.push({ task, delaySec, retryCount: 0 });
    }

    /** If the task rejects, so does this call, and the task stays in the queue. */
    async function runNextTask() {
        const entry = entries.shift();
        try {
            await dispatchTask({ data: entry.task, retryCount: entry.retryCount });
        } catch (error) {
            entries.push({ ...entry, retryCount: entry.retryCount + 1 });
            throw error;
        }
    }

    /** Resolves to the `delaySec` of each task that ran. */
    async function runAllTasks() {
        const delaysSec = [];
        while (entries.length > 0) {
            delaysSec.push(entries[0].delaySec);
            await runNextTask();
        }
        return delaysSec;
    }

    return { entries, enqueueTask, runNextTask, runAllTasks };
}
