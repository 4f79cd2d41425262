import type { WidgetService } from '.';

/** Implemented by adapter.ios.ts and adapter.android.ts. */
export function createWidgetAdapter(): WidgetService;
