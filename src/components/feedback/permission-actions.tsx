import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/button';

interface PermissionActionsProps {
    onOpenSettings(): void;
    onDismiss(): void;
}

/** The footer of a screen that explains a denied permission. */
export function PermissionActions({
    onOpenSettings,
    onDismiss,
}: PermissionActionsProps): ReactElement {
    const { t } = useTranslation();

    return (
        <>
            <Button label={t('common.openSettings')} onPress={onOpenSettings} />
            <Button label={t('common.notNow')} variant="secondary" onPress={onDismiss} />
        </>
    );
}
