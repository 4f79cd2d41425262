import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/banner';
import { RefusedWritesBanner } from '@/components/feedback/sync-banners';
import { useIsOnline } from '@/hooks/use-runtime';
import { useSyncState } from '@/hooks/use-session';
import { useIsWorkoutPending } from '@/hooks/use-workouts';

export function SyncNotice({ workoutId }: { workoutId: string }): ReactElement | null {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const isPending = useIsWorkoutPending(workoutId);
    const isRefused = useSyncState(({ refusedEntries }) =>
        refusedEntries.some((entry) => entry.workoutId === workoutId),
    );

    if (isRefused) return <RefusedWritesBanner />;
    if (isPending && !isOnline)
        return <Banner icon={CloudOff} message={t('summary.savedLocally')} />;
    return null;
}
