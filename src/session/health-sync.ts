import type { AccountContext } from '@/crud/account-context';
import { writeHealthBacklog } from '@/crud/health';
import { combineSubscriptions, type Unsubscribe } from '@/services/listeners';
import { healthBacklogFormat, settingsFormat } from '@/storage/formats';

const INPUT_FORMATS = [healthBacklogFormat, settingsFormat];

/** Processes the health backlog whenever it, or the ability to write it, may have changed. */
export function startHealthSync(account: AccountContext): Unsubscribe {
    const { services, storage } = account;
    const queueWrite = (): void => void writeHealthBacklog(account);

    queueWrite();
    return combineSubscriptions(
        storage.watchChanges((formatName) => {
            if (INPUT_FORMATS.some(({ name }) => name === formatName)) queueWrite();
        }),
        services.system.watchForeground(queueWrite),
        services.network.watchConnectivity((isOnline) => {
            if (isOnline) queueWrite();
        }),
    );
}
