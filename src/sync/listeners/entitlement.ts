import { watchEntitlement } from '@/api';
import type { Unsubscribe } from '@/services/listeners';
import { FREE_ENTITLEMENT } from '@/storage/entitlement';
import { entitlementFormat } from '@/storage/formats';

import type { ListenerEvents } from '../restarting-listener';
import type { SyncContext } from '../sync-context';

export function syncEntitlement(
    { api, storage }: SyncContext,
    { onSynced, onError }: ListenerEvents,
): Unsubscribe {
    return watchEntitlement(api, {
        onValue(entitlement) {
            storage.writeValue(entitlementFormat, entitlement);
            onSynced();
        },
        onMissing() {
            // The snapshot can predate a purchase whose response is already stored.
            if (!storage.tryReadValue(entitlementFormat)) {
                storage.writeValue(entitlementFormat, FREE_ENTITLEMENT);
            }
            onSynced();
        },
        onError,
    });
}
