import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/banner';
import { VolumeChart } from '@/components/plan/volume-chart';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import {
    computeWeeklyVolumes,
    estimateSession,
    generatePlanWorkouts,
    getGoalDate,
    PLAN_TEMPLATES,
} from '@/domain/plan';
import type { PlanInput } from '@/domain/schema';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { formatShortDate } from '@/locale/dates';
import { describeTotalDistance, formatMeasurement } from '@/locale/measurements';

/** A goal is a safe step only if training reaches this share of its distance. */
const MIN_LONGEST_SESSION_FRACTION = 0.5;

export function PlanPreview({ input }: { input: PlanInput }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const today = useToday();
    const days = generatePlanWorkouts(input);
    const volumes = computeWeeklyVolumes(days);
    // The last week contains the goal, which is not training.
    const peak = volumes.slice(0, -1).reduce((a, b) => (b.distanceM > a.distanceM ? b : a));
    const { weekCount, goalDistanceM } = PLAN_TEMPLATES[input.templateKey];
    const trainingDays = days.filter(({ week }) => week < weekCount);
    const longestM = Math.max(
        ...trainingDays.map(({ segments }) => estimateSession(segments).distanceM),
    );

    return (
        <Column gap={2}>
            <VolumeChart volumes={volumes} highlightedWeek={peak.week} />
            <Text variant="caption" color="textMuted">
                {t('plans.setup.preview', {
                    distance: formatMeasurement(describeTotalDistance(peak.distanceM, units)),
                    week: peak.week,
                    date: formatShortDate(getGoalDate(input), today),
                })}
            </Text>
            {input.startDate < today && (
                <Text variant="caption" color="accentText">
                    {t('plans.setup.lateStart', {
                        week: days.find(({ date }) => date === today)?.week,
                    })}
                </Text>
            )}
            {longestM < MIN_LONGEST_SESSION_FRACTION * goalDistanceM && (
                <Banner
                    message={t('plans.setup.largeGoalStep', {
                        distance: formatMeasurement(describeTotalDistance(longestM, units)),
                    })}
                />
            )}
        </Column>
    );
}
