import {
    type FileDirectory,
    type FileLocation,
    type FileService,
    getDecodedSizeBytes,
} from '@/services/files';

const URI_PREFIX = 'data:image/jpeg;base64,';

export interface FakeFile {
    base64: string;
    modifiedAtMs: number;
}

/** A `Map` by file path, or an asynchronous equivalent. */
export interface FakeFileTable {
    get(path: string): FakeFile | undefined | Promise<FakeFile | undefined>;
    set(path: string, file: FakeFile): unknown;
    delete(path: string): unknown;
    keys(): Iterable<string> | Promise<Iterable<string>>;
}

/** Its URIs are JPEG data URIs, which an image view loads without a file system. */
export class FakeFiles implements FileService {
    constructor(private readonly table: FakeFileTable = new Map<string, FakeFile>()) {}

    async listPaths(): Promise<string[]> {
        return [...(await this.table.keys())];
    }

    openDirectory(location: FileLocation, directoryName: string): FileDirectory {
        const prefix = `${location}/${directoryName}/`;
        return {
            findUri: async (name) => {
                const file = await this.table.get(prefix + name);
                return file ? URI_PREFIX + file.base64 : null;
            },
            writeFile: async (name, base64) => {
                await this.table.set(prefix + name, { base64, modifiedAtMs: Date.now() });
                return URI_PREFIX + base64;
            },
            removeFile: async (name) => {
                await this.table.delete(prefix + name);
            },
            listFiles: async () => {
                const paths = (await this.listPaths()).filter((path) => path.startsWith(prefix));
                const files = await Promise.all(paths.map((path) => this.table.get(path)));
                return files.flatMap((file, index) => {
                    if (!file) return [];
                    return {
                        name: paths[index].slice(prefix.length),
                        sizeBytes: getDecodedSizeBytes(file.base64),
                        modifiedAtMs: file.modifiedAtMs,
                    };
                });
            },
        };
    }

    async readBase64(uri: string): Promise<string> {
        return uri.slice(URI_PREFIX.length);
    }
}
