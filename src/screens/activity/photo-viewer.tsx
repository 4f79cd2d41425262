import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { IconButton } from '@/components/buttons/icon-button';
import { NotFound } from '@/components/feedback/not-found';
import { StackHeader } from '@/components/layout/headers';
import { ScreenFrame } from '@/components/layout/screen';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import type { SharedWorkout } from '@/crud/community';
import { removePhoto } from '@/crud/media';
import { navigateBack } from '@/hooks/navigation';
import { useAccountWrite } from '@/hooks/use-account-write';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useSession } from '@/hooks/use-session';

import { FullSizePhoto } from './components/full-size-photo';
import { SharedWorkoutGate } from './components/shared-workout-gate';

function RemovePhotoButton({
    workoutId,
    photoId,
}: {
    workoutId: string;
    photoId: string;
}): ReactElement {
    const { t } = useTranslation();
    const sendRemoval = useAccountWrite(removePhoto);
    const [isConfirming, setIsConfirming] = useState(false);

    function confirmRemoval(): void {
        if (sendRemoval(workoutId, photoId)) navigateBack();
    }

    return (
        <>
            <IconButton
                icon={Trash}
                label={t('community.photos.remove.action')}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title={t('community.photos.remove.title')}
                    message={t('community.photos.remove.message')}
                    confirmLabel={t('community.photos.remove.confirm')}
                    isDestructive
                    onConfirm={confirmRemoval}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}

function PhotoViewer({ item: { workout, photos } }: { item: SharedWorkout }): ReactElement {
    const { t } = useTranslation();
    const { userId } = useSession();
    const { photoId } = useLocalSearchParams();
    const { size, onLayout } = useLayoutSize();
    const initialIndex = Math.max(
        0,
        photos.findIndex(({ id }) => id === photoId),
    );
    const [pageIndex, setPageIndex] = useState(initialIndex);
    if (photos.length === 0)
        return (
            <NotFound
                title={t('community.photos.unavailable')}
                message={t('community.unavailable.message')}
            />
        );

    const index = Math.min(pageIndex, photos.length - 1);
    const title = t('community.photos.label', { number: index + 1, count: photos.length });

    return (
        <ScreenFrame
            header={
                <StackHeader
                    title={title}
                    backButton="close"
                    action={
                        workout.userId === userId && (
                            <RemovePhotoButton workoutId={workout.id} photoId={photos[index].id} />
                        )
                    }
                />
            }
        >
            <View testID="photo-pager" onLayout={onLayout} style={{ flex: 1 }}>
                {size && (
                    <FlatList
                        data={photos}
                        horizontal
                        pagingEnabled
                        initialScrollIndex={initialIndex}
                        getItemLayout={(_, itemIndex) => ({
                            index: itemIndex,
                            length: size.width,
                            offset: itemIndex * size.width,
                        })}
                        onScroll={({ nativeEvent }) =>
                            setPageIndex(
                                Math.max(0, Math.round(nativeEvent.contentOffset.x / size.width)),
                            )
                        }
                        showsHorizontalScrollIndicator={false}
                        renderItem={({ item: photo }) => (
                            <View style={size}>
                                <FullSizePhoto photo={photo} />
                            </View>
                        )}
                    />
                )}
            </View>
        </ScreenFrame>
    );
}

export function PhotoViewerScreen(): ReactElement {
    return <SharedWorkoutGate renderItem={(item) => <PhotoViewer item={item} />} />;
}
