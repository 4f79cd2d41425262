import type { Notification, Workout } from '@/domain/schema';

export interface Person {
    id: string;
    displayName: string;
    /** A MediaStore path. */
    avatarPath: string | null;
}

export interface People {
    people: Person[];
    /** Includes the pages that are not loaded. */
    totalCount: number;
}

/** The account's relation to another user. */
export type Relation = 'self' | 'none' | 'requested' | 'following' | 'blocked';

export interface PersonDetails {
    person: Person;
    relation: Relation;
    /** The status of that user's follow of the account. */
    incomingStatus: 'none' | 'pending' | 'accepted';
}

export interface WorkoutPhoto {
    id: string;
    /** A MediaStore path, as is `thumbnailPath`. */
    path: string;
    thumbnailPath: string;
    width: number;
    height: number;
    isUploading: boolean;
    /** The upload was refused, so the photo is only on this device. */
    isRefused: boolean;
}

export interface SharedWorkout {
    workout: Workout;
    author: Person;
    photos: WorkoutPhoto[];
    hasReacted: boolean;
}

export interface Feed {
    items: SharedWorkout[];
    /** When the server last reported the entries. */
    updatedAtMs: number;
}

export interface WorkoutComment {
    id: string;
    author: Person;
    text: string;
    createdAt: number;
    isPending: boolean;
}

export interface CommentThread {
    /** Oldest first. */
    comments: WorkoutComment[];
    /** `comments` has only the queued comments, because the server's are not loaded. */
    isPartial: boolean;
}

export interface CommunityNotification {
    id: string;
    type: Notification['type'];
    actor: Person;
    workoutId: string | null;
    createdAt: number;
    isRead: boolean;
}
