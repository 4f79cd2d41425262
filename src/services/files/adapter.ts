import { Directory, File, Paths } from 'expo-file-system';

import type { FileDirectory, FileLocation, FileService } from '.';

function openDirectory(location: FileLocation, directoryName: string): FileDirectory {
    const directory = new Directory(Paths[location], directoryName);
    return {
        async findUri(name) {
            const file = new File(directory, name);
            return file.exists ? file.uri : null;
        },
        async writeFile(name, base64) {
            // An interrupted write must not leave a truncated file under `name`.
            const file = new File(directory, `${name}.partial`);
            file.create({ intermediates: true, overwrite: true });
            file.write(base64, { encoding: 'base64' });
            file.moveSync(new File(directory, name), { overwrite: true });
            return file.uri;
        },
        async removeFile(name) {
            const file = new File(directory, name);
            if (file.exists) file.delete();
        },
        async listFiles() {
            if (!directory.exists) return [];
            return directory
                .list()
                .filter((entry) => entry instanceof File)
                .map(({ name, size, lastModified }) => ({
                    name,
                    sizeBytes: size,
                    modifiedAtMs: lastModified ?? 0,
                }));
        },
    };
}

export function createFileAdapter(): FileService {
    return { openDirectory, readBase64: (uri) => new File(uri).base64() };
}
