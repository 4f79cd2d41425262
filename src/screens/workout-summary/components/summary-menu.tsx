import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import type { Workout } from '@/domain/schema';
import { useExportWorkoutMutation } from '@/hooks/use-export';

export function SummaryMenu({
    workout,
    onDelete,
}: {
    workout: Workout;
    onDelete(): void;
}): ReactElement {
    const { t } = useTranslation();
    const { mutate: exportWorkout } = useExportWorkoutMutation(workout);
    const [openSheet, setOpenSheet] = useState<'actions' | 'delete' | null>(null);

    return (
        <>
            <IconButton
                icon={Ellipsis}
                label={t('summary.moreActions')}
                onPress={() => setOpenSheet('actions')}
            />
            {openSheet === 'actions' && (
                <ActionSheet
                    title={workout.title}
                    actions={[
                        {
                            label: t('summary.edit'),
                            icon: Pencil,
                            onPress: () => router.navigate(`/workout/${workout.id}/edit`),
                        },
                        { label: t('summary.exportGpx'), icon: Download, onPress: exportWorkout },
                        {
                            label: t('summary.delete.action'),
                            icon: Trash,
                            isDestructive: true,
                            onPress: () => setOpenSheet('delete'),
                        },
                    ]}
                    onClose={() => setOpenSheet(null)}
                />
            )}
            {openSheet === 'delete' && (
                <ConfirmSheet
                    title={t('summary.delete.title', { title: workout.title })}
                    message={t('summary.delete.message')}
                    confirmLabel={t('summary.delete.confirm')}
                    isDestructive
                    onConfirm={onDelete}
                    onClose={() => setOpenSheet(null)}
                />
            )}
        </>
    );
}
