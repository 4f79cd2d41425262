import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Logo } from '@/components/brand/logo';
import { Button } from '@/components/buttons/button';
import { DownloadTimeoutBanner } from '@/components/feedback/download-timeout-banner';
import { Spinner } from '@/components/feedback/spinner';
import { StateMessage } from '@/components/feedback/state-message';
import { Screen } from '@/components/layout/screen';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useIsOnline, useRuntime } from '@/hooks/use-runtime';
import { useSyncState } from '@/hooks/use-session';

import { ProfileForm } from './components/profile-form';

/** Shown until the profile is on this device: the server either sends it or reports it missing. */
export function ProfileSetupScreen(): ReactElement {
    const { t } = useTranslation();
    const runtime = useRuntime();
    const isOnline = useIsOnline();
    const isLoading = useSyncState((state) => state.profileStatus === 'loading');
    const signOutButton = (
        <Button
            label={t('settings.signOut.action')}
            variant="plain"
            isCompact
            onPress={() => runtime.signOut()}
        />
    );

    if (!isLoading) return <ProfileForm>{signOutButton}</ProfileForm>;

    return (
        <Screen footer={signOutButton} hasRecordingBar={false}>
            {isOnline ? (
                <Column isFlexible gap={5} align="center" justify="center">
                    <Logo size={64} />
                    <Text color="textMuted">{t('onboarding.loadingAccount')}</Text>
                    <Spinner />
                </Column>
            ) : (
                <StateMessage
                    icon={CloudOff}
                    title={t('onboarding.offline.title')}
                    message={t('onboarding.offline.message')}
                />
            )}
            {isOnline && <DownloadTimeoutBanner />}
        </Screen>
    );
}
