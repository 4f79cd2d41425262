import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePickerService, Jpeg, JpegOptions, PickOptions } from '.';

/** expo-image-picker copies each picked image, with its location, to this cache subdirectory. */
const PICKED_DIRECTORY_NAME = 'ImagePicker';

/** Logs a failure instead of throwing, because the system also clears the cache. */
function removeCacheEntry(entry: File | Directory): void {
    try {
        if (entry.exists) entry.delete();
    } catch (error) {
        console.warn(`Removing ${entry.uri} failed`, error);
    }
}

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

        const {
            uri: outputUri,
            base64,
            width,
            height,
        } = await image.saveAsync({
            format: SaveFormat.JPEG,
            compress: quality,
            base64: true,
        });
        removeCacheEntry(new File(outputUri));
        if (!base64) throw new Error(`Encoding uri ${uri} returned no data`);
        return { base64, width, height };
    } finally {
        // The garbage collector would keep each decoded bitmap for an arbitrary time.
        nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
}

export function createImagePickerAdapter(): ImagePickerService {
    // At launch, no picked image is still being encoded.
    removeCacheEntry(new Directory(Paths.cache, PICKED_DIRECTORY_NAME));
    return { pickImages, encodeJpeg };
}
