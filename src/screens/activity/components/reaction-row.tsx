import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/pill-button';
import { ShowMoreButton } from '@/components/buttons/show-more-button';
import { openProfile, PersonRow } from '@/components/community/person-row';
import { ReactionButton } from '@/components/community/reaction-button';
import { LivePlaceholder } from '@/components/feedback/live-placeholder';
import { Sheet } from '@/components/overlays/sheet';
import { Row } from '@/components/primitives/stack';
import { createReactionsQuery, type Person, type SharedWorkout } from '@/crud/community';
import { useLiveQuery } from '@/hooks/use-live-query';

function ReactionsSheet({
    workoutId,
    onClose,
}: {
    workoutId: string;
    onClose(): void;
}): ReactElement {
    const { t } = useTranslation();
    const people = useLiveQuery(createReactionsQuery, workoutId);

    function selectPerson(person: Person): void {
        onClose();
        openProfile(person);
    }

    return (
        <Sheet title={t('community.reaction.list')} onClose={onClose}>
            {people.value?.map((person) => (
                <PersonRow key={person.id} person={person} onPress={selectPerson} />
            )) ?? <LivePlaceholder result={people} skeletonHeights={[96]} />}
            <ShowMoreButton result={people} />
        </Sheet>
    );
}

export function ReactionRow({ item }: { item: SharedWorkout }): ReactElement {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <Row>
            <ReactionButton item={item} />
            {item.workout.reactionCount > 0 && (
                <PillButton
                    label={t('community.reaction.seeAll')}
                    variant="plain"
                    onPress={() => setIsSheetOpen(true)}
                />
            )}
            {isSheetOpen && (
                <ReactionsSheet workoutId={item.workout.id} onClose={() => setIsSheetOpen(false)} />
            )}
        </Row>
    );
}
