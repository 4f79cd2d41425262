import { useMutation } from '@tanstack/react-query';

import { purchaseSubscription, restoreSubscription } from '@/crud/subscription';
import { i18n } from '@/locale';

import { useIsOnline } from './use-runtime';
import { useSession } from './use-session';

interface StoreActions {
    isPurchasing: boolean;
    isRestoring: boolean;
    purchaseOffer(offerId: string): void;
    restorePurchases(): void;
}

/** `onResult` receives the text for the outcome of each action. */
export function useStoreActions(onResult: (message: string) => void): StoreActions {
    const session = useSession();
    const isOnline = useIsOnline();
    const {
        mutate,
        isPending,
        variables: offerId,
    } = useMutation({
        mutationFn: async (id: string | null) =>
            id === null ? restoreSubscription(session) : purchaseSubscription(session, id),
        onSuccess: (outcome) => onResult(i18n.t(`subscription.outcome.${outcome}`)),
        onError: () => onResult(i18n.t('subscription.outcome.failed')),
    });

    function startAction(id: string | null): void {
        if (!isOnline) onResult(i18n.t('subscription.offline'));
        else if (!isPending) mutate(id);
    }

    return {
        isPurchasing: isPending && offerId !== null,
        isRestoring: isPending && offerId === null,
        purchaseOffer: startAction,
        restorePurchases: () => startAction(null),
    };
}
