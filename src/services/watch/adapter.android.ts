/** An Apple Watch pairs only with an iPhone. */
export function createWatchAdapter(): null {
    return null;
}
