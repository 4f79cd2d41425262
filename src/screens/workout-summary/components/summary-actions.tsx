import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Grid } from '@/components/layout/grid';

export function SummaryActions({
    workoutId,
    isPlanWorkout,
}: {
    workoutId: string;
    isPlanWorkout: boolean;
}): ReactElement {
    const { t } = useTranslation();

    return (
        <Grid columnCount={isPlanWorkout ? 2 : 1} gap={2}>
            {isPlanWorkout && (
                <Button
                    label={t('coaching.scripture.play')}
                    icon={BookOpen}
                    variant="secondary"
                    onPress={() => router.navigate(`/workout/${workoutId}/scripture`)}
                />
            )}
            <Button
                label={t('video.title')}
                icon={Clapperboard}
                onPress={() => router.navigate(`/workout/${workoutId}/video`)}
            />
        </Grid>
    );
}
