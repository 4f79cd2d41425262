import type { StoreApi } from 'zustand/vanilla';

import { PLAN_FORMATS } from '@/crud/plan';
import { createWatchAccount } from '@/crud/watch';
import {
    encodeWatchContext,
    encodeWatchVerseAudioMetadata,
    type WatchAccount,
} from '@/domain/watch';
import type { Services } from '@/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/listeners';
import { TaskRunner } from '@/services/task-runner';
import type { WatchService } from '@/services/watch';
import { devicePreferencesFormat } from '@/storage/device-preferences';
import { entitlementFormat, settingsFormat } from '@/storage/formats';
import type { TypedStorage } from '@/storage/typed-storage';
import { watchVerseAudioFormat } from '@/storage/watch';

import type { AppState } from './app-runtime';
import { watchStoredInputs } from './stored-inputs';

const INPUT_FORMATS = [devicePreferencesFormat, entitlementFormat, settingsFormat, ...PLAN_FORMATS];

interface WatchContextDependencies {
    services: Pick<Services, 'system'>;
    deviceStorage: TypedStorage;
    store: StoreApi<AppState>;
}

async function sendMissingVerseAudio(
    watch: WatchService,
    deviceStorage: TypedStorage,
    account: WatchAccount | null,
): Promise<void> {
    const { verses = [], planWorkouts = [] } = account ?? {};
    const previousFiles = deviceStorage.tryReadValue(watchVerseAudioFormat) ?? [];
    // The watch deletes the files that its context does not name.
    const sentFiles = previousFiles.filter((name) =>
        verses.some(({ audioFile }) => audioFile === name),
    );
    if (sentFiles.length < previousFiles.length) {
        deviceStorage.writeValue(watchVerseAudioFormat, sentFiles);
    }

    for (const { date, audioFile } of verses) {
        const hasPlanWorkout = planWorkouts.some((planWorkout) => planWorkout.date === date);
        if (!hasPlanWorkout || sentFiles.includes(audioFile)) continue;
        await watch.sendVerseAudio(audioFile, encodeWatchVerseAudioMetadata(audioFile));
        sentFiles.push(audioFile);
        deviceStorage.writeValue(watchVerseAudioFormat, sentFiles);
    }
}

/** Sends the context at launch, on return to the foreground and when its inputs change. */
export function startWatchContext(
    { services, deviceStorage, store }: WatchContextDependencies,
    watch: WatchService,
): Unsubscribe {
    const runner = new TaskRunner('sendContext');
    let sentContext: string | null = null;
    let isStopped = false;

    /** Makes the next update send everything, as a reinstalled app or a failed transfer needs. */
    function resetSentState(): void {
        if (sentContext !== null) deviceStorage.removeValue(watchVerseAudioFormat);
        sentContext = null;
    }

    async function sendChanges(): Promise<void> {
        const isAppInstalled = await watch.isAppInstalled();
        if (isStopped) return;
        if (!isAppInstalled) return resetSentState();

        const { session } = store.getState();
        const account = session && createWatchAccount(session);
        const payload = encodeWatchContext(account);
        if (payload.context !== sentContext) watch.sendContext(payload);
        sentContext = payload.context;
        await sendMissingVerseAudio(watch, deviceStorage, account);
    }

    function queueUpdate(): void {
        void runner.queueRun(sendChanges);
    }

    queueUpdate();

    return combineSubscriptions(
        watch.watchInstallation(queueUpdate),
        watch.watchSendErrors(resetSentState),
        services.system.watchForeground(queueUpdate),
        watchStoredInputs({ deviceStorage, store }, INPUT_FORMATS, queueUpdate),
        () => {
            isStopped = true;
        },
    );
}
