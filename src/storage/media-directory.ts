import type { FileDirectory } from '@/services/files';

const FILE_EXTENSION = '.jpg';

/** The segments of a MediaStore path contain no period. */
function getFileName(path: string): string {
    return path.replaceAll('/', '.') + FILE_EXTENSION;
}

function getMediaPath(fileName: string): string {
    return fileName.slice(0, -FILE_EXTENSION.length).replaceAll('.', '/');
}

/** Stores images as files, by MediaStore path. */
export class MediaDirectory {
    constructor(private readonly directory: FileDirectory) {}

    findUri(path: string): Promise<string | null> {
        return this.directory.findUri(getFileName(path));
    }

    /** Resolves to the URI of the file. */
    writeImage(path: string, base64: string): Promise<string> {
        return this.directory.writeFile(getFileName(path), base64);
    }

    removeImage(path: string): Promise<void> {
        return this.directory.removeFile(getFileName(path));
    }

    async removeImages(shouldRemove: (path: string) => boolean): Promise<void> {
        const files = await this.directory.listFiles();
        const names = files
            .map(({ name }) => name)
            .filter((name) => shouldRemove(getMediaPath(name)));
        await Promise.all(names.map((name) => this.directory.removeFile(name)));
    }

    /** Removes the oldest files beyond `maxSizeBytes`. Resolves to the size of the others. */
    async trimToSize(maxSizeBytes: number): Promise<number> {
        const files = await this.directory.listFiles();
        files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
        let totalSizeBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
        for (const { name, sizeBytes } of files) {
            if (totalSizeBytes <= maxSizeBytes) break;
            await this.directory.removeFile(name);
            totalSizeBytes -= sizeBytes;
        }
        return totalSizeBytes;
    }
}
