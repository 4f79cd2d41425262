import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SharedWorkout } from '@/crud/community';
import { useToday } from '@/hooks/use-today';
import { formatWorkoutCaption } from '@/locale/dates';

import { ModerationMenu } from './moderation-menu';
import { PersonRow } from './person-row';

export function AuthorRow({ item: { workout, author } }: { item: SharedWorkout }): ReactElement {
    const { t } = useTranslation();
    const today = useToday();

    return (
        <PersonRow person={author} caption={formatWorkoutCaption(workout, today)}>
            <ModerationMenu
                key={workout.id}
                label={t('summary.moreActions')}
                author={author}
                target={{ type: 'workout', userId: author.id, workoutId: workout.id }}
            />
        </PersonRow>
    );
}
