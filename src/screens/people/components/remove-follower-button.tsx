import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/pill-button';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { type Person, removeFollower } from '@/crud/community';
import { useAccountWrite } from '@/hooks/use-account-write';

export function RemoveFollowerButton({ person }: { person: Person }): ReactElement {
    const { t } = useTranslation();
    const sendRemoval = useAccountWrite(removeFollower);
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <PillButton
                label={t('community.people.remove.action')}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title={t('community.people.remove.title', { name: person.displayName })}
                    message={t('community.people.remove.message')}
                    confirmLabel={t('community.people.remove.confirm')}
                    isDestructive
                    onConfirm={() => sendRemoval(person.id)}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
