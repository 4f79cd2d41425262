import type { AppleAuthService } from '.';

/** Implemented by adapter.ios.tsx and adapter.android.ts. */
export function createAppleAuthAdapter(): AppleAuthService | null;
