import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/layout/list';
import { listPersonalBests } from '@/domain/history';
import type { Workout } from '@/domain/schema';
import { useSettings } from '@/hooks/use-settings';
import { useHistoryOverview } from '@/hooks/use-workouts';
import { describePersonalBest, formatMeasurement } from '@/locale/measurements';

/** The personal bests that `workout` holds. */
export function Achievements({ workout: { id, type } }: { workout: Workout }): ReactElement | null {
    const { t } = useTranslation();
    const { units } = useSettings();
    const { bestWorkouts } = useHistoryOverview(type);
    const personalBests = listPersonalBests(bestWorkouts, type).filter(
        ({ workout }) => workout.id === id,
    );
    if (personalBests.length === 0) return null;

    return (
        <ListGroup>
            {personalBests.map((best) => (
                <ListRow
                    key={best.key}
                    icon={Trophy}
                    iconColor="accentText"
                    label={t(`you.bests.achievement.${best.key}`, {
                        type: t(`workout.typeNoun.${type}`),
                    })}
                    value={formatMeasurement(describePersonalBest(best, units))}
                    valueColor="text"
                />
            ))}
        </ListGroup>
    );
}
