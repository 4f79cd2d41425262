import { type DocumentObserver, watchProfile, watchSettings } from '@/api';
import type { Unsubscribe } from '@/services/subscription';
import { profileFormat, settingsFormat } from '@/storage/formats';
import type { StoredFormat } from '@/storage/typed-storage';

import type { Operation } from '../operation';
import { updateProfileOperation, updateSettingsOperation } from '../operations/profile';
import type { ListenerEvents } from '../restarting-listener';
import type { SyncContext } from '../sync-context';
import { hasLocalProfile } from '../sync-store';

function createObserver<Value, Patch extends Partial<Value>>(
    { storage, outbox, syncStore }: SyncContext,
    { onSynced, onError }: ListenerEvents,
    format: StoredFormat<Value>,
    patchOperation: Operation<Patch>,
): DocumentObserver<Value> {
    return {
        onValue(value) {
            const pendingPatches = outbox.listPayloads(patchOperation);
            storage.writeValue(format, Object.assign({}, value, ...pendingPatches));
            if (hasLocalProfile(storage)) syncStore.setState({ profileStatus: 'loaded' });
            onSynced();
        },
        onMissing() {
            if (!hasLocalProfile(storage)) syncStore.setState({ profileStatus: 'missing' });
            onSynced();
        },
        onError,
    };
}

export function syncProfile(context: SyncContext, events: ListenerEvents): Unsubscribe {
    const observer = createObserver(context, events, profileFormat, updateProfileOperation);
    return watchProfile(context.api, observer);
}

export function syncSettings(context: SyncContext, events: ListenerEvents): Unsubscribe {
    const observer = createObserver(context, events, settingsFormat, updateSettingsOperation);
    return watchSettings(context.api, observer);
}
