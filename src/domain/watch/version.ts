/** The `version` of every payload. `formatVersion` in targets/watch/Core has the same value. */
export const WATCH_FORMAT_VERSION = 1;
