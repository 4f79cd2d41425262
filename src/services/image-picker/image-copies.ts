import { type FileService, removeAllFiles } from '../files';

/** The cache subdirectories of expo-image-picker and expo-image-manipulator. */
const DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** Removes the libraries' copies of picked images, which keep their location metadata. */
export async function removeImageCopies(files: FileService): Promise<void> {
    for (const name of DIRECTORY_NAMES) await removeAllFiles(files.openDirectory('cache', name));
}
