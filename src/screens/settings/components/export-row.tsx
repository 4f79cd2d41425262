import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { ListRow } from '@/components/layout/list';
import { Sheet } from '@/components/overlays/sheet';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useArchiveExport } from '@/hooks/use-export';
import { useSyncState } from '@/hooks/use-session';
import { useLatestWorkouts } from '@/hooks/use-workouts';
import { showToast } from '@/stores/toast';

function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
    const { t } = useTranslation();
    const { progress, resultMessage } = useArchiveExport();

    return (
        <Sheet title={t('settings.export.title')} onClose={onClose}>
            <Column gap={5}>
                <Text color="textMuted">
                    {resultMessage ?? (progress && t('settings.export.progress', { ...progress }))}
                </Text>
                {progress && !resultMessage && (
                    <ProgressBar
                        label={t('settings.export.title')}
                        fraction={progress.exportedCount / progress.totalCount}
                    />
                )}
                <Button
                    label={t(resultMessage ? 'common.close' : 'common.cancel')}
                    variant="secondary"
                    onPress={onClose}
                />
            </Column>
        </Sheet>
    );
}

export function ExportRow(): ReactElement {
    const { t } = useTranslation();
    const hasLoadedWorkouts = useSyncState((state) => state.hasLoadedWorkouts);
    const hasWorkouts = useLatestWorkouts(1).length > 0;
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function requestExport(): void {
        if (!hasLoadedWorkouts) showToast(t('settings.export.downloadFailed'));
        else if (!hasWorkouts) showToast(t('settings.export.empty'));
        else setIsSheetOpen(true);
    }

    return (
        <>
            <ListRow icon={Download} label={t('settings.export.action')} onPress={requestExport} />
            {isSheetOpen && <ExportSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
