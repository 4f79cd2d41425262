import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useEffect } from 'react';

import { useRecorderState } from '@/hooks/use-recorder';

import { TabBar } from './tab-bar';

export function TabNavigator(): ReactElement {
    const isInterrupted = useRecorderState((state) => state.recording?.status === 'interrupted');

    useEffect(() => {
        if (isInterrupted) router.navigate('/record');
    }, [isInterrupted]);

    return (
        <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            <Tabs.Screen name="index" />
            <Tabs.Screen name="you" />
        </Tabs>
    );
}
