import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandScreen } from '@/components/brand/brand-screen';
import { Button } from '@/components/buttons/button';
import { StateMessage } from '@/components/feedback/state-message';
import { Card } from '@/components/layout/card';
import { Metric, MetricRow } from '@/components/layout/metric';
import { SectionHeader } from '@/components/layout/section-header';
import type { PlanSchedule } from '@/domain/plan-schedule';
import { useEndPlanMutation, useLinkedTotals } from '@/hooks/use-plan';
import { useSettings } from '@/hooks/use-settings';
import { describeTotalDistance, describeTotalDuration } from '@/locale/measurements';
import { getTemplateName } from '@/locale/plan-sessions';

export function PlanCompletion({
    schedule: { plan, days, weekCount, isFrozen },
}: {
    schedule: PlanSchedule;
}): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const totals = useLinkedTotals(days);
    const { mutate: endPlan } = useEndPlanMutation(plan.id);

    return (
        <BrandScreen isTab>
            <StateMessage
                icon={Trophy}
                title={t('plans.completion.title')}
                message={t('plans.completion.message')}
            >
                <Card>
                    <SectionHeader
                        title={getTemplateName(plan.templateKey)}
                        caption={t('plans.weekCount', { count: weekCount })}
                    />
                    <MetricRow>
                        <Metric
                            label={t('workout.metric.distance')}
                            measurement={describeTotalDistance(totals.distanceM, units)}
                        />
                        <Metric
                            label={t('workout.metric.time')}
                            measurement={describeTotalDuration(totals.movingSec)}
                        />
                        <Metric
                            label={t('plans.completion.sessions')}
                            measurement={{ value: String(totals.workoutCount) }}
                        />
                    </MetricRow>
                </Card>
            </StateMessage>
            <Button
                label={t('plans.completion.next')}
                onPress={() => (isFrozen ? router.navigate('/paywall') : endPlan('completed'))}
            />
        </BrandScreen>
    );
}
