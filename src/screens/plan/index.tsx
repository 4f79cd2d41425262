import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { usePlanSchedule } from '@/hooks/use-plan';

import { PlanCalendar } from './calendar';
import { TemplateList } from './catalogue';
import { PlanCompletion } from './components/plan-completion';
import { PlanGate } from './components/plan-gate';

function PlanTabContent(): ReactElement {
    const { t } = useTranslation();
    const schedule = usePlanSchedule();

    if (schedule?.isComplete && schedule.isGoalDone) return <PlanCompletion schedule={schedule} />;
    if (schedule) return <PlanCalendar key={schedule.plan.id} schedule={schedule} />;

    return (
        <Screen isTab header={<TabHeader title={t('plans.title')} />}>
            <TemplateList />
        </Screen>
    );
}

export function PlanTabScreen(): ReactElement {
    return (
        <PlanGate isTab allowsFrozenPlan>
            <PlanTabContent />
        </PlanGate>
    );
}
