import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { useIsSmallPhone } from '@/hooks/use-is-small-phone';

export function SummaryActions({
    workoutId,
    isPlanWorkout,
}: {
    workoutId: string;
    isPlanWorkout: boolean;
}): ReactElement {
    const { t } = useTranslation();
    const isSmallPhone = useIsSmallPhone();
    const showsIcons = !(isSmallPhone && isPlanWorkout);

    return (
        <ButtonRow>
            {isPlanWorkout && (
                <Button
                    label={t('coaching.scripture.play')}
                    icon={showsIcons ? BookOpen : undefined}
                    variant="secondary"
                    onPress={() => router.navigate(`/workout/${workoutId}/scripture`)}
                />
            )}
            <Button
                label={t('video.title')}
                icon={showsIcons ? Clapperboard : undefined}
                onPress={() => router.navigate(`/workout/${workoutId}/video`)}
            />
        </ButtonRow>
    );
}
