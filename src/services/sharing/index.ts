/** The subdirectory of the cache directory that holds the last shared file. */
export const SHARED_FILE_DIRECTORY_NAME = 'shared-files';

export interface SharedFile {
    name: string;
    mimeType: string;
    /** Produces the contents in parts, so that a large file is never in memory as a whole. */
    writeContents(appendBytes: (bytes: Uint8Array) => void): Promise<void>;
}

/** The system share sheet. */
export interface SharingService {
    shareText(text: string): Promise<void>;
    /** Rejects without opening the sheet if `writeContents` rejects. */
    shareFile(file: SharedFile): Promise<void>;
}
