import { addUpdatedAt } from '@/api/documents';
import { getFollowId, getPhotoPaths, parseMediaPath } from '@/domain/community';
import type {
    Comment,
    FeedEntry,
    Follow,
    Media,
    Notification,
    Photo,
    Reaction,
    Workout,
} from '@/domain/schema';

import { drawLandscape } from '../draw-landscape';
import type { TestLoginKey } from '../test-logins';
import {
    SEED_ACTIVITIES,
    SEED_FOLLOWS,
    type SeedActivity,
    type SeedFollow,
} from './community-data';
import type { SeedDocument } from './documents';

export interface SeededAccount {
    userId: string;
    /** Newest first. */
    sharedWorkouts: Workout[];
}

export type SeededAccounts = Record<TestLoginKey, SeededAccount>;

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const ACCEPTED_FOLLOW_AGE_MS = 30 * MS_PER_DAY;
const PENDING_FOLLOW_AGE_MS = 25 * MS_PER_MINUTE;
const INTERACTION_INTERVAL_MS = 4 * MS_PER_MINUTE;
const FEED_ENTRY_COUNT_PER_FOLLOW = 20;
const PHOTO_WIDTH_PX = 720;
const PHOTO_HEIGHT_PX = 540;

/** The ids are those of the triggers, which then keep the notification as it is. */
function createNotificationDocument(userId: string, notification: Notification): SeedDocument {
    return [`users/${userId}/notifications/${notification.id}`, notification];
}

function listFollowDocuments(
    accounts: SeededAccounts,
    seedFollow: SeedFollow,
    nowMs: number,
): SeedDocument[] {
    const { status } = seedFollow;
    const followerId = accounts[seedFollow.follower].userId;
    const { userId: followeeId, sharedWorkouts } = accounts[seedFollow.followee];
    const requestId = getFollowId(followerId, followeeId);
    const createdAt =
        nowMs - (status === 'pending' ? PENDING_FOLLOW_AGE_MS : ACCEPTED_FOLLOW_AGE_MS);
    const follow: Follow = { followerId, followeeId, requestId, status, createdAt };
    const followDocument: SeedDocument = [`follows/${getFollowId(followerId, followeeId)}`, follow];

    if (status === 'pending') {
        return [
            followDocument,
            createNotificationDocument(followeeId, {
                id: `followRequest:${followerId}`,
                type: 'followRequest',
                actorId: followerId,
                requestId,
                createdAt,
                isRead: false,
            }),
        ];
    }
    return [
        followDocument,
        createNotificationDocument(followerId, {
            id: `followAccepted:${followeeId}`,
            type: 'followAccepted',
            actorId: followeeId,
            requestId,
            createdAt,
            isRead: true,
        }),
        ...sharedWorkouts
            .slice(0, FEED_ENTRY_COUNT_PER_FOLLOW)
            .map(({ id, startedAt }): SeedDocument => [
                `users/${followerId}/feed/${id}`,
                { workoutId: id, authorId: followeeId, startedAt } satisfies FeedEntry,
            ]),
    ];
}

/** Each image is small enough to be its own thumbnail. */
function listPhotoDocuments(
    { id: workoutId, startedAt }: Workout,
    photoSeeds: number[],
): SeedDocument[] {
    return photoSeeds.flatMap((seed, slot): SeedDocument[] => {
        const { base64, width, height } = drawLandscape(seed, PHOTO_WIDTH_PX, PHOTO_HEIGHT_PX);
        const identity = { id: `photo-${seed}`, workoutId, slot };
        const paths = getPhotoPaths(identity);
        const photo: Photo = { ...identity, ...paths, width, height, createdAt: startedAt + slot };
        const media: Media = { imageId: photo.id, data: base64 };
        return [
            [`workouts/${workoutId}/photos/${slot}`, photo],
            [parseMediaPath(paths.storagePath).documentPath, media],
            [parseMediaPath(paths.thumbnailPath).documentPath, media],
        ];
    });
}

function listActivityDocuments(
    accounts: SeededAccounts,
    activity: SeedActivity,
    nowMs: number,
): SeedDocument[] {
    const { author, workoutIndex, reactions, comments = [], photoSeeds = [] } = activity;
    const workout = accounts[author].sharedWorkouts[workoutIndex];
    const { id: workoutId, userId: ownerId } = workout;
    const isRead = workoutIndex > 0;
    const documents: SeedDocument[] = [
        [
            `workouts/${workoutId}`,
            { ...workout, reactionCount: reactions.length, commentCount: comments.length },
        ],
        ...listPhotoDocuments(workout, photoSeeds),
    ];
    let createdAt = workout.startedAt + 1000 * workout.durationSec;

    for (const loginKey of reactions) {
        const { userId } = accounts[loginKey];
        createdAt = Math.min(nowMs, createdAt + INTERACTION_INTERVAL_MS);
        documents.push(
            [
                `workouts/${workoutId}/reactions/${userId}`,
                { workoutId, userId, createdAt } satisfies Reaction,
            ],
            createNotificationDocument(ownerId, {
                id: `reactions:${workoutId}:${userId}`,
                type: 'reaction',
                actorId: userId,
                workoutId,
                createdAt,
                isRead,
            }),
        );
    }
    for (const [index, [loginKey, text]] of comments.entries()) {
        const { userId } = accounts[loginKey];
        // The comments of one batch have equal server times, so their ids order them.
        const id = `comment-${index}`;
        createdAt = Math.min(nowMs, createdAt + INTERACTION_INTERVAL_MS);
        documents.push([
            `workouts/${workoutId}/comments/${id}`,
            { id, workoutId, userId, text, createdAt } satisfies Comment,
        ]);
        if (userId === ownerId) continue;
        documents.push(
            createNotificationDocument(ownerId, {
                id: `comments:${workoutId}:${id}`,
                type: 'comment',
                actorId: userId,
                workoutId,
                commentId: id,
                text,
                createdAt,
                isRead,
            }),
        );
    }
    return documents;
}

/** Includes the feed entries, counts and notifications, so the seed does not depend on triggers. */
export function listCommunityDocuments(accounts: SeededAccounts, nowMs: number): SeedDocument[] {
    return [
        ...SEED_FOLLOWS.flatMap((follow) => listFollowDocuments(accounts, follow, nowMs)),
        ...SEED_ACTIVITIES.flatMap((activity) => listActivityDocuments(accounts, activity, nowMs)),
    ].map(([path, fields]) => [path, addUpdatedAt(fields)]);
}
