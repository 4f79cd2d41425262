import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** False if `workout` is absent. */
export function isShared(workout: DocumentSnapshot): boolean {
    return workout.get('visibility') === 'followers';
}

/** False if `follow` is absent. */
export function isAccepted(follow: DocumentSnapshot): boolean {
    return follow.get('status') === 'accepted';
}
