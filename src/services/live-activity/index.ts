import type { ActivityContent } from '@/widgets/activity-content';

/** `staleAtMs` is the epoch time at which the system marks `content` as out of date. */
export interface LiveActivityService {
    /**
     * Updates the activity if one exists. Otherwise starts one, which rejects in the background
     * and if the user has turned Live Activities off.
     */
    startActivity(content: ActivityContent, staleAtMs: number): Promise<void>;
    /** Has no effect if no activity exists. */
    updateActivity(content: ActivityContent, staleAtMs: number): Promise<void>;
    /** Also ends an activity that an earlier process started. */
    endActivity(): Promise<void>;
}
