import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Pressable } from '../primitives/pressable';
import { Column } from '../primitives/stack';
import { Card } from './card';

export const THUMBNAIL_SIZE = 58;

interface ThumbnailCardProps {
    thumbnail: ReactNode;
    accessory: ReactNode;
    onPress(): void;
    children: ReactNode;
}

export function ThumbnailCard({
    thumbnail,
    accessory,
    onPress,
    children,
}: ThumbnailCardProps): ReactElement {
    const isLargeText = useIsLargeText();

    return (
        <Pressable onPress={onPress}>
            <Card style={[styles.card, !isLargeText && styles.thumbnailPadding]}>
                {!isLargeText && <View style={styles.thumbnail}>{thumbnail}</View>}
                <Column isFlexible>{children}</Column>
                {accessory}
            </Card>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.getSpacing(3),
        paddingVertical: theme.getSpacing(3),
        paddingRight: theme.getSpacing(4),
    },
    thumbnailPadding: { paddingLeft: theme.getSpacing(3) },
    thumbnail: {
        width: THUMBNAIL_SIZE,
        height: THUMBNAIL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.medium,
        backgroundColor: theme.colors.background,
    },
}));
