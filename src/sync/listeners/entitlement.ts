import { watchEntitlement } from '@/api';
import type { Entitlement } from '@/domain/schema';
import type { Unsubscribe } from '@/services/subscription';
import { entitlementFormat } from '@/storage/formats';

import type { ListenerEvents } from '../restarting-listener';
import type { SyncContext } from '../sync-context';

const FREE_ENTITLEMENT: Entitlement = { isSubscriber: false, subscriptionExpiresAt: null };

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
