import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '@/components/feedback/spinner';
import { ListRow } from '@/components/layout/list';
import { formatLocalDate, getLocalDate } from '@/domain/dates';
import { useServices } from '@/hooks/use-runtime';
import { useStoreActions } from '@/hooks/use-store-actions';
import { useEntitlement, useEntitlementStatus } from '@/hooks/use-subscription';
import { showToast } from '@/stores/toast';

export function SubscriptionRow(): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();
    const status = useEntitlementStatus();
    const expiresAt = useEntitlement()?.subscriptionExpiresAt;
    const rowProps = {
        icon: BadgeCheck,
        label: t('subscription.settings.label'),
        value: t(`subscription.settings.status.${status}`),
    };

    if (status !== 'active' || !expiresAt)
        return <ListRow {...rowProps} onPress={() => router.navigate('/paywall')} />;

    const date = formatLocalDate(
        getLocalDate(expiresAt, clock.getUtcOffsetMin(expiresAt)),
        'MMM D, YYYY',
    );
    return (
        <ListRow
            {...rowProps}
            valueColor="success"
            description={t('subscription.settings.paidThrough', { date })}
        />
    );
}

export function RestoreRow(): ReactElement {
    const { t } = useTranslation();
    const { isRestoring, restorePurchases } = useStoreActions(showToast);

    return (
        <ListRow
            icon={RotateCcw}
            label={t('subscription.settings.restore')}
            accessory={isRestoring && <Spinner />}
            onPress={restorePurchases}
        />
    );
}
