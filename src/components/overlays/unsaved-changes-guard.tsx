import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { navigateBack } from '@/hooks/navigation';

import { ConfirmSheet } from './confirm-sheet';

interface UnsavedChangesGuardProps {
    isDirty: boolean;
    isSaved: boolean;
}

/** Asks before an edited form is left, and leaves the form once `isSaved` is true. */
export function UnsavedChangesGuard({
    isDirty,
    isSaved,
}: UnsavedChangesGuardProps): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

    usePreventRemove(isDirty && !isSaved, ({ data }) => {
        Keyboard.dismiss();
        setBlockedAction(data.action);
    });

    useEffect(() => {
        if (isSaved) navigateBack();
    }, [isSaved]);

    return (
        blockedAction && (
            <ConfirmSheet
                title={t('common.unsavedChanges.title')}
                message={t('common.unsavedChanges.message')}
                confirmLabel={t('common.unsavedChanges.discard')}
                cancelLabel={t('common.unsavedChanges.keepEditing')}
                isDestructive
                onConfirm={() => navigation.dispatch(blockedAction)}
                onClose={() => setBlockedAction(null)}
            />
        )
    );
}
