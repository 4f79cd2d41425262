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

// Screen readers announce the library's background and handle as adjustable, which they are not.

function SheetBackground(): ReactElement {
    return <View style={styles.background} />;
}

function SheetHandle(): ReactElement {
    return <View style={styles.handle} />;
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
    const { rt: runtime } = useUnistyles();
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
            accessibilityRole={null}
            accessibilityLabel={null}
            enableContentPanningGesture={isContentDraggable}
            stackBehavior="push"
            topInset={runtime.insets.top}
            backdropComponent={renderBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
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
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    background: {
        position: 'absolute',
        inset: 0,
        pointerEvents: 'none',
        backgroundColor: theme.colors.surface,
        borderTopLeftRadius: theme.radius.card,
        borderTopRightRadius: theme.radius.card,
    },
    handle: {
        alignSelf: 'center',
        width: theme.getSpacing(10),
        height: theme.getSpacing(1),
        marginVertical: theme.getSpacing(2.5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.border,
    },
    content: {
        gap: theme.getSpacing(2.5),
        paddingTop: theme.getSpacing(2),
        paddingHorizontal: theme.getSpacing(5),
        paddingBottom: runtime.insets.bottom + theme.getSpacing(3),
    },
}));
