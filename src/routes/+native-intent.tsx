import { STRAVA_REDIRECT_URI } from '@/domain/schema';

/** Android also delivers Strava's redirect as a deep link, which must not change the screen. */
export function redirectSystemPath({
    path,
    initial,
}: {
    path: string;
    initial: boolean;
}): string | null {
    if (!path.startsWith(STRAVA_REDIRECT_URI)) return path;
    return initial ? '/settings' : null;
}
