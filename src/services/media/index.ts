/** Remote storage of images. The content of a `path` never changes. */
export interface MediaStore {
    /** Idempotent. */
    upload(localUri: string, path: string): Promise<void>;
    /** Resolves to a URI that an image view can load. */
    getUrl(path: string): Promise<string>;
    /** Does nothing for an absent `path`. */
    remove(path: string): Promise<void>;
}
