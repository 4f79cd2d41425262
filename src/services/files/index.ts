export interface FileInfo {
    name: string;
    sizeBytes: number;
    modifiedAtMs: number;
}

/** A directory without subdirectories. The first write creates it. */
export interface FileDirectory {
    /** Resolves to `null` for an absent file. A URI can change between launches. */
    findUri(name: string): Promise<string | null>;
    /** Resolves to the URI of the file. */
    writeFile(name: string, base64: string): Promise<string>;
    /** Does nothing for an absent file. */
    removeFile(name: string): Promise<void>;
    listFiles(): Promise<FileInfo[]>;
}

/** The system can delete files in `cache` when storage is low. */
export type FileLocation = 'document' | 'cache';

export interface FileService {
    openDirectory(location: FileLocation, name: string): FileDirectory;
    readBase64(uri: string): Promise<string>;
}

export function getDecodedSizeBytes(base64: string): number {
    return Math.floor((base64.length * 3) / 4);
}

export async function removeAllFiles(directory: FileDirectory): Promise<void> {
    const files = await directory.listFiles();
    await Promise.all(files.map(({ name }) => directory.removeFile(name)));
}
