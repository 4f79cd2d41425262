import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/forms/segmented-control';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { ThumbnailCard } from '@/components/layout/thumbnail-card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { PLAN_TEMPLATES, type PlanTemplate } from '@/domain/plan';
import { type Sport, sportSchema } from '@/domain/schema';
import { useSettings } from '@/hooks/use-settings';
import { joinDetails } from '@/locale/measurements';
import { getTemplateBadge, getTemplateName, getTemplateTagline } from '@/locale/plan-sessions';

import { PlanGate } from './components/plan-gate';

function TemplateCard({ template: { key, weekCount } }: { template: PlanTemplate }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();

    return (
        <ThumbnailCard
            thumbnail={
                <Text variant="subheading" color="accentText" maxFontSizeMultiplier={1}>
                    {getTemplateBadge(key, units)}
                </Text>
            }
            accessory={<Icon icon={ChevronRight} color="textMuted" size={18} />}
            onPress={() => router.navigate(`/plans/${key}`)}
        >
            <Text variant="bodyStrong">{getTemplateName(key)}</Text>
            <Text variant="caption" color="textMuted">
                {joinDetails([t('plans.weekCount', { count: weekCount }), getTemplateTagline(key)])}
            </Text>
        </ThumbnailCard>
    );
}

export function TemplateList(): ReactElement {
    const { t } = useTranslation();
    const [sport, setSport] = useState<Sport>('run');
    const templates = Object.values(PLAN_TEMPLATES).filter((template) => template.sport === sport);

    return (
        <>
            <SegmentedControl
                label={t('plans.sport.label')}
                options={sportSchema.options.map((value) => ({
                    value,
                    label: t(`plans.sport.${value}`),
                }))}
                value={sport}
                onChange={setSport}
            />
            {templates.map((template) => (
                <TemplateCard key={template.key} template={template} />
            ))}
        </>
    );
}

export function PlanCatalogueScreen(): ReactElement {
    const { t } = useTranslation();

    return (
        <PlanGate>
            <Screen header={<StackHeader title={t('plans.title')} />}>
                <TemplateList />
            </Screen>
        </PlanGate>
    );
}
