import { router, useLocalSearchParams } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/banner';
import { FormScreen } from '@/components/layout/form-screen';
import { StackHeader } from '@/components/layout/headers';
import { PLAN_TEMPLATES, suggestEasierTemplate } from '@/domain/plan';
import { type PlanInput, type TemplateKey, templateKeySchema } from '@/domain/schema';
import { getTemplateName } from '@/locale/plan-sessions';

import { NotFoundScreen } from '../../errors/not-found';
import { PlanGate } from '../components/plan-gate';
import { BuildButton } from './build-button';
import { FitnessCard } from './fitness-card';
import { PlanPreview } from './plan-preview';
import { ScheduleFields } from './schedule-fields';
import { useFitnessInput } from './use-fitness-input';
import { useScheduleInput } from './use-schedule-input';

function PlanSetup({ templateKey }: { templateKey: TemplateKey }): ReactElement {
    const { t } = useTranslation();
    const template = PLAN_TEMPLATES[templateKey];
    const fitness = useFitnessInput(template.sport);
    const schedule = useScheduleInput(template);
    const { fitnessInput } = fitness;
    const { daysPerWeek, longDay, restDay, startDate } = schedule;
    const input: PlanInput = {
        templateKey,
        fitnessInput,
        daysPerWeek,
        longDay,
        restDay,
        startDate,
        hasRaceDate: schedule.anchor === 'race',
    };
    const easierKey = suggestEasierTemplate(templateKey, fitnessInput);

    return (
        <FormScreen
            header={<StackHeader title={getTemplateName(templateKey)} />}
            footer={<BuildButton input={input} validationMessage={fitness.errorMessage} />}
        >
            <FitnessCard sport={template.sport} fitness={fitness} />
            {easierKey && (
                <Banner
                    icon={Lightbulb}
                    message={t('plans.setup.easierPlan', { name: getTemplateName(easierKey) })}
                    actions={[
                        {
                            label: t('plans.setup.seeEasierPlan'),
                            onPress: () => router.setParams({ templateKey: easierKey }),
                        },
                    ]}
                />
            )}
            <ScheduleFields sport={template.sport} schedule={schedule} />
            <PlanPreview input={input} />
        </FormScreen>
    );
}

export function PlanSetupScreen(): ReactElement {
    const { data: templateKey } = templateKeySchema.safeParse(useLocalSearchParams().templateKey);

    return (
        <PlanGate>
            {templateKey ? (
                <PlanSetup key={PLAN_TEMPLATES[templateKey].sport} templateKey={templateKey} />
            ) : (
                <NotFoundScreen />
            )}
        </PlanGate>
    );
}
