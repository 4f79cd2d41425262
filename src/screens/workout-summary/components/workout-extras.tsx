import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/components/community/photo-grid';
import { Spinner } from '@/components/feedback/spinner';
import { ListGroup, ListRow } from '@/components/layout/list';
import { createSharedWorkoutQuery } from '@/crud/community';
import { addPhotos } from '@/crud/media';
import { MAX_PHOTO_COUNT, type Workout } from '@/domain/schema';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useSession } from '@/hooks/use-session';
import { useEntitlementStatus } from '@/hooks/use-subscription';
import { showToast } from '@/stores/toast';

function AddPhotosRow({
    workoutId,
    photoCount,
}: {
    workoutId: string;
    photoCount: number;
}): ReactElement {
    const { t } = useTranslation();
    const session = useSession();
    const { mutate: pickPhotos, isPending } = useMutation({
        mutationFn: () => addPhotos(session, workoutId),
        onError: () => showToast(t('community.photos.addFailed')),
    });

    return (
        <ListRow
            icon={ImagePlus}
            label={t('community.photos.add')}
            value={t('community.photos.count', { count: photoCount, max: MAX_PHOTO_COUNT })}
            accessory={isPending && <Spinner />}
            onPress={photoCount < MAX_PHOTO_COUNT && !isPending ? pickPhotos : undefined}
        />
    );
}

/** What the athlete and their followers add to a workout: photos, notes and comments. */
export function WorkoutExtras({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const isFreeUser = useEntitlementStatus() === 'free';
    const photos = useLiveQuery(createSharedWorkoutQuery, workout.id).value?.photos ?? [];
    const responseCount = workout.commentCount + workout.reactionCount;

    return (
        <>
            <PhotoGrid workoutId={workout.id} photos={photos} />
            <ListGroup>
                <AddPhotosRow
                    workoutId={workout.id}
                    photoCount={Math.min(photos.length, MAX_PHOTO_COUNT)}
                />
                <ListRow
                    icon={Pencil}
                    label={workout.notes || t('summary.addNotes')}
                    onPress={() => router.navigate(`/workout/${workout.id}/edit`)}
                />
                {(workout.visibility === 'followers' || responseCount > 0) && (
                    <ListRow
                        icon={MessageCircle}
                        label={t('community.comments.summaryRow')}
                        value={String(responseCount)}
                        onPress={() => router.navigate(`/activity/${workout.id}`)}
                    />
                )}
                {isFreeUser && (
                    <ListRow
                        icon={MessageSquareText}
                        label={t('coaching.note.title')}
                        description={t('coaching.note.upgrade')}
                        onPress={() => router.navigate('/paywall')}
                    />
                )}
            </ListGroup>
        </>
    );
}
