import type { ReactElement, ReactNode } from 'react';

import { ShowMoreButton } from '@/components/buttons/show-more-button';
import { PersonListRow } from '@/components/community/person-row';
import { LivePlaceholder } from '@/components/feedback/live-placeholder';
import { ListGroup } from '@/components/layout/list';
import type { Person } from '@/crud/community';
import type { LiveResult } from '@/hooks/use-live-query';

interface PeopleListProps {
    result: LiveResult<{ people: Person[] }>;
    emptyState: ReactElement | null;
    renderAction(person: Person): ReactNode;
}

export function PeopleList({
    result,
    emptyState,
    renderAction,
}: PeopleListProps): ReactElement | null {
    if (!result.value) return <LivePlaceholder result={result} skeletonHeights={[180]} />;
    if (result.value.people.length === 0) return emptyState;

    return (
        <>
            <ListGroup>
                {result.value.people.map((person) => (
                    <PersonListRow key={person.id} person={person}>
                        {renderAction(person)}
                    </PersonListRow>
                ))}
            </ListGroup>
            <ShowMoreButton result={result} />
        </>
    );
}
