import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { hideToast, useToastStore } from '@/stores/toast';

import { Pressable } from '../primitives/pressable';
import { Text } from '../primitives/text';

const TOAST_DURATION_MS = 6000;

export function Toast(): ReactElement | null {
    const message = useToastStore((state) => state.message);

    useEffect(() => hideToast, []);
    useEffect(() => {
        if (message === null) return;
        AccessibilityInfo.announceForAccessibility(message);
        const timer = setTimeout(hideToast, TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [message]);

    if (message === null) return null;

    return (
        <Pressable role="alert" onPress={hideToast} style={styles.toast}>
            <Text variant="captionStrong" color="background" align="center">
                {message}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    toast: {
        position: 'absolute',
        top: runtime.insets.top + theme.getSpacing(2),
        left: theme.getSpacing(4),
        right: theme.getSpacing(4),
        minHeight: theme.getSpacing(13),
        justifyContent: 'center',
        paddingHorizontal: theme.getSpacing(5),
        paddingVertical: theme.getSpacing(2),
        borderRadius: theme.radius.large,
        backgroundColor: theme.colors.text,
    },
}));
