import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/layout/list';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { useRecorderState } from '@/hooks/use-recorder';
import { useRuntime } from '@/hooks/use-runtime';
import { useSession, useSyncState } from '@/hooks/use-session';

/** What signing out would leave on this phone only. */
function useSignOutWarnings(): string[] {
    const { t } = useTranslation();
    const hasRecording = useRecorderState((state) => state.recording !== null);
    const workoutCount = useSyncState((state) => state.pendingWorkoutIds.length);
    const hasUnsyncedChanges = useSyncState(
        (state) => state.pendingCount + state.refusedEntries.length > 0,
    );

    const warnings: string[] = hasRecording ? [t('settings.signOut.recording')] : [];
    if (workoutCount > 0) warnings.push(t('settings.signOut.unsynced', { count: workoutCount }));
    else if (hasUnsyncedChanges) warnings.push(t('settings.signOut.unsyncedChanges'));
    return warnings;
}

export function SignOutRow(): ReactElement {
    const { t } = useTranslation();
    const runtime = useRuntime();
    const { email } = useSession();
    const warnings = useSignOutWarnings();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <ListRow
                icon={LogOut}
                label={t('settings.signOut.action')}
                description={email ?? undefined}
                accessory={null}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <ConfirmSheet
                    title={t('settings.signOut.title')}
                    message={warnings.join('\n\n') || t('settings.signOut.message')}
                    confirmLabel={t(
                        warnings.length > 0
                            ? 'settings.signOut.confirmAnyway'
                            : 'settings.signOut.confirm',
                    )}
                    isDestructive={warnings.length > 0}
                    onConfirm={() => runtime.signOut()}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
