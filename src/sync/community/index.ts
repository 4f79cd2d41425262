export {
    evictSharedWorkout,
    evictUnwatchedWorkout,
    evictWorkoutsOfAuthor,
    FEED_CACHE_NAME,
} from './feed-cache';
export { listPendingWrites, listRefusedPhotoIds } from './pending-writes';
export * from './people-sources';
export type { RemoteSource } from './remote-source';
export * from './workout-sources';
export type { CommunityWrite, FollowerWrite, PendingWrite } from './writes';
