import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useColors } from '@/theme/colors-context';

import { RecordingBar } from './recording-bar';

export interface ScreenFrameProps {
    header?: ReactNode;
    footer?: ReactNode;
    /** Drawn behind everything, the status bar included. */
    backdrop?: ReactNode;
    /** The tab bar covers the bottom inset of a tab screen. */
    isTab?: boolean;
    hasRecordingBar?: boolean;
    children?: ReactNode;
}

/** Safe areas, a fixed header and a fixed footer around content that does its own scrolling. */
export function ScreenFrame({
    header,
    footer,
    backdrop,
    isTab = false,
    hasRecordingBar = true,
    children,
}: ScreenFrameProps): ReactElement {
    const colors = useColors();

    return (
        <View style={[styles.fill, { backgroundColor: colors.background }]}>
            {backdrop}
            <View style={styles.safeArea(isTab)}>
                {header}
                <View style={styles.fill}>{children}</View>
                {footer && <View style={styles.footer}>{footer}</View>}
                {hasRecordingBar && <RecordingBar />}
            </View>
        </View>
    );
}

export function ScreenContent({ children }: { children?: ReactNode }): ReactElement {
    return <View style={styles.content}>{children}</View>;
}

export const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

interface ScreenProps extends ScreenFrameProps {
    scrollViewRef?: Ref<ScrollView>;
    onScroll?: ScrollViewProps['onScroll'];
}

export function Screen({
    scrollViewRef,
    onScroll,
    children,
    ...frameProps
}: ScreenProps): ReactElement {
    return (
        <ScreenFrame {...frameProps}>
            <ScrollView
                ref={scrollViewRef}
                contentContainerStyle={SCROLL_CONTENT_STYLE}
                alwaysBounceVertical={false}
                showsVerticalScrollIndicator={false}
                scrollEventThrottle={50}
                onScroll={onScroll}
            >
                <ScreenContent>{children}</ScreenContent>
            </ScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    fill: { flex: 1 },
    safeArea: (isTab: boolean) => ({
        flex: 1,
        paddingTop: runtime.insets.top,
        paddingBottom: isTab ? 0 : Math.max(runtime.insets.bottom, theme.getSpacing(3)),
    }),
    content: {
        flexGrow: 1,
        gap: theme.getSpacing(3),
        paddingHorizontal: theme.getSpacing(4),
        paddingBottom: theme.getSpacing(4),
    },
    footer: {
        gap: theme.getSpacing(2.5),
        paddingHorizontal: theme.getSpacing(4),
        paddingTop: theme.getSpacing(2),
        paddingBottom: theme.getSpacing(1),
    },
}));
