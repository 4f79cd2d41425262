import type { FileService } from '@/services/files';
import type { MediaStore } from '@/services/media';
import { MediaDirectory } from '@/storage/media-directory';

/** Keeps images in the document directory, so only the accounts on this device can load them. */
export class FakeMedia implements MediaStore {
    /** While true, every upload rejects. */
    isUploadFailing = false;

    private readonly directory: MediaDirectory;

    /** `fallbackStore` supplies images that were not uploaded here, such as those of the seed. */
    constructor(
        private readonly files: FileService,
        private readonly fallbackStore?: MediaStore,
    ) {
        this.directory = new MediaDirectory(files.openDirectory('document', 'fake-media'));
    }

    async upload(localUri: string, path: string): Promise<void> {
        if (this.isUploadFailing) throw new Error(`The upload of path ${path} failed`);
        await this.directory.writeImage(path, await this.files.readBase64(localUri));
    }

    async getUrl(path: string): Promise<string> {
        const uri =
            (await this.directory.findUri(path)) ?? (await this.fallbackStore?.getUrl(path));
        if (uri === undefined) throw new Error(`path ${path} has no image`);
        return uri;
    }

    remove(path: string): Promise<void> {
        return this.directory.removeImage(path);
    }
}
