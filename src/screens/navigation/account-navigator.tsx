import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useDevicePreferences } from '@/hooks/use-device-preferences';
import { useRecorderRefresh } from '@/hooks/use-recorder';
import { useRuntime } from '@/hooks/use-runtime';
import { SessionContext, useSyncState } from '@/hooks/use-session';

import { AutoSaveNotice } from '../record/components/auto-save-notice';
import { QueryProvider } from './query-provider';

/** The routes that need an onboarded account. A route missing from these lists is unprotected. */
const MAIN_ROUTE_NAMES = [
    'activity/[workoutId]',
    'athlete/[userId]',
    'heart-rate-sensor',
    'notifications',
    'people',
    'plan-day/[planWorkoutId]',
    'plans/[templateKey]',
    'plans/index',
    'settings/about',
    'settings/audio-cues',
    'settings/blocked',
    'settings/delete-account',
    'settings/index',
    'settings/max-heart-rate',
    'settings/name',
    'settings/reminders',
    'workout/[workoutId]/edit',
    'workout/[workoutId]/index',
];
const MODAL_ROUTE_NAMES = [
    'paywall',
    'photos/[workoutId]',
    'record',
    'verse',
    'workout/[workoutId]/scripture',
    'workout/[workoutId]/video',
];

function AccountStack(): ReactElement {
    const hasProfile = useSyncState((state) => state.profileStatus === 'loaded');
    const { hasSeenPermissionPrompts } = useDevicePreferences();
    useRecorderRefresh();

    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={hasProfile && hasSeenPermissionPrompts}>
                <Stack.Screen name="(tabs)" />
                {MODAL_ROUTE_NAMES.map((name) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        options={{ animation: 'slide_from_bottom' }}
                    />
                ))}
                {MAIN_ROUTE_NAMES.map((name) => (
                    <Stack.Screen key={name} name={name} />
                ))}
            </Stack.Protected>
            <Stack.Protected guard={!hasProfile}>
                <Stack.Screen name="setup" />
            </Stack.Protected>
            <Stack.Protected guard={hasProfile && !hasSeenPermissionPrompts}>
                <Stack.Screen name="permissions" />
            </Stack.Protected>
        </Stack>
    );
}

export function AccountNavigator(): ReactElement | null {
    const session = useStore(useRuntime().store, (state) => state.session);
    if (!session) return null;

    return (
        <SessionContext key={session.userId} value={session}>
            <QueryProvider accountStorage={session.storage}>
                <BottomSheetModalProvider>
                    <AccountStack />
                    <AutoSaveNotice />
                </BottomSheetModalProvider>
            </QueryProvider>
        </SessionContext>
    );
}
