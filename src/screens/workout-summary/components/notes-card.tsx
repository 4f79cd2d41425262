import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/layout/list';
import type { Workout } from '@/domain/schema';
import { useEntitlementStatus } from '@/hooks/use-subscription';

export function NotesCard({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const isFreeUser = useEntitlementStatus() === 'free';

    return (
        <ListGroup>
            <ListRow
                icon={Pencil}
                label={workout.notes || t('summary.addNotes')}
                onPress={() => router.navigate(`/workout/${workout.id}/edit`)}
            />
            {isFreeUser && (
                <ListRow
                    icon={MessageSquareText}
                    label={t('coaching.note.title')}
                    description={t('coaching.note.upgrade')}
                    onPress={() => router.navigate('/paywall')}
                />
            )}
        </ListGroup>
    );
}
