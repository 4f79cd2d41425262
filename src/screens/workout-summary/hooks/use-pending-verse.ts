import { router } from 'expo-router';
import { useEffect } from 'react';

import { consumePendingVerse } from '@/crud/watch';
import { useSession } from '@/hooks/use-session';

/** Opens the scripture, once, for a plan workout from a watch that did not play it. */
export function usePendingVerse(workoutId: string): void {
    const session = useSession();

    useEffect(() => {
        if (consumePendingVerse(session, workoutId))
            router.push(`/workout/${workoutId}/scripture?trigger=finish`);
    }, [session, workoutId]);
}
