import type { AccountContext } from '../account-context';

/**
 * Resolves to an image URI for a MediaStore path, without a request if the image is on the device.
 * The cache can evict the file later, so a view that mounts again must call this again.
 */
export async function loadMediaUrl({ media }: AccountContext, path: string): Promise<string> {
    return (await media.uploads.findUri(path)) ?? media.store.getUrl(path);
}
