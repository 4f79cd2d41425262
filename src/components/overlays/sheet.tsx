import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    BottomSheetModal,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useAndroidBackHandler } from '@/hooks/navigation';

import { Text } from '../primitives/text';

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
    return (
        <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />
    );
}

interface SheetProps {
    title: string;
    /** False for content with its own vertical gestures, such as a picker wheel. */
    isContentDraggable?: boolean;
    onClose(): void;
    children: ReactNode;
}

/**
 * A bottom sheet that opens when it mounts and closes when it unmounts. Unmount it only on a user's
 * action: BottomSheetModal ignores an unmount before its opening animation has started.
 */
export function Sheet({
    title,
    isContentDraggable = true,
    onClose,
    children,
}: SheetProps): ReactElement {
    const { theme, rt: runtime } = useUnistyles();
    const modalRef = useRef<BottomSheetModal>(null);

    useEffect(() => {
        Keyboard.dismiss();
        modalRef.current?.present();
    }, []);
    useAndroidBackHandler(onClose);

    function handleDismiss(): void {
        // onDismiss also fires after an unmount, when onClose would close the next sheet.
        if (modalRef.current) onClose();
    }

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            enableContentPanningGesture={isContentDraggable}
            stackBehavior="push"
            topInset={runtime.insets.top}
            backdropComponent={renderBackdrop}
            backgroundStyle={{
                backgroundColor: theme.colors.surface,
                borderRadius: 0,
                borderTopLeftRadius: theme.radius.card,
                borderTopRightRadius: theme.radius.card,
            }}
            handleIndicatorStyle={{
                backgroundColor: theme.colors.border,
                width: theme.getSpacing(10),
            }}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView alwaysBounceVertical={false}>
                <View
                    role="dialog"
                    aria-label={title}
                    aria-modal
                    onAccessibilityEscape={onClose}
                    style={styles.content}
                >
                    <Text role="heading" variant="heading" numberOfLines={3}>
                        {title}
                    </Text>
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    content: {
        gap: theme.getSpacing(2.5),
        paddingTop: theme.getSpacing(2),
        paddingHorizontal: theme.getSpacing(5),
        paddingBottom: runtime.insets.bottom + theme.getSpacing(3),
    },
}));
