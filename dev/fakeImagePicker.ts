import type { ImagePickerService, Jpeg, JpegOptions, PickOptions } from '@/services/image-picker';

import { drawLandscape } from './draw-landscape';

const URI_PREFIX = 'fake-image:';
const MAX_WIDTH_PX = 64;
const ASPECT_RATIO = 4 / 3;

/** Each selected image is a different small landscape. */
export class FakeImagePicker implements ImagePickerService {
    /** The number of images that the user tries to select. 0 cancels the picker. */
    selectionCount = 1;

    private pickedCount = 0;

    async pickImages({ maxCount }: PickOptions): Promise<string[]> {
        const length = Math.min(this.selectionCount, maxCount);
        return Array.from({ length }, () => URI_PREFIX + this.pickedCount++);
    }

    async encodeJpeg(uri: string, { maxSidePx }: JpegOptions): Promise<Jpeg> {
        const width = Math.min(maxSidePx, MAX_WIDTH_PX);
        return drawLandscape(
            Number(uri.slice(URI_PREFIX.length)),
            width,
            Math.round(width / ASPECT_RATIO),
        );
    }
}
