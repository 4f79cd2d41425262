import type { WatchService } from '.';

/** Implemented by adapter.ios.ts and adapter.android.ts. */
export function createWatchAdapter(): WatchService | null;
