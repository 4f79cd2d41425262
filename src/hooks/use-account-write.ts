import type { AccountContext } from '@/crud/account-context';
import { i18n } from '@/locale';
import { showToast } from '@/stores/toast';

import { useSession } from './use-session';

/** Binds a synchronous write to the account. The result shows a failure, and returns its success. */
export function useAccountWrite<Args extends unknown[]>(
    writeData: (account: AccountContext, ...args: Args) => void,
): (...args: Args) => boolean {
    const session = useSession();

    return (...args) => {
        try {
            writeData(session, ...args);
            return true;
        } catch {
            showToast(i18n.t('errors.saveFailed'));
            return false;
        }
    };
}
