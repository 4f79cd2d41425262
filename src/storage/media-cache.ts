import { getDecodedSizeBytes } from '@/services/files';

import type { MediaDirectory } from './media-directory';

const MAX_CACHE_SIZE_BYTES = 50_000_000;
/** Trimming lists the directory, so it frees enough space for many writes. */
const TRIMMED_FRACTION = 0.8;

/** Local copies of images that the server has. The oldest are evicted beyond `maxSizeBytes`. */
export class MediaCache {
    private readonly downloadsByPath = new Map<string, Promise<string>>();
    /** Unknown until the first trim. */
    private sizeBytes = Infinity;

    constructor(
        private readonly directory: MediaDirectory,
        private readonly maxSizeBytes: number = MAX_CACHE_SIZE_BYTES,
    ) {}

    /** Resolves to the URI of the local copy. Concurrent calls for `path` share one download. */
    async loadImage(path: string, downloadBase64: () => Promise<string>): Promise<string> {
        const cachedUri = await this.directory.findUri(path);
        return (
            cachedUri ?? this.downloadsByPath.get(path) ?? this.startDownload(path, downloadBase64)
        );
    }

    async storeImage(path: string, base64: string): Promise<string> {
        const imageSizeBytes = getDecodedSizeBytes(base64);
        if (this.sizeBytes + imageSizeBytes > this.maxSizeBytes) {
            this.sizeBytes = await this.directory.trimToSize(
                TRIMMED_FRACTION * this.maxSizeBytes - imageSizeBytes,
            );
        }
        this.sizeBytes += imageSizeBytes;
        return this.directory.writeImage(path, base64);
    }

    /** A matching download that is in flight rejects instead of storing its image. */
    evictImages(shouldEvict: (path: string) => boolean): Promise<void> {
        for (const path of this.downloadsByPath.keys()) {
            if (shouldEvict(path)) this.downloadsByPath.delete(path);
        }
        return this.directory.removeImages(shouldEvict);
    }

    private startDownload(path: string, downloadBase64: () => Promise<string>): Promise<string> {
        const isCurrent = (): boolean => this.downloadsByPath.get(path) === download;
        const download = downloadBase64()
            .then((base64) => {
                if (!isCurrent()) throw new Error(`path ${path} was evicted during its download`);
                return this.storeImage(path, base64);
            })
            .finally(() => {
                if (isCurrent()) this.downloadsByPath.delete(path);
            });
        this.downloadsByPath.set(path, download);
        return download;
    }
}
