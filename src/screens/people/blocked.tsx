import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/feedback/state-message';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { createPeopleQuery } from '@/crud/community';
import { useLiveQuery } from '@/hooks/use-live-query';

import { FollowButton } from './components/follow-button';
import { PeopleList } from './components/people-list';

export function BlockedPeopleScreen(): ReactElement {
    const { t } = useTranslation();
    const blockedPeople = useLiveQuery(createPeopleQuery, 'blocked');

    return (
        <Screen header={<StackHeader title={t('community.block.list')} />}>
            <PeopleList
                result={blockedPeople}
                emptyState={
                    <StateMessage
                        icon={Ban}
                        title={t('community.block.empty.title')}
                        message={t('community.block.empty.message')}
                    />
                }
                renderAction={(person) => <FollowButton person={person} relation="blocked" />}
            />
        </Screen>
    );
}
