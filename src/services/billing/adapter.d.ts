import type { BillingService } from '.';

/** Implemented by adapter.ios.ts and adapter.android.ts. */
export function createBillingAdapter(): BillingService;
