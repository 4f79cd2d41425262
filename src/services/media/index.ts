/** Another image occupies the photo slot of `path`. */
export class SlotConflictError extends Error {
    override name = 'SlotConflictError';

    constructor(path: string) {
        super(`The slot of path ${path} has another image`);
    }
}

/** Remote storage of images. The content of a `path` never changes. */
export interface MediaStore {
    /** Idempotent. It replaces an avatar, but rejects with `SlotConflictError` to keep a photo. */
    upload(localUri: string, path: string): Promise<void>;
    /** Resolves to a URI that an image view can load. */
    getUrl(path: string): Promise<string>;
    /** Does nothing for an absent `path`. */
    remove(path: string): Promise<void>;
}
