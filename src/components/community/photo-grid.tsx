import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { WorkoutPhoto } from '@/crud/community';

import { Grid } from '../layout/grid';
import { Icon } from '../primitives/icon';
import { Pressable } from '../primitives/pressable';
import { Text } from '../primitives/text';
import { MediaImage } from './media-image';

export function PhotoGrid({
    workoutId,
    photos,
}: {
    workoutId: string;
    photos: WorkoutPhoto[];
}): ReactElement | null {
    const { t } = useTranslation();
    if (photos.length === 0) return null;
    const columnCount = photos.length === 4 ? 2 : Math.min(photos.length, 3);

    return (
        <Grid columnCount={columnCount} gap={1.5}>
            {photos.map(({ id, thumbnailPath, isUploading, isRefused }, index) => (
                <Pressable
                    key={id}
                    aria-label={t('community.photos.label', {
                        number: index + 1,
                        count: photos.length,
                    })}
                    aria-busy={isUploading}
                    accessibilityHint={isRefused ? t('community.photos.uploadFailed') : undefined}
                    onPress={() => router.navigate(`/photos/${workoutId}?photoId=${id}`)}
                    style={styles.tile(columnCount === 1 ? 1.6 : 1)}
                >
                    <MediaImage
                        path={thumbnailPath}
                        fallback={<Icon icon={ImageOff} color="textMuted" />}
                    />
                    {(isUploading || isRefused) && (
                        <View style={styles.badge}>
                            <Text
                                variant="tabLabel"
                                color={isRefused ? 'danger' : 'text'}
                                maxFontSizeMultiplier={1.2}
                            >
                                {isRefused
                                    ? t('community.photos.uploadFailed')
                                    : t('community.photos.uploading')}
                            </Text>
                        </View>
                    )}
                </Pressable>
            ))}
        </Grid>
    );
}

const styles = StyleSheet.create((theme) => ({
    tile: (aspectRatio: number) => ({
        aspectRatio,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: theme.radius.medium,
        backgroundColor: theme.colors.surfaceRaised,
    }),
    badge: {
        position: 'absolute',
        maxWidth: '90%',
        left: theme.getSpacing(1.5),
        bottom: theme.getSpacing(1.5),
        paddingHorizontal: theme.getSpacing(2),
        paddingVertical: theme.getSpacing(1),
        borderRadius: theme.radius.medium,
        backgroundColor: theme.colors.background,
    },
}));
