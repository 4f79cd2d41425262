import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import { formatLocalDate } from '@/domain/dates';
import { listSwapTargets, type PlanSchedule, type ScheduleDay } from '@/domain/plan-schedule';
import { useEditPlanMutation } from '@/hooks/use-plan';
import { useSettings } from '@/hooks/use-settings';
import { getSessionTitle } from '@/locale/plan-sessions';

export interface ScheduleDayProps {
    schedule: PlanSchedule;
    day: ScheduleDay;
}

export function SwapSheet({
    schedule,
    day,
    onClose,
}: ScheduleDayProps & { onClose(): void }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const { mutate: editPlan } = useEditPlanMutation(schedule.plan.id);
    const targets = listSwapTargets(schedule, day);

    function swapDays(target: ScheduleDay): void {
        editPlan({
            type: 'swap',
            moves: [
                { planWorkoutId: day.id, date: target.date },
                { planWorkoutId: target.id, date: day.date },
            ],
        });
    }

    return (
        <ChoiceSheet
            title={t('plans.day.swapTitle', { weekday: formatLocalDate(day.date, 'dddd') })}
            choices={targets.map((target, index) => ({
                value: index,
                label: formatLocalDate(target.date, 'dddd, MMM D'),
                description: getSessionTitle(target, schedule.plan.sport, units),
            }))}
            onChange={(index) => swapDays(targets[index])}
            onClose={onClose}
        />
    );
}
