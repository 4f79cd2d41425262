import type { DateTimePickerService } from '.';

/** Implemented by adapter.ios.tsx and adapter.android.ts. */
export function createDateTimePickerAdapter(): DateTimePickerService;
