import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { PillButton } from '@/components/buttons/pill-button';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { type Person, removeFollow, requestFollow, unblockUser } from '@/crud/community';
import { useAccountWrite } from '@/hooks/use-account-write';

interface FollowButtonProps {
    person: Person;
    relation: 'none' | 'requested' | 'following' | 'blocked';
    isLarge?: boolean;
}

export function FollowButton({
    person,
    relation,
    isLarge = false,
}: FollowButtonProps): ReactElement {
    const { t } = useTranslation();
    const sendRequest = useAccountWrite(requestFollow);
    const sendRemoval = useAccountWrite(removeFollow);
    const sendUnblock = useAccountWrite(unblockUser);
    const [isConfirming, setIsConfirming] = useState(false);
    const ButtonComponent = isLarge ? Button : PillButton;
    const sheetKey = relation === 'following' ? 'unfollow' : 'cancelRequest';
    const name = person.displayName;

    function handlePress(): void {
        if (relation === 'none') sendRequest(person.id);
        else if (relation === 'blocked') sendUnblock(person.id);
        else setIsConfirming(true);
    }

    return (
        <>
            <ButtonComponent
                label={t(`community.people.relation.${relation}`)}
                variant={relation === 'none' ? 'primary' : 'secondary'}
                onPress={handlePress}
            />
            {isConfirming && (
                <ConfirmSheet
                    title={t(`community.people.${sheetKey}.title`, { name })}
                    message={t(`community.people.${sheetKey}.message`, { name })}
                    confirmLabel={t(`community.people.${sheetKey}.confirm`)}
                    cancelLabel={t(`community.people.${sheetKey}.cancel`)}
                    isDestructive
                    onConfirm={() => sendRemoval(person.id)}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
