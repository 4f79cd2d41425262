import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Link from 'lucide-react-native/icons/link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/layout/list';
import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import { WORKOUT_TYPE_ICONS } from '@/components/workout/type-icons';
import { listSwapTargets } from '@/domain/plan-schedule';
import { canLinkWorkout } from '@/domain/plan-state';
import { useEditPlanMutation } from '@/hooks/use-plan';
import { useSettings } from '@/hooks/use-settings';
import { useWorkoutSummaries } from '@/hooks/use-workouts';
import { formatDistanceAndTime } from '@/locale/measurements';

import { type ScheduleDayProps, SwapSheet } from '../components/swap-sheet';

/** For a session that is not done. */
export function DayActions({ schedule, day }: ScheduleDayProps): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const { mutate: editPlan } = useEditPlanMutation(schedule.plan.id);
    const [openSheet, setOpenSheet] = useState<'swap' | 'link' | null>(null);
    const linkableWorkouts = useWorkoutSummaries({ startDate: day.date, endDate: day.date }).filter(
        (workout) => canLinkWorkout(day, schedule.plan, workout),
    );
    const skipEdit = day.status === 'skipped' ? 'unskip' : 'skip';

    return (
        <>
            <ListGroup>
                {linkableWorkouts.length > 0 && (
                    <ListRow
                        icon={Link}
                        label={t('plans.day.link')}
                        onPress={() => setOpenSheet('link')}
                    />
                )}
                {listSwapTargets(schedule, day).length > 0 && (
                    <ListRow
                        icon={ArrowUpDown}
                        label={t('plans.day.swap')}
                        onPress={() => setOpenSheet('swap')}
                    />
                )}
                <ListRow
                    icon={skipEdit === 'skip' ? SkipForward : RotateCcw}
                    label={t(`plans.day.${skipEdit}`)}
                    accessory={null}
                    onPress={() => editPlan({ type: skipEdit, planWorkoutId: day.id })}
                />
            </ListGroup>
            {openSheet === 'swap' && (
                <SwapSheet schedule={schedule} day={day} onClose={() => setOpenSheet(null)} />
            )}
            {openSheet === 'link' && (
                <ChoiceSheet
                    title={t('plans.day.link')}
                    choices={linkableWorkouts.map((workout) => ({
                        value: workout.id,
                        icon: WORKOUT_TYPE_ICONS[workout.type],
                        label: formatDistanceAndTime(workout, units),
                    }))}
                    onChange={(workoutId) =>
                        editPlan({ type: 'link', planWorkoutId: day.id, workoutId })
                    }
                    onClose={() => setOpenSheet(null)}
                />
            )}
        </>
    );
}
