import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { StateMessage } from '@/components/feedback/state-message';
import { Screen } from '@/components/layout/screen';

/** Replaces the whole tree after a render error. The recorder runs outside React and continues. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useTranslation();

    useEffect(() => {
        hideSplashScreen();
    }, []);

    return (
        <Screen footer={<Button label={t('common.retry')} onPress={retry} />}>
            <StatusBar style="light" />
            <StateMessage
                icon={CircleAlert}
                title={t('errors.crash.title')}
                message={t('errors.crash.message')}
            />
        </Screen>
    );
}
