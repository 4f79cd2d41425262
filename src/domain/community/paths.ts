import type { Photo } from '../schema';

export function getFollowId(followerId: string, followeeId: string): string {
    return `${followerId}_${followeeId}`;
}

/** The MediaStore path for a profile's `avatarUrl`. `imageId` is new for each image. */
export function getAvatarPath(userId: string, imageId: string): string {
    return `users/${userId}/media/avatar/${imageId}`;
}

/** The paths end in `id`, so a cache never returns the previous photo of a reused `slot`. */
export function getPhotoPaths({
    id,
    workoutId,
    slot,
}: Pick<Photo, 'id' | 'workoutId' | 'slot'>): Pick<Photo, 'storagePath' | 'thumbnailPath'> {
    return {
        storagePath: `workouts/${workoutId}/media/${slot}/${id}`,
        thumbnailPath: `workouts/${workoutId}/media/${slot}-thumbnail/${id}`,
    };
}

/** Splits a MediaStore path into its Firestore document and the `imageId` expected there. */
export function parseMediaPath(mediaPath: string): { documentPath: string; imageId: string } {
    const separatorIndex = mediaPath.lastIndexOf('/');
    return {
        documentPath: mediaPath.slice(0, separatorIndex),
        imageId: mediaPath.slice(separatorIndex + 1),
    };
}

/** Returns the slot of a path from `getPhotoPaths`, or `null` for any other path. */
export function parsePhotoSlot(mediaPath: string): Pick<Photo, 'workoutId' | 'slot'> | null {
    const match = /^workouts\/([^/]+)\/media\/(\d+)/.exec(mediaPath);
    return match && { workoutId: match[1], slot: Number(match[2]) };
}

/** Returns the workout of a MediaStore path or a source key, or `null` if it has none. */
export function parseWorkoutId(path: string): string | null {
    const [collectionName, workoutId] = path.split('/');
    return collectionName === 'workouts' ? workoutId : null;
}
