/** Android has no Live Activities. The location service's notification links to the recording. */
export function createLiveActivityAdapter(): null {
    return null;
}
