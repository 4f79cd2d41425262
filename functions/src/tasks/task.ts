export interface StravaUploadTask {
    type: 'uploadToStrava';
    userId: string;
    workoutId: string;
    /** `null` until Strava has accepted the file. */
    uploadId: string | null;
    pollCount: number;
    /** Consecutive failed requests. A rate limit is not a failure. */
    failureCount: number;
}

export interface StravaRevocationTask {
    type: 'confirmStravaRevocation';
    userId: string;
}

export interface AccountDeletionTask {
    type: 'deleteAccount';
    userId: string;
    isFinalPass: boolean;
}

/** A task runs at least once, and again whenever its handler rejects. */
export type Task = StravaUploadTask | StravaRevocationTask | AccountDeletionTask;

export interface TaskOptions {
    delaySec?: number;
    /** A later task with the same key is ignored. */
    deduplicationKey?: string;
}

export type EnqueueTask = (task: Task, options?: TaskOptions) => Promise<void>;
