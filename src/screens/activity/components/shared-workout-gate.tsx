import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LivePlaceholder } from '@/components/feedback/live-placeholder';
import { NotFound } from '@/components/feedback/not-found';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { createSharedWorkoutQuery, type SharedWorkout } from '@/crud/community';
import { useLiveQuery } from '@/hooks/use-live-query';

/** Renders the route's workout only for as long as the user is allowed to see it. */
export function SharedWorkoutGate({
    renderItem,
}: {
    renderItem(item: SharedWorkout): ReactElement;
}): ReactElement {
    const { t } = useTranslation();
    const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
    const result = useLiveQuery(createSharedWorkoutQuery, workoutId);

    if (result.value) return renderItem(result.value);
    if (result.value === null)
        return (
            <NotFound
                title={t('community.unavailable.title')}
                message={t('community.unavailable.message')}
            />
        );

    return (
        <Screen header={<StackHeader />}>
            <LivePlaceholder result={result} skeletonHeights={[88, 208, 120]} />
        </Screen>
    );
}
