import type { LiveActivityService } from '.';

/** Implemented by adapter.ios.ts and adapter.android.ts. */
export function createLiveActivityAdapter(): LiveActivityService | null;
