import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { SHARED_FILE_DIRECTORY_NAME, type SharingService } from '.';

export function createSharingAdapter(): SharingService {
    return {
        async shareText(message) {
            await Share.share({ message });
        },
        async shareFile({ name, mimeType, writeContents }) {
            // The receiving app can read a file after the sheet closes, so the next share removes it.
            const directory = new Directory(Paths.cache, SHARED_FILE_DIRECTORY_NAME);
            if (directory.exists) directory.delete();

            const file = new File(directory, name);
            file.create({ intermediates: true });
            await writeContents((bytes) => file.write(bytes, { append: true }));
            await shareAsync(file.uri, { mimeType });
        },
    };
}
