import type { Units, Workout } from '@/domain/schema';

export const VIDEO_DURATION_SEC = 8;

export interface VideoSwitches {
    showsRoute: boolean;
    showsVerse: boolean;
    showsHeartRate: boolean;
}

export interface VideoContent extends VideoSwitches {
    workout: Workout;
    units: Units;
    /** A MediaStore path. */
    backgroundPath: string | null;
}
