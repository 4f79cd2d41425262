import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsSignedIn } from '@/hooks/use-runtime';

import { useAppearance } from './use-appearance';

export function RootNavigator(): ReactElement {
    const isSignedIn = useIsSignedIn();
    useAppearance();

    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
                <Stack.Screen name="sign-up" />
                <Stack.Screen name="sign-in" />
                <Stack.Screen name="reset-password" />
            </Stack.Protected>
        </Stack>
    );
}
