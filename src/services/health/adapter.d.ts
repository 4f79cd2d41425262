import type { HealthService } from '.';

/** Implemented by adapter.ios.ts and adapter.android.ts. */
export function createHealthAdapter(): HealthService;
