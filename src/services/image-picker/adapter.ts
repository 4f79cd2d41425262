import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePickerService, Jpeg, JpegOptions, PickOptions } from '.';

/** The system picker runs outside the app, so it needs no photo library permission. */
async function pickImages({ maxCount, isSquare = false }: PickOptions): Promise<string[]> {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        allowsEditing: isSquare,
        aspect: [1, 1],
    });
    // Android's fallback picker ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
}

async function encodeJpeg(uri: string, { maxSidePx, quality }: JpegOptions): Promise<Jpeg> {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects: { release(): void }[] = [context];
    try {
        // The rendered size includes the EXIF rotation.
        let image = await context.renderAsync();
        nativeObjects.push(image);
        if (Math.max(image.width, image.height) > maxSidePx) {
            const size = image.width > image.height ? { width: maxSidePx } : { height: maxSidePx };
            image = await context.resize(size).renderAsync();
            nativeObjects.push(image);
        }

        const { base64, width, height } = await image.saveAsync({
            format: SaveFormat.JPEG,
            compress: quality,
            base64: true,
        });
        if (!base64) throw new Error(`Encoding uri ${uri} returned no data`);
        return { base64, width, height };
    } finally {
        // The garbage collector would keep each decoded bitmap for an arbitrary time.
        nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
}

export function createImagePickerAdapter(): ImagePickerService {
    return { pickImages, encodeJpeg };
}
