import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-runtime';
import { useSession, useSyncState } from '@/hooks/use-session';

import { Banner } from './banner';

export function OfflineBanner(): ReactElement | null {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const count = useSyncState((state) => state.pendingWorkoutIds.length);
    if (isOnline) return null;

    return (
        <Banner
            icon={CloudOff}
            message={count > 0 ? t('sync.offlinePending', { count }) : t('sync.offline')}
        />
    );
}

export function RefusedWritesBanner(): ReactElement | null {
    const { t } = useTranslation();
    const { outbox } = useSession();
    const entries = useSyncState((state) => state.refusedEntries);
    if (entries.length === 0) return null;

    const retryAction = { label: t('common.retry'), onPress: () => outbox.retryRefusedEntries() };
    const dismissAction = {
        label: t('common.dismiss'),
        onPress: () => outbox.dismissRefusedEntries(),
    };
    const canDismiss = entries.some(({ isDismissible }) => isDismissible);

    return (
        <Banner
            message={t('sync.refused', { count: entries.length })}
            actions={canDismiss ? [dismissAction, retryAction] : [retryAction]}
        />
    );
}

export function UnreadableWritesBanner(): ReactElement | null {
    const { t } = useTranslation();
    const { outbox } = useSession();
    const [isDismissed, setIsDismissed] = useState(false);
    if (isDismissed || !outbox.hasUnreadableEntries()) return null;

    return (
        <Banner
            message={t('sync.unreadable')}
            actions={[{ label: t('common.dismiss'), onPress: () => setIsDismissed(true) }]}
        />
    );
}
