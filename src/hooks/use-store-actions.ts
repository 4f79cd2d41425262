import { useMutation } from '@tanstack/react-query';

import { ApiError, isRefusal } from '@/api';
import {
    type PurchaseOutcome,
    purchaseSubscription,
    type RestoreOutcome,
    restoreSubscription,
} from '@/crud/subscription';
import { i18n } from '@/locale';

import { useIsOnline } from './use-runtime';
import { useSession } from './use-session';

interface StoreActions {
    isPurchasing: boolean;
    isRestoring: boolean;
    purchaseOffer(offerId: string): void;
    restorePurchases(): void;
}

function getErrorMessage(error: Error): string {
    const isRequestFailure = error instanceof ApiError && !isRefusal(error);
    return i18n.t(isRequestFailure ? `errors.api.${error.code}` : 'subscription.outcome.failed');
}

/** `onResult` receives the text for the outcome of each action. */
export function useStoreActions(onResult: (message: string) => void): StoreActions {
    const session = useSession();
    const isOnline = useIsOnline();
    const callbacks = {
        onSuccess: (outcome: PurchaseOutcome | RestoreOutcome) =>
            onResult(i18n.t(`subscription.outcome.${outcome}`)),
        onError: (error: Error) => onResult(getErrorMessage(error)),
    };
    const purchase = useMutation({
        mutationFn: (offerId: string) => purchaseSubscription(session, offerId),
        ...callbacks,
    });
    const restoration = useMutation({
        mutationFn: () => restoreSubscription(session),
        ...callbacks,
    });

    function startAction(sendRequest: () => void): void {
        if (!isOnline) onResult(i18n.t('subscription.offline'));
        else if (!purchase.isPending && !restoration.isPending) sendRequest();
    }

    return {
        isPurchasing: purchase.isPending,
        isRestoring: restoration.isPending,
        purchaseOffer: (offerId) => startAction(() => purchase.mutate(offerId)),
        restorePurchases: () => startAction(restoration.mutate),
    };
}
