import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A screen opened by a deep link has no earlier screen, so it returns to Home. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

/** While the component is mounted, Android's back action calls `onBack` and does not navigate. */
export function useAndroidBackHandler(onBack: () => void): void {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (Platform.OS !== 'android') return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, []);
}
