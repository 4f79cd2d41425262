import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import {
    getIsWatchAppInstalled,
    startFileTransfer,
    transferUserInfo,
    updateApplicationContext,
    watchEvents,
} from 'react-native-watch-connectivity';

import type { WatchPayload, WatchService } from '.';
import { VERSE_AUDIO_ASSETS } from '../../../assets/verses/audio-assets';
import { combineSubscriptions, type Unsubscribe } from '../listeners';

/** The library copies each received file to this subdirectory of the document directory. */
const RECEIVED_DIRECTORY_NAME = 'FilesReceived';
/** The library activates the session at launch, and has no event for a successful activation. */
const ACTIVATION_DELAY_MS = 2000;

function watchInstallation(listener: () => void): Unsubscribe {
    const activationTimer = setTimeout(listener, ACTIVATION_DELAY_MS);
    return combineSubscriptions(
        () => clearTimeout(activationTimer),
        watchEvents.addListener('installed', listener),
        watchEvents.addListener('reachability', listener),
    );
}

function watchSendErrors(listener: () => void): Unsubscribe {
    return combineSubscriptions(
        watchEvents.addListener('application-context-error', listener),
        watchEvents.addListener('file', ({ error }) => {
            if (error) listener();
        }),
    );
}

async function sendVerseAudio(audioFile: string, metadata: WatchPayload): Promise<void> {
    const { localUri } = await Asset.fromModule(VERSE_AUDIO_ASSETS[audioFile]).downloadAsync();
    if (localUri === null) throw new Error(`audioFile ${audioFile} has no localUri`);
    await startFileTransfer(localUri, metadata);
}

export function createWatchAdapter(): WatchService {
    const directory = new Directory(Paths.document, RECEIVED_DIRECTORY_NAME);
    return {
        isAppInstalled: getIsWatchAppInstalled,
        watchInstallation,
        sendContext: updateApplicationContext,
        sendAcknowledgement: transferUserInfo,
        sendVerseAudio,
        watchSendErrors,
        listReceivedFiles: () => (directory.exists ? directory.list().map(({ name }) => name) : []),
        readReceivedFile: (fileName) => new File(directory, fileName).textSync(),
        removeReceivedFile(fileName) {
            const file = new File(directory, fileName);
            if (file.exists) file.delete();
        },
        watchReceivedFiles: (listener) => watchEvents.addListener('file-received', listener),
    };
}
