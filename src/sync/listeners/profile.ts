import { type DocumentObserver, watchProfile, watchSettings } from '@/api';
import type { Unsubscribe } from '@/services/listeners';
import { profileFormat, settingsFormat } from '@/storage/formats';
import type { StoredFormat } from '@/storage/typed-storage';

import { setAvatarOperation } from '../operations/media';
import {
    createProfileOperation,
    updateProfileOperation,
    updateSettingsOperation,
} from '../operations/profile';
import type { ListenerEvents } from '../restarting-listener';
import type { SyncContext } from '../sync-context';
import { hasLocalProfile } from '../sync-store';

function createObserver<Value>(
    { storage, syncStore, outbox }: SyncContext,
    { onSynced, onError }: ListenerEvents,
    format: StoredFormat<Value>,
    listPendingPatches: () => Partial<NoInfer<Value>>[],
): DocumentObserver<Value> {
    return {
        onValue(value) {
            storage.writeValue(format, Object.assign({}, value, ...listPendingPatches()));
            if (hasLocalProfile(storage)) {
                syncStore.setState({ profileStatus: 'loaded', isProfileRemoved: false });
            }
            onSynced();
        },
        onMissing() {
            if (!hasLocalProfile(storage)) {
                syncStore.setState({ profileStatus: 'missing' });
            } else if (outbox.listPayloads(createProfileOperation).length === 0) {
                syncStore.setState({ isProfileRemoved: true });
            }
            onSynced();
        },
        onError,
    };
}

export function syncProfile(context: SyncContext, events: ListenerEvents): Unsubscribe {
    const observer = createObserver(context, events, profileFormat, () => [
        ...context.outbox.listPayloads(updateProfileOperation),
        ...context.outbox.listPayloads(setAvatarOperation).map(({ avatarUrl }) => ({ avatarUrl })),
    ]);
    return watchProfile(context.api, observer);
}

export function syncSettings(context: SyncContext, events: ListenerEvents): Unsubscribe {
    const observer = createObserver(context, events, settingsFormat, () =>
        context.outbox.listPayloads(updateSettingsOperation),
    );
    return watchSettings(context.api, observer);
}
