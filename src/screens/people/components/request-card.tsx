import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { PersonRow } from '@/components/community/person-row';
import { Card } from '@/components/layout/card';
import { acceptFollowRequest, declineFollowRequest, type Person } from '@/crud/community';
import { useAccountWrite } from '@/hooks/use-account-write';

export function RequestCard({ person }: { person: Person }): ReactElement {
    const { t } = useTranslation();
    const acceptRequest = useAccountWrite(acceptFollowRequest);
    const declineRequest = useAccountWrite(declineFollowRequest);

    return (
        <Card>
            <PersonRow person={person} caption={t('community.people.requestHint')} />
            <ButtonRow>
                <Button
                    label={t('community.people.decline')}
                    variant="secondary"
                    isCompact
                    onPress={() => declineRequest(person.id)}
                />
                <Button
                    label={t('community.people.accept')}
                    isCompact
                    onPress={() => acceptRequest(person.id)}
                />
            </ButtonRow>
        </Card>
    );
}
