import {
    createCommentDocument,
    createDocument,
    createFollowDocument,
    createMediaDocument,
    createPhotoDocument,
    createProfileDocument,
    createReactionDocument,
    createSettingsDocument,
    createWorkoutDocument,
} from './documents';

/** Each user id names that user's relation to `owner`. */
export const SIGNED_IN = ['stranger', 'pending', 'accepted', 'removed', 'blocked', 'owner'];
const OWNER = ['owner'];
const OWNER_READS = { get: OWNER, list: OWNER };
const OWNER_WRITES = { create: OWNER, update: OWNER, delete: OWNER };
const SERVER_DOCUMENT = createDocument({ userId: 'owner' });

function createWorkoutRows(visibility, viewers) {
    const workoutId = `${visibility}-workout`;
    const path = `workouts/${workoutId}`;
    const viewerReads = { get: viewers, list: viewers };
    const getAuthorAccess = (authorId) => ({
        get: [...viewers, authorId],
        list: viewers,
        create: viewers.filter((userId) => userId === authorId),
        delete: [authorId],
    });

    return [
        {
            path,
            fields: createWorkoutDocument({ id: workoutId, visibility }),
            filters: { userId: 'owner', visibility },
            access: { ...viewerReads, create: OWNER, update: OWNER },
        },
        {
            path: `${path}/tracks/raw`,
            fields: { schemaVersion: 1, encodedTrack: 'AQID' },
            access: { get: OWNER, create: OWNER },
        },
        {
            path: `${path}/splits/km`,
            fields: { schemaVersion: 1, splits: [] },
            access: { ...viewerReads, create: OWNER },
        },
        {
            path: `${path}/photos/0`,
            fields: createPhotoDocument(0, { workoutId }),
            access: { ...viewerReads, ...OWNER_WRITES },
        },
        {
            path: `${path}/media/0`,
            fields: createMediaDocument(),
            access: { get: viewers, ...OWNER_WRITES },
        },
        {
            path: `${path}/reactions/accepted`,
            fields: createReactionDocument('accepted', { workoutId }),
            access: getAuthorAccess('accepted'),
        },
        {
            path: `${path}/comments/comment-1`,
            fields: createCommentDocument('accepted', { workoutId }),
            access: getAuthorAccess('accepted'),
        },
    ];
}

/**
 * `access` lists the users who are allowed each operation on `path`; all others are denied. A list
 * queries the collection of `path` with the equality `filters`.
 */
export const ACCESS_TABLE = [
    {
        path: 'users/owner',
        fields: createProfileDocument(),
        access: { get: SIGNED_IN, list: SIGNED_IN, create: OWNER, update: OWNER },
    },
    {
        path: 'users/owner/media/avatar',
        fields: createMediaDocument(),
        access: { get: SIGNED_IN, ...OWNER_WRITES },
    },
    { path: 'users/owner/feed/workout-1', fields: SERVER_DOCUMENT, access: OWNER_READS },
    { path: 'users/owner/notifications/1', fields: SERVER_DOCUMENT, access: OWNER_READS },
    { path: 'users/owner/blockedUsers/blocked', fields: SERVER_DOCUMENT, access: OWNER_READS },
    { path: 'users/owner/plans/plan-1', fields: SERVER_DOCUMENT, access: OWNER_READS },
    { path: 'users/owner/planWorkouts/plan-1_000', fields: SERVER_DOCUMENT, access: OWNER_READS },
    {
        path: 'users/owner/coachNotes/followers-workout',
        fields: SERVER_DOCUMENT,
        access: OWNER_READS,
    },
    {
        path: 'settings/owner',
        fields: createSettingsDocument(),
        access: { get: OWNER, create: OWNER, update: OWNER },
    },
    { path: 'accounts/owner', fields: SERVER_DOCUMENT, access: { get: OWNER } },
    { path: 'stravaTokens/owner', fields: SERVER_DOCUMENT, access: {} },
    { path: 'stravaStates/owner', fields: SERVER_DOCUMENT, access: {} },
    { path: 'deletedUsers/marker-1', fields: SERVER_DOCUMENT, access: {} },
    { path: 'appAccountTokens/owner', fields: SERVER_DOCUMENT, access: {} },
    { path: 'purchases/1000', fields: SERVER_DOCUMENT, access: {} },
    { path: 'contentReports/owner_report-1', fields: SERVER_DOCUMENT, access: {} },
    {
        path: 'deletedWorkouts/workout-1',
        fields: SERVER_DOCUMENT,
        filters: { userId: 'owner' },
        access: OWNER_READS,
    },
    {
        path: 'follows/pending_owner',
        fields: createFollowDocument('pending'),
        filters: { followeeId: 'owner' },
        access: {
            get: ['pending', 'owner'],
            list: OWNER,
            create: ['pending'],
            delete: ['pending'],
        },
    },
    {
        path: 'follows/accepted_owner',
        fields: createFollowDocument('accepted', { status: 'accepted' }),
        filters: { followerId: 'accepted' },
        access: { get: ['accepted', 'owner'], list: ['accepted'], delete: ['accepted'] },
    },
    ...createWorkoutRows('followers', ['accepted', 'owner']),
    ...createWorkoutRows('private', OWNER),
];
