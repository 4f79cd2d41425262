import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Heart from 'lucide-react-native/icons/heart';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiErrorMessage } from '@/components/feedback/api-error-banner';
import { Spinner } from '@/components/feedback/spinner';
import { SwitchRow } from '@/components/forms/switch-row';
import { ListGroup, ListRow } from '@/components/layout/list';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { writeHealthBacklog } from '@/crud/health';
import { connectStrava, disconnectStrava } from '@/crud/strava';
import { useHealthWritePermission } from '@/hooks/use-permissions';
import { useSession } from '@/hooks/use-session';
import { useSettings, useUpdateSettingsMutation } from '@/hooks/use-settings';
import { useEntitlement } from '@/hooks/use-subscription';
import { showToast } from '@/stores/toast';

function showApiError(error: Error): void {
    showToast(getApiErrorMessage(error));
}

function StravaConnectionRow(): ReactElement {
    const { t } = useTranslation();
    const session = useSession();
    const entitlement = useEntitlement();
    const [isConfirming, setIsConfirming] = useState(false);
    const connection = useMutation({
        mutationFn: () => connectStrava(session),
        onSuccess: (outcome) =>
            outcome !== 'cancelled' && showToast(t(`connections.strava.outcome.${outcome}`)),
        onError: showApiError,
    });
    const disconnection = useMutation({
        mutationFn: () => disconnectStrava(session),
        onError: showApiError,
    });
    const rowProps = { icon: Link, label: t('connections.strava.title') };

    if (connection.isPending || disconnection.isPending)
        return <ListRow {...rowProps} accessory={<Spinner />} />;
    if (entitlement?.stravaRevoked)
        return (
            <>
                <ListRow
                    {...rowProps}
                    value={t('connections.strava.status.revoked')}
                    valueColor="accentText"
                    onPress={() => setIsConfirming(true)}
                />
                {isConfirming && (
                    <ActionSheet
                        title={t('connections.strava.revocation.title')}
                        actions={[
                            {
                                label: t('connections.strava.revocation.reconnect'),
                                icon: Link,
                                onPress: connection.mutate,
                            },
                            {
                                label: t('connections.strava.revocation.dismiss'),
                                icon: Unlink,
                                onPress: disconnection.mutate,
                            },
                        ]}
                        onClose={() => setIsConfirming(false)}
                    />
                )}
            </>
        );
    if (!entitlement?.stravaLinked)
        return (
            <ListRow
                {...rowProps}
                value={t('connections.strava.status.unlinked')}
                onPress={connection.mutate}
            />
        );

    return (
        <>
            <ListRow
                {...rowProps}
                value={t('connections.strava.status.linked')}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title={t('connections.strava.disconnect.title')}
                    message={t('connections.strava.disconnect.message')}
                    confirmLabel={t('connections.strava.disconnect.confirm')}
                    isDestructive
                    onConfirm={disconnection.mutate}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}

export function ConnectionList(): ReactElement {
    const { t } = useTranslation();
    const session = useSession();
    const { health } = session.services;
    const { healthSync, stravaAutoSync } = useSettings();
    const { mutate: updateSettings } = useUpdateSettingsMutation();
    const { permission, requestPermission } = useHealthWritePermission();
    const isStravaLinked = useEntitlement()?.stravaLinked;
    const storeName = t(`home.healthStore.${health.storeName}`);

    function requestHealthAccess(): void {
        if (permission === 'undetermined') requestPermission(() => writeHealthBacklog(session));
        else void health.openSettings();
    }

    return (
        <ListGroup>
            <SwitchRow
                icon={Heart}
                label={t('connections.health.label', { storeName })}
                isOn={healthSync}
                onChange={(isOn) => updateSettings({ healthSync: isOn })}
            />
            {healthSync && permission && permission !== 'granted' && (
                <ListRow
                    icon={CircleAlert}
                    iconColor="accentText"
                    label={t(`connections.health.hint.${permission}`, { storeName })}
                    onPress={requestHealthAccess}
                />
            )}
            <StravaConnectionRow />
            {isStravaLinked && (
                <SwitchRow
                    icon={RefreshCw}
                    label={t('connections.strava.autoSync')}
                    description={t('connections.strava.privacy')}
                    isOn={stravaAutoSync}
                    onChange={(isOn) => updateSettings({ stravaAutoSync: isOn })}
                />
            )}
        </ListGroup>
    );
}
