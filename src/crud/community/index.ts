export { addComment, createCommentsQuery, deleteComment } from './comments';
export * from './follows';
export type { LiveQuery } from './live-query';
export {
    createNotificationsQuery,
    createUnreadQuery,
    markNotificationsRead,
} from './notifications';
export { createPeopleQuery, createPersonQuery } from './people-queries';
export { createReactionsQuery, setReaction } from './reactions';
export { reportContent } from './report-content';
export { searchPeople } from './search-people';
export type * from './types';
export * from './workout-queries';
