import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/layout/list';
import type { Workout } from '@/domain/schema';

export function NotesCard({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();

    return (
        <ListGroup>
            <ListRow
                icon={Pencil}
                label={workout.notes || t('summary.addNotes')}
                onPress={() => router.navigate(`/workout/${workout.id}/edit`)}
            />
        </ListGroup>
    );
}
