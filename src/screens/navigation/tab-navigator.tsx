import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useEffect } from 'react';

import { useRecorderState } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-runtime';

import { TabBar } from './tab-bar';

export function TabNavigator(): ReactElement {
    const { notifications } = useServices();
    const isInterrupted = useRecorderState((state) => state.recording?.status === 'interrupted');

    useEffect(() => {
        if (isInterrupted) router.navigate('/record');
    }, [isInterrupted]);

    useEffect(
        () => notifications.watchOpenedPaths((path) => router.navigate(path)),
        [notifications],
    );

    return (
        <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            <Tabs.Screen name="index" />
            <Tabs.Screen name="plan" />
            <Tabs.Screen name="feed" />
            <Tabs.Screen name="you" />
        </Tabs>
    );
}
