/** Runs one task at a time. Requests that arrive before the next run starts share that run. */
export class TaskRunner {
    private lastRun: Promise<void> = Promise.resolve();
    private isRunQueued = false;

    constructor(private readonly taskName: string) {}

    /** Starts after the caller's synchronous writes. Logs a failure instead of rejecting. */
    queueRun(runTask: () => void | Promise<void>): Promise<void> {
        if (this.isRunQueued) return this.lastRun;
        this.isRunQueued = true;
        this.lastRun = this.lastRun
            .then(() => {
                this.isRunQueued = false;
                return runTask();
            })
            .catch((error: unknown) => console.warn(`${this.taskName} failed`, error));
        return this.lastRun;
    }
}
