import { type Photo, recordIdSchema, type Workout } from '@/domain/schema';
import { workoutFormat } from '@/storage/formats';
import { isWorkoutDeleted } from '@/storage/workouts';
import {
    getOutgoingFollowSource,
    getOwnPhotosSource,
    getOwnReactionSource,
    getPhotosSource,
    getWorkoutSource,
    listRefusedPhotoIds,
} from '@/sync/community';

import { selectPerson } from './select-person';
import type { SourceReader } from './source-reader';
import type { SharedWorkout, WorkoutPhoto } from './types';

export function selectIsFollowing(reader: SourceReader, userId: string): boolean | undefined {
    if (!recordIdSchema.safeParse(userId).success) return false;
    const follow = reader.readValue(getOutgoingFollowSource(userId));
    return follow === undefined ? undefined : follow?.status === 'accepted';
}

/** The rules refuse listeners on the subcollections of a workout that the server lacks. */
export function selectIsUploaded(reader: SourceReader, workoutId: string): boolean {
    return Boolean(reader.readValue(getWorkoutSource(workoutId)));
}

/** Returns `null` if the workout is absent or not visible, and `undefined` until that is known. */
export function selectWorkout(reader: SourceReader, workoutId: string): Workout | null | undefined {
    const { storage, userId } = reader.account;
    // A link can contain any text, and Firestore throws for an invalid path.
    if (!recordIdSchema.safeParse(workoutId).success) return null;
    if (isWorkoutDeleted(storage, workoutId)) return null;

    const source = getWorkoutSource(workoutId);
    const remoteWorkout = reader.readValue(source);
    const localWorkout = storage.tryReadValue(workoutFormat, workoutId);
    if (localWorkout) {
        const { reactionCount, commentCount } =
            remoteWorkout ?? reader.applyPendingWrites(source, localWorkout) ?? localWorkout;
        return { ...localWorkout, reactionCount, commentCount };
    }
    if (!remoteWorkout || remoteWorkout.userId === userId) return remoteWorkout;

    // After a follow is deleted, the workout's own listener fails only at its next change.
    const isFollowing = selectIsFollowing(reader, remoteWorkout.userId);
    if (isFollowing === undefined) return undefined;
    if (!isFollowing) return null;
    reader.visibleWorkoutIds.add(workoutId);
    return remoteWorkout;
}

function selectPhotos(reader: SourceReader, { id, userId }: Workout): Photo[] | undefined {
    if (userId !== reader.account.userId) return reader.readValue(getPhotosSource(id));
    const source = getOwnPhotosSource(id);
    return selectIsUploaded(reader, id) ? reader.readValue(source) : reader.peekValue(source);
}

function toWorkoutPhotos(
    { account, pendingWrites }: SourceReader,
    photos: Photo[],
): WorkoutPhoto[] {
    const refusedIds = listRefusedPhotoIds(account);
    return [...photos]
        .sort((first, second) => first.createdAt - second.createdAt)
        .map(({ id, storagePath, thumbnailPath, width, height }) => ({
            id,
            path: storagePath,
            thumbnailPath,
            width,
            height,
            isRefused: refusedIds.includes(id),
            isUploading:
                !refusedIds.includes(id) &&
                pendingWrites.some((write) => write.type === 'addPhoto' && write.photo.id === id),
        }));
}

/** As `selectWorkout`, with the author, the photos and the account's reaction. */
export function selectSharedWorkout(
    reader: SourceReader,
    workoutId: string,
): SharedWorkout | null | undefined {
    const workout = selectWorkout(reader, workoutId);
    if (!workout) return workout;

    const author = selectPerson(reader, workout.userId);
    const photos = selectPhotos(reader, workout);
    const reactionSource = getOwnReactionSource(workoutId);
    let reaction = reader.readValue(reactionSource);
    // The account's own workouts are shown without waiting for the server.
    if (reaction === undefined && workout.userId === reader.account.userId) {
        reaction = reader.applyPendingWrites(reactionSource, null);
    }
    if (!author || !photos || reaction === undefined) return undefined;

    const hasReacted = reaction !== null;
    // The server counts a reaction some time after it stores it.
    const isUncounted = hasReacted && workout.reactionCount === 0;
    return {
        workout: isUncounted ? { ...workout, reactionCount: 1 } : workout,
        author,
        photos: toWorkoutPhotos(reader, photos),
        hasReacted,
    };
}
