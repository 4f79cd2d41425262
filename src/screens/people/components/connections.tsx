import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShowMoreButton } from '@/components/buttons/show-more-button';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { Card } from '@/components/layout/card';
import { SectionHeader } from '@/components/layout/section-header';
import { Text } from '@/components/primitives/text';
import { createPeopleQuery } from '@/crud/community';
import { useLiveQuery } from '@/hooks/use-live-query';

import { FollowButton } from './follow-button';
import { PeopleList } from './people-list';
import { RemoveFollowerButton } from './remove-follower-button';
import { RequestCard } from './request-card';

const LIST_NAMES = ['followers', 'following'] as const;

function IncomingRequests(): ReactElement | null {
    const { t } = useTranslation();
    const requests = useLiveQuery(createPeopleQuery, 'incomingRequests');
    if (!requests.value?.people.length) return null;

    return (
        <>
            <SectionHeader title={t('community.people.requests')} />
            {requests.value.people.map((person) => (
                <RequestCard key={person.id} person={person} />
            ))}
            <ShowMoreButton result={requests} />
        </>
    );
}

function OutgoingRequests(): ReactElement | null {
    const { t } = useTranslation();
    const requests = useLiveQuery(createPeopleQuery, 'outgoingRequests');
    if (!requests.value?.people.length) return null;

    return (
        <>
            <SectionHeader title={t('community.people.sentRequests')} />
            <PeopleList
                result={requests}
                emptyState={null}
                renderAction={(person) => <FollowButton person={person} relation="requested" />}
            />
        </>
    );
}

export function Connections(): ReactElement {
    const { t } = useTranslation();
    const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('followers');
    const lists = {
        followers: useLiveQuery(createPeopleQuery, 'followers'),
        following: useLiveQuery(createPeopleQuery, 'following'),
    };

    return (
        <>
            <IncomingRequests />
            <SegmentedControl
                label={t('community.people.lists')}
                options={LIST_NAMES.map((value) => ({
                    value,
                    label: t(`community.people.${value}`, {
                        total: lists[value].value?.totalCount ?? '',
                    }),
                }))}
                value={listName}
                onChange={setListName}
            />
            <PeopleList
                result={lists[listName]}
                emptyState={
                    <Card>
                        <Text color="textMuted" align="center">
                            {t(`community.people.empty.${listName}`)}
                        </Text>
                    </Card>
                }
                renderAction={(person) =>
                    listName === 'followers' ? (
                        <RemoveFollowerButton person={person} />
                    ) : (
                        <FollowButton person={person} relation="following" />
                    )
                }
            />
            {listName === 'following' && <OutgoingRequests />}
        </>
    );
}
