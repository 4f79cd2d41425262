import { keepPreviousData, useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonListRow } from '@/components/community/person-row';
import { ApiErrorBanner } from '@/components/feedback/api-error-banner';
import { Skeleton } from '@/components/feedback/skeleton';
import { StateMessage } from '@/components/feedback/state-message';
import { ListGroup } from '@/components/layout/list';
import { createPersonQuery, type Person, searchPeople } from '@/crud/community';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useSession } from '@/hooks/use-session';

import { FollowButton } from './follow-button';

const DEBOUNCE_DELAY_MS = 250;

function useDebouncedText(text: string): string {
    const [debouncedText, setDebouncedText] = useState('');

    useEffect(() => {
        const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [text]);

    return debouncedText;
}

function ResultRow({ person }: { person: Person }): ReactElement {
    const relation = useLiveQuery(createPersonQuery, person.id).value?.relation;

    return (
        <PersonListRow person={person}>
            {relation && relation !== 'self' && (
                <FollowButton person={person} relation={relation} />
            )}
        </PersonListRow>
    );
}

export function SearchResults({ text }: { text: string }): ReactElement {
    const { t } = useTranslation();
    const session = useSession();
    const searchText = useDebouncedText(text);
    const {
        data: people,
        error,
        refetch,
    } = useQuery({
        queryKey: ['peopleSearch', searchText],
        queryFn: () => searchPeople(session, searchText),
        enabled: searchText !== '',
        placeholderData: keepPreviousData,
    });

    if (error) return <ApiErrorBanner error={error} onRetry={refetch} />;
    if (!people) return <Skeleton heights={[180]} />;
    if (people.length === 0)
        return (
            <StateMessage
                icon={SearchX}
                title={t('community.people.noResults.title')}
                message={t('community.people.noResults.message')}
            />
        );

    return (
        <ListGroup>
            {people.map((person) => (
                <ResultRow key={person.id} person={person} />
            ))}
        </ListGroup>
    );
}
