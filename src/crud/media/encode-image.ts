import { MAX_AVATAR_BYTES, MAX_PHOTO_BYTES, MAX_THUMBNAIL_BYTES } from '@/domain/schema';
import { getDecodedSizeBytes } from '@/services/files';
import type { ImagePickerService, Jpeg } from '@/services/image-picker';

interface ImageLimits {
    maxSidePx: number;
    maxSizeBytes: number;
}

export const PHOTO_LIMITS: ImageLimits = { maxSidePx: 1600, maxSizeBytes: MAX_PHOTO_BYTES };
export const THUMBNAIL_LIMITS: ImageLimits = { maxSidePx: 720, maxSizeBytes: MAX_THUMBNAIL_BYTES };
export const AVATAR_LIMITS: ImageLimits = { maxSidePx: 400, maxSizeBytes: MAX_AVATAR_BYTES };

/** In order of decreasing file size. `scale` applies to `maxSidePx`. */
const ENCODINGS = [
    { scale: 1, quality: 0.75 },
    { scale: 1, quality: 0.55 },
    { scale: 0.75, quality: 0.5 },
    { scale: 0.5, quality: 0.4 },
];

/** Resolves to the best encoding of `uri` within the limits. */
export async function encodeImage(
    imagePicker: ImagePickerService,
    uri: string,
    { maxSidePx, maxSizeBytes }: ImageLimits,
): Promise<Jpeg> {
    for (const { scale, quality } of ENCODINGS) {
        const jpeg = await imagePicker.encodeJpeg(uri, { maxSidePx: scale * maxSidePx, quality });
        if (getDecodedSizeBytes(jpeg.base64) <= maxSizeBytes) return jpeg;
    }
    throw new RangeError(`uri ${uri} cannot be encoded within maxSizeBytes ${maxSizeBytes}`);
}
