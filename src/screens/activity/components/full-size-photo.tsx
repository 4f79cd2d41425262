import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MediaImage, useMediaUrl } from '@/components/community/media-image';
import { Banner } from '@/components/feedback/banner';
import { Spinner } from '@/components/feedback/spinner';
import { Icon } from '@/components/primitives/icon';
import type { WorkoutPhoto } from '@/crud/community';

/** Fills its parent, and shows the thumbnail until the full-size image has loaded. */
export function FullSizePhoto({ photo }: { photo: WorkoutPhoto }): ReactElement {
    const { t } = useTranslation();
    const { isPending, isError, refetch } = useMediaUrl(photo.path);

    return (
        <View style={styles.photo}>
            <MediaImage
                path={photo.thumbnailPath}
                contentFit="contain"
                fallback={isError && <Icon icon={ImageOff} color="textMuted" size={32} />}
            />
            <MediaImage path={photo.path} contentFit="contain" />
            {isPending && (
                <View style={styles.spinner}>
                    <Spinner />
                </View>
            )}
            {isError && (
                <View style={styles.banner}>
                    <Banner
                        message={t('community.photos.loadFailed')}
                        actions={[{ label: t('common.retry'), onPress: refetch }]}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    photo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    spinner: {
        padding: theme.getSpacing(3),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.background,
    },
    banner: {
        position: 'absolute',
        left: theme.getSpacing(4),
        right: theme.getSpacing(4),
        bottom: theme.getSpacing(4),
    },
}));
