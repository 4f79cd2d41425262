import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { useIsOnline } from '@/hooks/use-runtime';
import { useSyncState } from '@/hooks/use-session';

import { Button } from '../buttons/button';
import { DownloadTimeoutBanner } from '../feedback/download-timeout-banner';
import { Skeleton } from '../feedback/skeleton';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';

/** An empty workout list: a skeleton during the first download, then an invitation to record. */
export function NoWorkouts({ title, message }: { title: string; message: string }): ReactElement {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const hasLoadedWorkouts = useSyncState((state) => state.hasLoadedWorkouts);
    if (isOnline && !hasLoadedWorkouts) {
        return (
            <>
                <DownloadTimeoutBanner />
                <Skeleton heights={[82, 82, 82]} />
            </>
        );
    }

    return (
        <Column gap={3} style={styles.container}>
            <Column gap={1}>
                <Text role="heading" variant="subheading" align="center">
                    {title}
                </Text>
                <Text variant="caption" color="textMuted" align="center">
                    {hasLoadedWorkouts ? message : t('sync.historyOffline')}
                </Text>
            </Column>
            <Button
                label={t('home.empty.action')}
                isCompact
                onPress={() => router.navigate('/record')}
            />
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: {
        alignSelf: 'center',
        minWidth: '75%',
        maxWidth: '100%',
        paddingVertical: theme.getSpacing(3),
    },
}));
