import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { IconButton } from '@/components/buttons/icon-button';
import { Text } from '@/components/primitives/text';
import { ColorsContext } from '@/theme/colors-context';

import type { DevControls } from '../dev-controls';
import { AccountSection } from './account-section';
import { BillingSection } from './billing-section';
import { ControlsContext } from './controls-context';
import { HeartRateSection, PermissionsSection } from './device-sections';
import { LocationSections } from './location-sections';
import { WatchSection } from './watch-section';

function PanelContent({ onClose }: { onClose(): void }): ReactElement {
    return (
        <View role="dialog" aria-label="Dev panel" aria-modal style={styles.panel}>
            <View style={styles.header}>
                <Text role="heading" variant="heading">
                    Dev panel
                </Text>
                <IconButton icon={X} label="Close dev panel" onPress={onClose} />
            </View>
            <ScrollView>
                <View style={styles.sections}>
                    <AccountSection />
                    <LocationSections />
                    <HeartRateSection />
                    <PermissionsSection />
                    <WatchSection onDeliver={onClose} />
                    <BillingSection />
                </View>
            </ScrollView>
        </View>
    );
}

/** A handle at the right edge of the screen, and the panel that it opens. */
export function DevPanel({ controls }: { controls: DevControls }): ReactElement | null {
    const { colors } = useUnistyles().theme;
    const isHandleVisible = useStore(controls.state.settings, (state) => state.isHandleVisible);
    const [isOpen, setIsOpen] = useState(false);

    if (isOpen) {
        return (
            <ControlsContext value={controls}>
                <ColorsContext value={colors}>
                    <PanelContent onClose={() => setIsOpen(false)} />
                </ColorsContext>
            </ControlsContext>
        );
    }
    if (!isHandleVisible) return null;

    return (
        <Pressable
            role="button"
            aria-label="Open dev panel"
            onPress={() => setIsOpen(true)}
            style={styles.handle}
        >
            <View style={styles.handleBar} />
        </Pressable>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    // As wide as the padding of a screen, so that it covers no control.
    handle: {
        position: 'absolute',
        top: '38%',
        right: 0,
        width: theme.getSpacing(4),
        height: theme.getSpacing(18),
        alignItems: 'flex-end',
        justifyContent: 'center',
    },
    handleBar: {
        width: theme.getSpacing(1.5),
        height: theme.size.touchTarget,
        borderTopLeftRadius: theme.radius.small,
        borderBottomLeftRadius: theme.radius.small,
        backgroundColor: theme.colors.textMuted,
        opacity: 0.6,
    },
    panel: {
        position: 'absolute',
        inset: 0,
        paddingTop: runtime.insets.top,
        backgroundColor: theme.colors.background,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: theme.getSpacing(4),
        paddingVertical: theme.getSpacing(2),
    },
    sections: {
        gap: theme.getSpacing(3),
        paddingHorizontal: theme.getSpacing(4),
        paddingBottom: runtime.insets.bottom + theme.getSpacing(4),
    },
}));
