import { router } from 'expo-router';

/** Opens Summary directly above the tabs, and for a plan workout the scripture above Summary. */
export function openSavedWorkout(workoutId: string, isPlanWorkout: boolean): void {
    if (router.canDismiss()) router.dismissAll();
    router.push(`/workout/${workoutId}`);
    if (isPlanWorkout) router.push(`/workout/${workoutId}/scripture?trigger=finish`);
}
